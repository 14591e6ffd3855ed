import { DAY_MS, findNextOccurrence } from '@dosewave/domain';
import { ListGroup } from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { capitalize } from '../../../utils/capitalize.js';
import { useAgendaDoses } from '../useAgendaDoses.js';
import { useDoseControls } from '../useDoseControls.js';
import { AsNeededDoses } from './AsNeededDoses.js';
import { DoseRow } from './DoseRow.js';
import { DoseSheet } from './DoseSheet.js';

const MIN_DOSE_COUNT = 3;
const LOOK_AHEAD_MS = 8 * DAY_MS;

/** The next planned doses, never part of a time slot, and the as-needed plans. */
export function NextDoses() {
  const now = useNow();
  const { formatDayTime } = useTimeFormat();
  const plans = usePatient((patient) => patient.plans);
  const startAt = findNextOccurrence({ plans, at: now + 1 })?.at ?? now + 1;
  const comingDoses = useAgendaDoses({ startAt, endAt: startAt + LOOK_AHEAD_MS, now }).filter(
    ({ status }) => status === 'planned' || status === 'snoozed',
  );
  const controls = useDoseControls(comingDoses);
  const lastAt = comingDoses[MIN_DOSE_COUNT - 1]?.at ?? Infinity;
  const doses = comingDoses.filter((dose) => dose.at <= lastAt);

  return (
    <>
      {doses.length > 0 && (
        <ListGroup title="Next doses">
          {doses.map((dose) => (
            <DoseRow
              key={dose.id}
              dose={dose}
              timeText={capitalize(formatDayTime(dose.at))}
              controls={controls}
            />
          ))}
        </ListGroup>
      )}
      <AsNeededDoses now={now} />
      <DoseSheet controls={controls} now={now} />
    </>
  );
}

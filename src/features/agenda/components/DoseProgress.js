import {
  DAY_MS,
  formatCount,
  formatList,
  getDayRange,
  getLocalDate,
  isSuperseded,
} from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { ListGroup, ListRow } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { DOSE_STATUSES, groupBySlot } from '../doseStatus.js';
import { useAgendaDoses } from '../useAgendaDoses.js';
import { useDoseControls } from '../useDoseControls.js';
import { DoseSheet } from './DoseSheet.js';

function TakenCountRow({ doses }) {
  const router = useRouter();
  const { isReadOnly } = usePatientSource();
  const { formatDayTime } = useTimeFormat();
  const takenTimes = doses
    .filter(({ status }) => status === 'taken')
    .map(({ intake }) => intake.at);
  const nextDose = doses.find(({ status }) => status === 'planned');
  const lastText = `Latest ${formatDayTime(Math.max(...takenTimes))}`;

  return (
    <ListRow
      icon={DOSE_STATUSES.taken.icon}
      title={`${takenTimes.length} of ${formatCount(doses.length, 'planned dose')} taken`}
      subtitle={nextDose ? `${lastText} · next ${formatDayTime(nextDose.at)}` : lastText}
      onPress={isReadOnly ? undefined : () => router.navigate('/agenda')}
    />
  );
}

/** The slots of the last 24 h that have no record and no later dose, and today's taken count. */
export function DoseProgress() {
  const now = useNow();
  const { isReadOnly } = usePatientSource();
  const { timeZone, formatDayTime } = useTimeFormat();
  const plans = usePatient((patient) => patient.plans);
  const { startAt, endAt } = getDayRange(getLocalDate(now, timeZone), timeZone);
  const doses = useAgendaDoses({ startAt: Math.min(startAt, now - DAY_MS), endAt, now });
  const controls = useDoseControls(doses);

  const todayDoses = doses.filter((dose) => dose.at >= startAt);
  const hasTakenDose = todayDoses.some((dose) => dose.status === 'taken');
  const missedDoses = doses.filter(
    (dose) => dose.status === 'missed' && !isSuperseded({ plans, occurrence: dose, now }),
  );

  return (
    <>
      {(hasTakenDose || missedDoses.length > 0) && (
        <ListGroup>
          {groupBySlot(missedDoses).map((slotDoses) => (
            <ListRow
              key={slotDoses[0].at}
              icon={DOSE_STATUSES.missed.icon}
              iconColor="caution"
              title={`No record for ${formatDayTime(slotDoses[0].at)}`}
              titleColor="caution"
              subtitle={formatList(slotDoses.map((dose) => dose.name))}
              onPress={isReadOnly ? undefined : () => controls.openDoses(slotDoses)}
            />
          ))}
          {hasTakenDose && <TakenCountRow doses={todayDoses} />}
        </ListGroup>
      )}
      <DoseSheet controls={controls} now={now} />
    </>
  );
}

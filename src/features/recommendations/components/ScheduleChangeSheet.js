import { formatDrugName, formatTimeOfDay } from '@dosewave/domain';
import { DrugTile } from '../../../components/dose/index.js';
import {
  Banner,
  ConfirmSheet,
  Icon,
  ListGroup,
  ListRow,
  MedicalNotice,
  Row,
  Text,
} from '../../../components/ui/index.js';
import { VerdictCard } from '../../../components/verdict/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { useScheduleChange } from '../useScheduleChange.js';

function TimeMove({ fromTime, toTime }) {
  const timeFormat = useTimeFormat();
  const [from, to] = [fromTime, toTime].map((time) => formatTimeOfDay(time, timeFormat));
  return (
    <Row accessible role="group" aria-label={`From ${from} to ${to}`} gap="sm" isWrapping>
      <Text color="textMuted">{from}</Text>
      <Icon name="arrow-forward" size={16} />
      <Text color="brand" isBold>
        {to}
      </Text>
    </Row>
  );
}

function ChangeRow({ change, nextDoseAt }) {
  const drug = useCatalog().getDrug(change.drugId);
  const { formatDayTime } = useTimeFormat();
  return (
    <ListRow leading={<DrugTile drug={drug} />} title={formatDrugName(drug)}>
      {change.moves.map((move) => (
        <TimeMove key={move.fromTime} {...move} />
      ))}
      {nextDoseAt !== null && <Text variant="caption">Next dose: {formatDayTime(nextDoseAt)}</Text>}
    </ListRow>
  );
}

/** Shows changed plan times and their verdict, and saves them on Apply. */
export function ScheduleChangeSheet({ changes, onClose }) {
  const { preview, saving } = useScheduleChange({ changes, onSaved: onClose });
  const isDanger = preview.verdict === 'danger';
  return (
    <ConfirmSheet
      title="New times"
      confirmLabel={isDanger ? 'Apply despite the danger' : 'Apply'}
      isDestructive={isDanger}
      isLoading={saving.isRunning}
      onConfirm={saving.run}
      onCancel={onClose}
    >
      {saving.error && <Banner tone="danger" message={STORAGE_ERROR_MESSAGE} />}
      <ListGroup footnote="The amounts stay the same. If a medicine goes with meals or bedtime, ask your pharmacist first.">
        {changes.map((change, index) => (
          <ChangeRow
            key={change.seriesId}
            change={change}
            nextDoseAt={preview.nextDoseTimes[index]}
          />
        ))}
      </ListGroup>
      <VerdictCard verdict={preview.verdict} findings={preview.findings} />
      <MedicalNotice />
    </ConfirmSheet>
  );
}

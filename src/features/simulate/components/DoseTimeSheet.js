import { getInstantNear, getLocalDate, getLocalTime, HOUR_MS } from '@dosewave/domain';
import {
  BottomSheet,
  Button,
  Chip,
  DateField,
  Row,
  TimeField,
} from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';

const OFFSETS_H = [-1, -2, 1, 2, 4, 8];

/** Chooses the instant of the simulated dose; null means now. */
export function DoseTimeSheet({ selectedAt, onChange, onClose }) {
  const now = useNow();
  const { timeZone } = useTimeFormat();
  const referenceAt = selectedAt ?? now;
  const date = getLocalDate(referenceAt, timeZone);
  const time = getLocalTime(referenceAt, timeZone);
  const changeInstant = (changes) =>
    onChange(getInstantNear({ date, time, timeZone, referenceAt, ...changes }));

  function selectAndClose(at) {
    onChange(at);
    onClose();
  }

  return (
    <BottomSheet title="When is this dose?" onClose={onClose}>
      <Row gap="sm" isWrapping>
        <Chip label="Now" isSelected={selectedAt === null} onPress={() => selectAndClose(null)} />
        {OFFSETS_H.map((offsetH) => (
          <Chip
            key={offsetH}
            label={offsetH < 0 ? `${-offsetH} h ago` : `In ${offsetH} h`}
            onPress={() => selectAndClose(now + offsetH * HOUR_MS)}
          />
        ))}
      </Row>
      <DateField label="Day" value={date} onChange={(value) => changeInstant({ date: value })} />
      <TimeField label="Time" value={time} onChange={(value) => changeInstant({ time: value })} />
      <Button label="Show result" onPress={onClose} />
    </BottomSheet>
  );
}

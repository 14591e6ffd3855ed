import { formatTimeZone, INPUT_LIMITS } from '@dosewave/domain';
import {
  Button,
  Column,
  Field,
  IconButton,
  Row,
  SegmentedControl,
  TimeField,
} from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { DEFAULT_TIMES } from '../planFormValues.js';

const COUNT_OPTIONS = Object.keys(DEFAULT_TIMES).map((count) => ({
  value: Number(count),
  label: count,
}));

/** Returns the first whole hour after the last time that is not in use. */
function getNextFreeTime(times) {
  const lastHour = Number(times.at(-1).slice(0, 2));
  const laterHours = Array.from({ length: 24 }, (_, index) => (lastHour + index + 1) % 24);
  return laterHours
    .map((hour) => `${String(hour).padStart(2, '0')}:00`)
    .find((time) => !times.includes(time));
}

/** The times of day of a plan. `value` is a list of HH:mm in the plan's `timeZone`. */
export function TimesField({ value: times, error, timeZone, onChange }) {
  const { clock } = useServices();
  const hint =
    timeZone === clock.getTimeZone() ? null : `Times are in ${formatTimeZone(timeZone)} time.`;
  const replaceTime = (index, newTime) =>
    onChange(times.map((time, otherIndex) => (otherIndex === index ? newTime : time)));
  const removeTime = (index) => onChange(times.filter((_, otherIndex) => otherIndex !== index));

  return (
    <Field label="Times a day" hint={hint} error={error}>
      <Column gap="sm">
        <SegmentedControl
          label="Times a day"
          options={COUNT_OPTIONS}
          value={times.length}
          onChange={(count) => onChange(count === times.length ? times : DEFAULT_TIMES[count])}
        />
        {times.map((time, index) => (
          <Row key={index} gap="xs">
            <TimeField
              label={`Time ${index + 1}`}
              isLabelHidden
              isFlexible
              value={time}
              onChange={(newTime) => replaceTime(index, newTime)}
            />
            {times.length > 1 && (
              <IconButton
                variant="plain"
                icon="remove-circle-outline"
                label={`Remove time ${index + 1}`}
                onPress={() => removeTime(index)}
              />
            )}
          </Row>
        ))}
        {times.length < INPUT_LIMITS.maxTimesPerDay && (
          <Button
            variant="text"
            icon="add"
            label="Add a time"
            onPress={() => onChange([...times, getNextFreeTime(times)])}
          />
        )}
      </Column>
    </Field>
  );
}

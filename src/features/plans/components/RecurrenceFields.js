import { WEEKDAY_NAMES } from '@dosewave/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  AdaptiveRow,
  Banner,
  Chip,
  ChipGroup,
  Field,
  FormField,
  Row,
} from '../../../components/ui/index.js';
import { DayCountField } from './DayCountField.js';

const SCHEDULE_OPTIONS = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekly', label: 'Days of the week' },
  { value: 'interval', label: 'Every few days' },
  { value: 'asNeeded', label: 'As needed', hint: 'No reminders. You record a dose from Home.' },
  { value: 'once', label: 'Once' },
  { value: 'cycle', label: 'In cycles', hint: 'Some days on, then a break, repeated.' },
];
const TAPER_OPTION = {
  value: 'taper',
  label: 'In steps (taper)',
  hint: 'The dose changes after set numbers of days.',
};

function WeekdaysField({ value, error, onChange }) {
  const toggleWeekday = (weekday) =>
    onChange(
      value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday],
    );

  return (
    <Field label="On" error={error}>
      <Row gap="sm" isWrapping>
        {WEEKDAY_NAMES.map((name, index) => (
          <View key={name} style={styles.weekday}>
            <Chip
              role="checkbox"
              label={name.slice(0, 3)}
              aria-label={name}
              isSelected={value.includes(index + 1)}
              onPress={() => toggleWeekday(index + 1)}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

/** The kind of schedule and the fields of that kind. A saved taper stays a taper. */
export function RecurrenceFields({ form, drug }) {
  const { control, editedPlans, isPrescribing } = form;
  const scheduleType = useWatch({ control, name: 'scheduleType' });
  if (editedPlans[0]?.taperId) return null;

  const canTaper = editedPlans.length === 0 && !isPrescribing;
  const options = canTaper ? [...SCHEDULE_OPTIONS, TAPER_OPTION] : SCHEDULE_OPTIONS;
  return (
    <>
      {drug.frequency === 'weekly' && (
        <Banner
          tone="caution"
          message={`${drug.name} is usually taken once a week, not every day.`}
        />
      )}
      <Field label="How often" hint={options.find(({ value }) => value === scheduleType).hint}>
        <FormField
          component={ChipGroup}
          control={control}
          name="scheduleType"
          label="How often"
          options={options}
        />
      </Field>
      {scheduleType === 'weekly' && (
        <FormField component={WeekdaysField} control={control} name="weekdays" />
      )}
      {scheduleType === 'interval' && (
        <DayCountField
          control={control}
          name="intervalDays"
          label="Repeat every"
          hint="Counted from the first day."
        />
      )}
      {scheduleType === 'cycle' && (
        <AdaptiveRow gap="sm" align="flex-start">
          <DayCountField control={control} name="activeDays" label="Take for" isFlexible />
          <DayCountField control={control} name="inactiveDays" label="Then pause for" isFlexible />
        </AdaptiveRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ weekday: { minWidth: '22.5%' } });

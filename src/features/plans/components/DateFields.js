import { getDaysBetween } from '@dosewave/domain';
import { useWatch } from 'react-hook-form';
import { Checkbox, Column, DateField, FormField } from '../../../components/ui/index.js';

/** The first and last day. A taper that has started keeps its first day. */
export function DateFields({ form }) {
  const { control, editedPlans, todayDate } = form;
  const [scheduleType, startDate, hasEndDate, endDate] = useWatch({
    control,
    name: ['scheduleType', 'startDate', 'hasEndDate', 'endDate'],
  });
  if (scheduleType === 'taper' && editedPlans[0]?.startDate <= todayDate) return null;

  const canEnd = scheduleType !== 'once' && scheduleType !== 'taper';
  const dayCount = getDaysBetween(startDate, endDate) + 1;
  return (
    <Column gap="sm">
      <FormField
        component={DateField}
        control={control}
        name="startDate"
        label={scheduleType === 'once' ? 'Day' : 'First day'}
      />
      {canEnd && (
        <FormField
          component={Checkbox}
          control={control}
          name="hasEndDate"
          label="Ends on a set day"
        />
      )}
      {canEnd && hasEndDate && (
        <FormField
          component={DateField}
          control={control}
          name="endDate"
          label="Last day"
          hint={dayCount > 1 && `${dayCount} days in all.`}
        />
      )}
    </Column>
  );
}

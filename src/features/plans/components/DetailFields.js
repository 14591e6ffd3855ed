import { useWatch } from 'react-hook-form';
import {
  Card,
  Checkbox,
  DateField,
  FormField,
  FormTextField,
} from '../../../components/ui/index.js';
import { isRepeatingSchedule } from '../planFormValues.js';

/** The note, and what only the patient can declare: a paper prescription and earlier use. */
export function DetailFields({ form }) {
  const { control, editedPlans, isPrescribing, todayDate } = form;
  const [scheduleType, isAlreadyTaken] = useWatch({
    control,
    name: ['scheduleType', 'isAlreadyTaken'],
  });
  const canBeAlreadyTaken =
    !isPrescribing && editedPlans.length === 0 && isRepeatingSchedule(scheduleType);

  return (
    <Card title="Details" gap="sm">
      {!isPrescribing && (
        <FormField
          component={Checkbox}
          control={control}
          name="isPrescribed"
          label="I have a prescription for this dose"
        />
      )}
      {canBeAlreadyTaken && (
        <FormField
          component={Checkbox}
          control={control}
          name="isAlreadyTaken"
          label="I am already taking it"
        />
      )}
      {canBeAlreadyTaken && isAlreadyTaken && (
        <FormField
          component={DateField}
          control={control}
          name="takenSinceDate"
          label="Taking it since"
          hint="Earlier doses count for your curve. They are not added to your history."
          maximumDate={todayDate}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="For example: with a meal"
        multiline
      />
    </Card>
  );
}

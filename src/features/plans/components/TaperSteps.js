import { useFieldArray } from 'react-hook-form';
import { DoseField } from '../../../components/dose/index.js';
import { Button, Card, FormField, IconButton } from '../../../components/ui/index.js';
import { DayCountField } from './DayCountField.js';

const MAX_STEP_COUNT = 12;

/** One card for each step of a taper. The step that is running cannot be removed. */
export function TaperSteps({ form, drug }) {
  const { control, editedPlans, todayDate } = form;
  const { fields: steps, append, remove } = useFieldArray({ control, name: 'steps' });
  const hasStarted = editedPlans[0]?.startDate <= todayDate;
  const addStep = () =>
    append({ ...form.getValues('steps').at(-1), seriesId: null }, { shouldFocus: false });

  return (
    <>
      {steps.map((step, index) => {
        const stepNumber = index + 1;
        const isRunning = hasStarted && index === 0;
        const removeButton = !isRunning && steps.length > 1 && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={`Remove step ${stepNumber}`}
            onPress={() => remove(index)}
          />
        );
        return (
          <Card
            key={step.id}
            title={isRunning ? 'Current step' : `Step ${stepNumber}`}
            action={removeButton}
          >
            <FormField
              component={DoseField}
              control={control}
              name={`steps.${index}.dose`}
              label={`Dose of step ${stepNumber}`}
              isLabelHidden
              drug={drug}
            />
            <DayCountField
              control={control}
              name={`steps.${index}.dayCount`}
              label="For"
              aria-label={`Days of step ${stepNumber}`}
              hint={isRunning && 'Including the days that have passed.'}
            />
          </Card>
        );
      })}
      {steps.length < MAX_STEP_COUNT && (
        <Button variant="secondary" icon="add" label="Add a step" onPress={addStep} />
      )}
    </>
  );
}

import { getAgeYears } from '@dosewave/domain';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  FormField,
  FormTextField,
  ListGroup,
  SelectField,
  SwitchRow,
} from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { ClearanceSheet } from './ClearanceSheet.js';

const HEPATIC_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'mild', label: 'Mild' },
  { value: 'moderate', label: 'Moderate' },
  { value: 'severe', label: 'Severe' },
];

/** A younger child is not asked about smoking or pregnancy. */
const MIN_SWITCH_AGE_YEARS = 8;

export function HealthFields({ form }) {
  const { control } = form;
  const { clock } = useServices();
  const [sex, birthDate] = useWatch({ control, name: ['sex', 'birthDate'] });
  const { field: smoker } = useController({ control, name: 'smoker' });
  const { field: pregnant } = useController({ control, name: 'pregnant' });
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const isYoungChild = birthDate && getAgeYears(birthDate, clock.getNow()) < MIN_SWITCH_AGE_YEARS;
  // A switch that is on stays visible, since its value still counts.
  const hasSwitches = !isYoungChild || smoker.value || pregnant.value;

  function applyClearance(crClMlMin) {
    setIsCalculatorOpen(false);
    form.setValue('clearance', String(crClMlMin), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Card title="Liver and kidneys">
        <FormField
          component={SelectField}
          control={control}
          name="hepatic"
          label="Liver problems"
          hint="Hepatic impairment, as your doctor rates it."
          options={HEPATIC_OPTIONS}
        />
        <FormTextField
          control={control}
          name="clearance"
          label="Kidney function (optional)"
          hint="Creatinine clearance. Without it, Dosewave assumes healthy kidneys."
          unit="mL/min"
          inputMode="decimal"
          enterKeyHint="done"
          maxLength={8}
        />
        <Button
          variant="text"
          icon="calculator-outline"
          label="Work it out from a blood test"
          onPress={() => setIsCalculatorOpen(true)}
        />
      </Card>
      {hasSwitches && (
        <ListGroup>
          <SwitchRow icon="flame" title="Smoker" value={smoker.value} onChange={smoker.onChange} />
          {sex === 'female' && (
            <SwitchRow
              icon="heart"
              title="Pregnant"
              value={pregnant.value}
              onChange={pregnant.onChange}
            />
          )}
        </ListGroup>
      )}
      {isCalculatorOpen && (
        <ClearanceSheet
          values={form.getValues()}
          onApply={applyClearance}
          onClose={() => setIsCalculatorOpen(false)}
        />
      )}
    </>
  );
}

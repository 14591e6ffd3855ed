import {
  estimateClearance,
  getAgeYears,
  MIN_CLEARANCE_ESTIMATE_AGE_YEARS,
  parseCreatinine,
  parseWeight,
} from '@dosewave/domain';
import { useState } from 'react';
import {
  Banner,
  BottomSheet,
  Button,
  SegmentedControl,
  TextField,
} from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';

const UNIT_OPTIONS = ['mg/dL', 'µmol/L'].map((unit) => ({ value: unit, label: unit }));

/** Estimates clearance from serum creatinine and the profile form's current `values`. */
export function ClearanceSheet({ values, onApply, onClose }) {
  return (
    <BottomSheet title="Kidney function" onClose={onClose}>
      <ClearanceCalculator values={values} onApply={onApply} />
    </BottomSheet>
  );
}

function ClearanceCalculator({ values, onApply }) {
  const { clock } = useServices();
  const [unit, setUnit] = useState('mg/dL');
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { sex, birthDate } = values;
  const weightKg = parseWeight(values).value;

  if (!sex || !birthDate || !weightKg) {
    return (
      <Banner message="Enter sex, date of birth and weight first. The estimate uses all three." />
    );
  }
  const ageYears = getAgeYears(birthDate, clock.getNow());
  if (ageYears < MIN_CLEARANCE_ESTIMATE_AGE_YEARS) {
    return (
      <Banner message="This estimate is for adults only. For a child, ask the doctor for the clearance." />
    );
  }

  const { value: creatinineMgDl, error } = parseCreatinine(text, unit);
  const clearance = error ? null : estimateClearance({ sex, ageYears, weightKg, creatinineMgDl });
  return (
    <>
      <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <TextField
        label="Serum creatinine"
        hint="From your latest blood test. The estimate uses the Cockcroft-Gault formula."
        unit={unit}
        inputMode="decimal"
        maxLength={8}
        value={text}
        error={isSubmitted ? error : undefined}
        onChangeText={setText}
      />
      <Button
        label={error ? 'Work it out' : `Use ${clearance} mL/min`}
        onPress={() => (error ? setIsSubmitted(true) : onApply(clearance))}
      />
    </>
  );
}

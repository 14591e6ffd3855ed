import { FormTextField } from '../../../components/ui/index.js';

export function DayCountField(fieldProps) {
  return (
    <FormTextField
      unit="days"
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}

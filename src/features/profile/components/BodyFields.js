import { MIN_BIRTH_DATE } from '@dosewave/domain';
import { useWatch } from 'react-hook-form';
import {
  AdaptiveRow,
  Card,
  DateField,
  FormField,
  FormTextField,
  SegmentedControl,
  SelectField,
} from '../../../components/ui/index.js';
import { UNIT_SYSTEM_OPTIONS } from '../../../utils/describeProfile.js';

const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];

export function BodyFields({ control, todayDate, onChangeUnitSystem }) {
  const unitSystem = useWatch({ control, name: 'unitSystem' });
  const numberProps = { control, inputMode: 'decimal', enterKeyHint: 'done', maxLength: 8 };

  return (
    <Card title="Body">
      <FormField
        component={SelectField}
        control={control}
        name="sex"
        label="Sex"
        options={SEX_OPTIONS}
      />
      <FormField
        component={DateField}
        control={control}
        name="birthDate"
        label="Date of birth"
        initialValue="1980-01-01"
        minimumDate={MIN_BIRTH_DATE}
        maximumDate={todayDate}
      />
      <SegmentedControl
        label="Units"
        options={UNIT_SYSTEM_OPTIONS}
        value={unitSystem}
        onChange={onChangeUnitSystem}
      />
      {unitSystem === 'metric' ? (
        <AdaptiveRow align="flex-start">
          <FormTextField {...numberProps} name="weight" label="Weight" unit="kg" isFlexible />
          <FormTextField {...numberProps} name="heightCm" label="Height" unit="cm" isFlexible />
        </AdaptiveRow>
      ) : (
        <>
          <FormTextField {...numberProps} name="weight" label="Weight" unit="lb" />
          <AdaptiveRow align="flex-start">
            <FormTextField
              {...numberProps}
              name="heightFeet"
              label="Height, feet"
              unit="ft"
              isFlexible
            />
            <FormTextField
              {...numberProps}
              name="heightInches"
              label="Height, inches"
              unit="in"
              isFlexible
            />
          </AdaptiveRow>
        </>
      )}
    </Card>
  );
}

import { formatTimeOfDay, getLocalDate, getLocalTime } from '@dosewave/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ClientContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatShortDate } from '../../utils/dateFormats.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { Field, FieldButton } from './Field.js';

/**
 * A field that opens the platform's date picker. `value`, `initialValue` (where the picker starts
 * while `value` is null), `minimumDate` and `maximumDate` are YYYY-MM-DD.
 */
export function DateField({ value, ...fieldProps }) {
  const { clock } = useServices();
  return (
    <PickerField
      mode="date"
      icon="calendar-outline"
      value={value}
      text={value ? formatShortDate(value) : undefined}
      initialValue={getLocalDate(clock.getNow(), clock.getTimeZone())}
      {...fieldProps}
    />
  );
}

/** A field that opens the platform's time picker. `value` is HH:mm or null. */
export function TimeField({ value, ...fieldProps }) {
  const { clock } = useServices();
  const uses24HourClock = clock.uses24HourClock();
  return (
    <PickerField
      mode="time"
      icon="time-outline"
      value={value}
      text={value ? formatTimeOfDay(value, { uses24HourClock }) : undefined}
      initialValue={getLocalTime(clock.getNow(), clock.getTimeZone())}
      uses24HourClock={uses24HourClock}
      {...fieldProps}
    />
  );
}

function PickerField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  text,
  placeholder,
  isFlexible,
  value,
  initialValue,
  onChange,
  ...pickerProps
}) {
  const { openDialog, InlinePicker } = useServices().dateTimePicker;
  const { isDark } = useTheme();
  const [draftValue, setDraftValue] = useState(null);

  async function openPicker() {
    Keyboard.dismiss();
    const startValue = value ?? initialValue;
    if (InlinePicker) {
      setDraftValue(startValue);
      return;
    }
    const selectedValue = await openDialog({ ...pickerProps, value: startValue });
    if (selectedValue !== null) onChange(selectedValue);
  }

  function confirmDraft() {
    setDraftValue(null);
    onChange(draftValue);
  }

  return (
    <Field label={isLabelHidden ? null : label} hint={hint} error={error} isFlexible={isFlexible}>
      <FieldButton
        label={label}
        icon={icon}
        text={text}
        placeholder={placeholder}
        hasError={Boolean(error)}
        onPress={openPicker}
      />
      {draftValue !== null && (
        <BottomSheet title={label} onClose={() => setDraftValue(null)}>
          <InlinePicker
            {...pickerProps}
            isDark={isDark}
            value={draftValue}
            onChange={setDraftValue}
          />
          <Button label="Done" onPress={confirmDraft} />
        </BottomSheet>
      )}
    </Field>
  );
}

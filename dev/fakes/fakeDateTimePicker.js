function InlinePicker({ mode, value, minimumDate, maximumDate, isDark, onChange }) {
  function handleChange({ target }) {
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      aria-label="Picker value"
      type={mode}
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{ font: '20px system-ui', padding: 12, colorScheme: isDark ? 'dark' : 'light' }}
      onChange={handleChange}
    />
  );
}

/** The browser's own date and time inputs, in place of the phone's pickers. */
export const fakeDateTimePicker = { InlinePicker };

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

// Values are wall-clock text (YYYY-MM-DD or HH:mm). The pickers run in UTC, so that neither a
// clock change nor the zone that Hermes has cached can shift them.

function parseValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode, date) {
  const [datePart, timePart] = date.toISOString().split('T');
  return mode === 'date' ? datePart : timePart.slice(0, 5);
}

function getNativeProps({ mode, value, minimumDate, maximumDate }) {
  return {
    mode,
    value: parseValue(mode, value),
    minimumDate: minimumDate ? parseValue('date', minimumDate) : undefined,
    maximumDate: maximumDate ? parseValue('date', maximumDate) : undefined,
    timeZoneName: 'UTC',
  };
}

/** Resolves to the selected value, or to null when the dialog is dismissed. */
function openDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...getNativeProps(options),
      is24Hour: options.uses24HourClock,
      onChange: (event, date) =>
        resolve(event.type === 'set' ? formatValue(options.mode, date) : null),
    });
  });
}

function InlinePicker({ isDark, onChange, ...options }) {
  return (
    <DateTimePicker
      {...getNativeProps(options)}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      onChange={(_event, date) => onChange(formatValue(options.mode, date))}
    />
  );
}

/** Android has a dialog of its own; iOS has a wheel that the caller puts in a sheet. */
export function createDateTimePicker() {
  return Platform.OS === 'android' ? { openDialog } : { InlinePicker };
}

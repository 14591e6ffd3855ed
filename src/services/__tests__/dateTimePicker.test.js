import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDateTimePicker } from '../dateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function createPickerFor(platform) {
  const replacement = jest.replaceProperty(Platform, 'OS', platform);
  const picker = createDateTimePicker();
  replacement.restore();
  return picker;
}

it.each([
  ['set', '21:45'],
  ['dismissed', null],
])('resolves an Android dialog that is %s to %p', async (type, expected) => {
  const selection = createPickerFor('android').openDialog({ mode: 'time', value: '08:00' });
  const [{ onChange }] = DateTimePickerAndroid.open.mock.lastCall;
  onChange({ type }, new Date('2000-01-01T21:45:00Z'));

  await expect(selection).resolves.toBe(expected);
});

it('opens the dialog in UTC, so that the zone of the phone cannot shift the value', () => {
  createPickerFor('android').openDialog({ mode: 'time', value: '02:30' });

  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T02:30:00Z'),
  });
});

it('reports the date of the iOS wheel as YYYY-MM-DD', () => {
  const { InlinePicker } = createPickerFor('ios');
  const onChange = jest.fn();
  render(<InlinePicker mode="date" value="1980-01-01" onChange={onChange} />);
  DateTimePicker.mock.lastCall[0].onChange({ type: 'set' }, new Date('1956-07-04T12:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('1956-07-04');
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from '../../src/lib/NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the picker, which iOS renders inline and Android opens as a dialog. */
async function openPicker(props) {
  await render(<NativeDateTimeInput accessibilityLabel="Opens" {...props} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  await userEvent.press(screen.getByRole('button', { name: /^Opens, / }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('opens on the given date in local time', async () => {
  const picker = await openPicker({ mode: 'date', value: '2027-03-28' });

  expect(picker.value).toEqual(new Date(2027, 2, 28));
});

it.each([
  ['date', '2027-03-28', '2027-12-31'],
  ['time', '02:30', '23:05'],
])('reports the chosen %s in local time', async (mode, value, expectedValue) => {
  const onChange = jest.fn();
  const picker = await openPicker({ mode, value, onChange });

  picker.onValueChange({}, new Date(2027, 11, 31, 23, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

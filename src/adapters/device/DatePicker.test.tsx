import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

test('the Android dialog opens once and reports to the latest callback', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onSelect = jest.fn();
  const date = new Date(2027, 2, 14);
  const { rerender } = render(<DatePicker value={date} onSelect={jest.fn()} />);
  rerender(<DatePicker value={date} onSelect={onSelect} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, date);
  expect(onSelect).toHaveBeenCalledWith(date);
});

test.each([
  ['another day', new Date(2027, 2, 20), 'onSelect'],
  ['the same day of another year', new Date(2025, 2, 14), 'onMonthChange'],
])('the iOS calendar reports %s to one callback', (_description, date, callbackName) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const callback = jest.fn();
  render(<DatePicker value={new Date(2027, 2, 14)} {...{ [callbackName]: callback }} />);
  fireEvent(screen.root, 'valueChange', {}, date);
  expect(callback).toHaveBeenCalledWith(date);
});

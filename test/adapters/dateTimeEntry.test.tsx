import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeEntry } from '../../adapters/DateTimeEntry';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_INSTANT = new Date(2027, 2, 28, 23, 45);

function openPicker(mode, value) {
  const onChange = jest.fn();
  const labels = { label: 'Start', valueText: value, doneLabel: 'Done', cancelLabel: 'Cancel' };
  const appearance = { scheme: 'light', surface: 'white', accent: 'gold', scrim: 'black' };
  render(<DateTimeEntry {...{ mode, value, onChange, appearance }} {...labels} locale="en" />);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return onChange;
}

const getPickerProps = () =>
  Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];

function confirmInstant(instant) {
  if (Platform.OS === 'android') return getPickerProps().onValueChange({}, instant);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, instant);
  fireEvent.press(screen.getByText('Done'));
}

test('a date opens at local noon, which exists on a clock-change day', () => {
  openPicker('date', '2027-03-28');

  expect(getPickerProps().value).toEqual(new Date(2027, 2, 28, 12));
});

test('a time opens at its local hour and minute', () => {
  openPicker('time', '09:05');

  expect(getPickerProps().value.toTimeString()).toMatch(/^09:05/);
});

test.each([
  ['date', '2027-01-01', '2027-03-28'],
  ['time', '09:00', '23:45'],
])('a confirmed %s is reported as wall-clock text', (mode, initialValue, expected) => {
  const onChange = openPicker(mode, initialValue);
  confirmInstant(PICKED_INSTANT);

  expect(onChange.mock.calls).toEqual([[expected]]);
});

if (Platform.OS === 'ios') {
  test('Cancel discards the picked value', () => {
    const onChange = openPicker('time', '09:00');
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, PICKED_INSTANT);
    fireEvent.press(screen.getByText('Cancel'));

    expect(onChange).not.toHaveBeenCalled();
    expect(screen.queryByText('Done')).toBeNull();
  });
}

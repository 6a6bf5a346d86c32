import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(props = {}) {
  return <DatePicker value="2019-12-12" onSelect={jest.fn()} onDismiss={jest.fn()} {...props} />;
}

function getNativeProps() {
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

function chooseDate(date) {
  act(() => getNativeProps().onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => jest.clearAllMocks());

test('it opens on the local day of its value', () => {
  render(createPicker());

  expect(getNativeProps().value.toDateString()).toBe('Thu Dec 12 2019');
});

test('a day chosen just before local midnight is reported as that day', () => {
  const onSelect = jest.fn();
  render(createPicker({ onSelect }));

  chooseDate(new Date(2024, 2, 1, 23, 59));

  expect(onSelect.mock.calls).toEqual([['2024-03-01']]);
});

test('all of the maximum date can be chosen', () => {
  render(createPicker({ maximumDate: '2024-03-01' }));

  expect(getNativeProps().maximumDate).toEqual(new Date(2024, 2, 1, 23, 59, 59));
});

test('a render of the parent sends no new value, which would reset the selection', () => {
  render(createPicker());
  const { value } = getNativeProps();

  screen.rerender(createPicker());

  expect(getNativeProps().value).toBe(value);
});

test('the chosen day goes to the latest onSelect', () => {
  const onSelect = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({ onSelect }));

  chooseDate(new Date(2024, 2, 1));

  expect(onSelect).toHaveBeenCalledWith('2024-03-01');
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker(props = {}) {
  const onSelect = jest.fn();
  render(<DatePicker value="2019-12-12" onSelect={onSelect} onDismiss={jest.fn()} {...props} />);
  return { onSelect, nativePicker: screen.UNSAFE_getByType('DateTimePicker') };
}

test('it opens on the local day of its value', () => {
  const { nativePicker } = renderPicker();

  expect(nativePicker.props.value.toDateString()).toBe('Thu Dec 12 2019');
});

test('a day chosen just before local midnight is reported as that day', () => {
  const { nativePicker, onSelect } = renderPicker();

  fireEvent(nativePicker, 'valueChange', {}, new Date(2024, 2, 1, 23, 59));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([['2024-03-01']]);
});

test('all of the maximum date can be chosen', () => {
  const { nativePicker } = renderPicker({ maximumDate: '2024-03-01' });

  expect(nativePicker.props.maximumDate).toEqual(new Date(2024, 2, 1, 23, 59, 59));
});

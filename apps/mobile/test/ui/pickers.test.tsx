import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, TimeField } from '@/ui';

async function pick(name, at) {
  if (Platform.OS === 'android')
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, at));
  await fireEvent.press(screen.getByRole('button', { name }));
  if (Platform.OS === 'android') return;
  const [picker] = screen.container.queryAll(({ type }) => type === 'DateTimePicker');
  await fireEvent(picker, 'valueChange', {}, at);
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test.each([
  ['date', DateField, '2026-03-02', '2026-12-31'],
  ['time', TimeField, '09:00', '23:05'],
])("a %s is given as the digits that the system's picker showed", async (_kind, Picker, value, picked) => {
  const onChange = jest.fn();
  await render(<Picker label="Start" value={value} onChange={onChange} />);
  await pick(/^Start/, new Date(2026, 11, 31, 23, 5));
  expect(onChange.mock.calls).toEqual([[picked]]);
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { PhoneTimePicker } from './PhoneTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that reach the iOS wheel or the Android dialog. */
function openPicker(onChange = jest.fn()) {
  render(
    <PhoneTimePicker
      time={{ hour: 7, minute: 30 }}
      onChange={onChange}
      renderTrigger={(openDialog) => <Button title="Change time" onPress={openDialog} />}
    />,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  fireEvent.press(screen.getByRole('button', { name: /change time/i }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('opens on the given time', () => {
  const value = openPicker()?.value;

  expect([value?.getHours(), value?.getMinutes()]).toEqual([7, 30]);
});

it('reports the local hour and minute of the selected date', () => {
  const onChange = jest.fn();
  const date = new Date(2027, 0, 11, 22, 5);

  openPicker(onChange)?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(onChange).toHaveBeenCalledWith({ hour: 22, minute: 5 });
});

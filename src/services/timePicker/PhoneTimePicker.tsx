import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toClockDate } from '@/domain/settings/timeOfDay';

import type { TimePickerProps } from './TimePicker';

/** An inline wheel on iOS, and the system's clock dialog on Android. */
export function PhoneTimePicker({ time, onChange, renderTrigger }: TimePickerProps): ReactElement {
  const pickerProps = {
    mode: 'time' as const,
    value: toClockDate(time),
    onValueChange: (_event: unknown, date: Date): void =>
      onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  };

  if (Platform.OS === 'android') {
    return renderTrigger(() => DateTimePickerAndroid.open(pickerProps));
  }
  return <DateTimePicker {...pickerProps} display="spinner" style={styles.wheel} />;
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});

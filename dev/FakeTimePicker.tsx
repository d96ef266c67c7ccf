import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

import { TextField } from '@/components/base/TextField';
import { toClockDate } from '@/domain/settings/timeOfDay';
import type { TimePickerProps } from '@/services/timePicker/TimePicker';

/** Stands in for the system picker with a 24-hour text field. Incomplete text changes nothing. */
export function FakeTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  function handleTextChange(text: string): void {
    const [, hour, minute] = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(text) ?? [];
    if (hour && minute) onChange({ hour: Number(hour), minute: Number(minute) });
  }

  return (
    <TextField
      label="Time"
      defaultValue={lightFormat(toClockDate(time), 'HH:mm')}
      onChangeText={handleTextChange}
    />
  );
}

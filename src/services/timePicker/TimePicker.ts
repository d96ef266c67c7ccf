import type { ComponentType, ReactElement } from 'react';

import type { TimeOfDay } from '@/domain/settings/timeOfDay';

export interface TimePickerProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  /** Renders the control that opens the picker, on a platform where the picker is a dialog. */
  renderTrigger: (openDialog: () => void) => ReactElement;
}

export type TimePickerComponent = ComponentType<TimePickerProps>;

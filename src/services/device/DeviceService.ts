import type { Weekday } from '@/domain/calendar/weekday';

export interface DeviceService {
  createId: () => string;
  getAppVersion: () => string;
  /** The first day of the week in the phone's locale. */
  getFirstWeekday: () => Weekday;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  openSystemSettings: () => void;
  playSuccessHaptic: () => void;
}

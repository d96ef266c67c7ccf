import type { Reminder } from './settings';

export type TimeOfDay = Pick<Reminder, 'hour' | 'minute'>;

/** Returns `time` on a fixed date without a DST change, for pickers and formatters. */
export function toClockDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2001, 0, 1, hour, minute);
}

/** Returns "7:30 AM" or "07:30", as the phone's locale writes it. */
export function formatTimeOfDay(time: TimeOfDay): string {
  return toClockDate(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

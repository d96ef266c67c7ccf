import { format } from 'date-fns/format';

import { addLocalDays, parseLocalDate, type LocalDate } from '../calendar/localDate';
import type { Month } from './journalCalendar';

/** Returns "January 2027". */
export function formatMonth(month: Month): string {
  return format(parseLocalDate(`${month}-01`), 'MMMM yyyy');
}

/** Returns "10 Jan". */
export function formatShortDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'd MMM');
}

/** Returns "Sunday 10 January 2027". */
export function formatFullDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEEE d MMMM yyyy');
}

/** Returns "Today", "Yesterday", "Tomorrow" or "Sun 10 Jan". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  if (date === addLocalDays(today, 1)) return 'Tomorrow';
  return format(parseLocalDate(date), 'EEE d MMM');
}

import { addLocalDays, type LocalDate, toLocalDate } from '../calendar/localDate';
import type { Slot } from '../products/product';

const MORNING_START_HOUR = 4;
const EVENING_START_HOUR = 15;

/** Identifies one routine in the calendar. */
export interface RoutineMoment {
  date: LocalDate;
  slot: Slot;
}

/** Returns the routine that is due at `time`. Until 04:00 that is the previous date's evening. */
export function getRoutineMoment(time: Date): RoutineMoment {
  const date = toLocalDate(time);
  const hour = time.getHours();
  if (hour < MORNING_START_HOUR) return { date: addLocalDays(date, -1), slot: 'pm' };
  return { date, slot: hour < EVENING_START_HOUR ? 'am' : 'pm' };
}

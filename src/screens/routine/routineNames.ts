import { getWeekday, type LocalDate } from '@/domain/calendar/localDate';
import { type Weekday, WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import type { Slot } from '@/domain/products/product';

const SLOT_NAMES: Record<Slot, string> = { am: 'morning', pm: 'evening' };

const TODAY_NAMES: Record<Slot, string> = { am: 'this morning', pm: 'tonight' };

/** Returns a phrase for the end of a sentence: "tonight" or "on Tuesday evening". */
export function formatRoutineTime(
  { weekday, slot }: { weekday: Weekday; slot: Slot },
  today: LocalDate,
): string {
  return weekday === getWeekday(today)
    ? TODAY_NAMES[slot]
    : `on ${WEEKDAY_NAMES[weekday]} ${SLOT_NAMES[slot]}`;
}

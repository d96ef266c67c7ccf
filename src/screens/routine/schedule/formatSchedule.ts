import { formatWeekdays, type Weekday, WEEKDAYS } from '@/domain/calendar/weekday';
import { type Product, type Slot, SLOTS } from '@/domain/products/product';
import { getProductRoutines, listRoutines, type RoutineSet } from '@/domain/routine/routineSet';
import { formatCount } from '@/domain/text/formatCount';
import { capitalizeText } from '@/domain/text/capitalizeText';

const SLOT_NOUNS: Record<Slot, string> = { am: 'morning', pm: 'night' };

/** Returns, for example, "every night" or "Mon, Thu mornings and Sat nights". */
export function formatRoutines(routines: RoutineSet, firstWeekday: Weekday): string {
  return formatSlots(
    routines,
    (weekdays, noun) => `${formatWeekdays(weekdays, firstWeekday)} ${noun}s`,
  );
}

/**
 * Describes a schedule before and after a change. A daily product that is reduced gets a count,
 * as in "4 nights a week". Any other gets its days, because the count may not have changed.
 */
export function formatScheduleChange(
  before: Product,
  after: Product,
  firstWeekday: Weekday,
): { beforeText: string; afterText: string } {
  const afterRoutines = getProductRoutines(after);
  const afterText =
    before.weekdays.length === WEEKDAYS.length
      ? formatSlots(
          afterRoutines,
          (weekdays, noun) => `${formatCount(weekdays.length, noun)} a week`,
        )
      : formatRoutines(afterRoutines, firstWeekday);
  return {
    beforeText: capitalizeText(formatRoutines(getProductRoutines(before), firstWeekday)),
    afterText: afterText || 'no days',
  };
}

function formatSlots(
  routines: RoutineSet,
  formatPartialWeek: (weekdays: Weekday[], slotNoun: string) => string,
): string {
  const routineKeys = listRoutines(routines);
  if (routineKeys.length === WEEKDAYS.length * SLOTS.length) return 'twice a day';
  return SLOTS.flatMap((slot) => {
    const weekdays = routineKeys.filter((key) => key.slot === slot).map(({ weekday }) => weekday);
    if (weekdays.length === 0) return [];
    if (weekdays.length === WEEKDAYS.length) return `every ${SLOT_NOUNS[slot]}`;
    return formatPartialWeek(weekdays, SLOT_NOUNS[slot]);
  }).join(' and ');
}

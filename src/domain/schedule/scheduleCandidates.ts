import { type Weekday, WEEKDAYS } from '../calendar/weekday';
import type { Slot } from '../products/product';
import { type RoutineSet, toRoutineSet } from '../routine/routineSet';

/** One slot on one or more weekdays: a schedule that a plan can give to a product. */
export interface ScheduleCandidate {
  slot: Slot;
  weekdays: Weekday[];
  routines: RoutineSet;
  /** The number of uses that are followed by a use on the next day. */
  consecutiveDayCount: number;
  /** The sum of the squared gaps between uses. It is lowest when the gaps are equal. */
  unevenness: number;
}

const WEEKDAY_SUBSETS = WEEKDAYS.reduce<Weekday[][]>(
  (subsets, weekday) => [...subsets, ...subsets.map((subset) => [...subset, weekday])],
  [[]],
).filter((subset) => subset.length > 0);

/** All 127 candidates of each slot. */
export const SCHEDULE_CANDIDATES: Record<Slot, ScheduleCandidate[]> = {
  am: WEEKDAY_SUBSETS.map((weekdays) => createCandidate('am', weekdays)),
  pm: WEEKDAY_SUBSETS.map((weekdays) => createCandidate('pm', weekdays)),
};

function createCandidate(slot: Slot, weekdays: Weekday[]): ScheduleCandidate {
  const firstUseOfNextWeek = Math.min(...weekdays) + WEEKDAYS.length;
  const gaps = weekdays.map((day, index) => (weekdays[index + 1] ?? firstUseOfNextWeek) - day);
  return {
    slot,
    weekdays,
    routines: toRoutineSet(slot, weekdays),
    consecutiveDayCount: gaps.filter((gap) => gap === 1).length,
    unevenness: gaps.reduce((sum, gap) => sum + gap ** 2, 0),
  };
}

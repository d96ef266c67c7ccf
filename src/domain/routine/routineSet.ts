import { type Weekday, WEEKDAYS } from '../calendar/weekday';
import { type Product, type Slot, SLOTS } from '../products/product';
import { getProductSlots } from './getProductSlots';

/** Identifies one of the 14 routines of a week. */
export interface RoutineKey {
  weekday: Weekday;
  slot: Slot;
}

/**
 * A set of routines as a bit mask: bits 0 to 6 are the mornings and bits 7 to 13 the evenings.
 * The schedule search compares thousands of these. Only this file uses bit operators.
 */
export type RoutineSet = number;

export const NO_ROUTINES: RoutineSet = 0;
export const ALL_EVENINGS: RoutineSet = toRoutineSet('pm', WEEKDAYS);

export function toRoutineSet(slot: Slot, weekdays: readonly Weekday[]): RoutineSet {
  const firstBit = slot === 'am' ? 0 : WEEKDAYS.length;
  return weekdays.reduce<RoutineSet>((set, weekday) => set | (1 << (firstBit + weekday)), 0);
}

/** Returns the routines that contain `product`: none when it is paused. */
export function getProductRoutines(product: Product): RoutineSet {
  if (product.isPaused) return NO_ROUTINES;
  return mergeRoutines(
    getProductSlots(product).map((slot) => toRoutineSet(slot, product.weekdays)),
  );
}

export function mergeRoutines(sets: readonly RoutineSet[]): RoutineSet {
  return sets.reduce((merged, set) => merged | set, NO_ROUTINES);
}

export function intersectRoutines(left: RoutineSet, right: RoutineSet): RoutineSet {
  return left & right;
}

export function subtractRoutines(set: RoutineSet, removed: RoutineSet): RoutineSet {
  return set & ~removed;
}

export function haveCommonRoutine(left: RoutineSet, right: RoutineSet): boolean {
  return (left & right) !== NO_ROUTINES;
}

/** Returns the members of `set` in time order, from Sunday morning on. */
export function listRoutines(set: RoutineSet): RoutineKey[] {
  return WEEKDAYS.flatMap((weekday) => SLOTS.map((slot) => ({ weekday, slot }))).filter(
    ({ weekday, slot }) => haveCommonRoutine(set, toRoutineSet(slot, [weekday])),
  );
}

export function countRoutines(set: RoutineSet): number {
  let count = 0;
  for (let remaining = set; remaining !== NO_ROUTINES; remaining >>= 1) count += remaining & 1;
  return count;
}

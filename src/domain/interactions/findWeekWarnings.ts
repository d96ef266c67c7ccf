import type { Product } from '../products/product';
import {
  haveCommonRoutine,
  listRoutines,
  mergeRoutines,
  type RoutineKey,
  type RoutineSet,
  toRoutineSet,
} from '../routine/routineSet';
import type { InteractionRule } from './interactionRule';
import { matchScheduledRules } from './matchScheduledRules';
import { AVOID_RULES } from './rules/avoidRules';
import { CAUTION_RULES } from './rules/cautionRules';

export interface WeekWarning extends RoutineKey {
  level: 'avoid' | 'caution';
}

/** Returns the worst level of each routine that has a warning, from Sunday morning on. */
export function findWeekWarnings(products: readonly Product[]): WeekWarning[] {
  const avoidRoutines = findMatchingRoutines(products, AVOID_RULES);
  const cautionRoutines = findMatchingRoutines(products, CAUTION_RULES);
  return listRoutines(mergeRoutines([avoidRoutines, cautionRoutines])).map(({ weekday, slot }) => ({
    weekday,
    slot,
    level: haveCommonRoutine(avoidRoutines, toRoutineSet(slot, [weekday])) ? 'avoid' : 'caution',
  }));
}

function findMatchingRoutines(
  products: readonly Product[],
  rules: readonly InteractionRule[],
): RoutineSet {
  return mergeRoutines(matchScheduledRules(products, rules).map(({ routines }) => routines));
}

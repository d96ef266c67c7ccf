import { createFinding, type Finding } from '../interactions/findInteractions';
import { matchScheduledRules } from '../interactions/matchScheduledRules';
import { AVOID_RULES } from '../interactions/rules/avoidRules';
import type { Product } from '../products/product';
import type { RoutineSet } from '../routine/routineSet';

/** An avoid finding, listed once for the whole week. */
export interface WeekConflict extends Finding {
  /** The products of `productIds`, in the same order. */
  products: [Product, Product];
  /** The routines that have this finding. */
  routines: RoutineSet;
}

export function findWeekConflicts(products: readonly Product[]): WeekConflict[] {
  return matchScheduledRules(products, AVOID_RULES).map((match) => ({
    ...createFinding(match),
    products: [match.productA, match.productB],
    routines: match.routines,
  }));
}

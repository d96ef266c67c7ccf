import type { Product } from '../products/product';
import {
  getProductRoutines,
  intersectRoutines,
  NO_ROUTINES,
  type RoutineSet,
} from '../routine/routineSet';
import type { InteractionRule } from './interactionRule';
import { matchRules, type RuleMatch } from './matchRules';

export interface ScheduledMatch extends RuleMatch {
  /** The routines that contain both products. Never empty. */
  routines: RoutineSet;
}

/** Returns the matches of `rules` whose two products share a routine, in one scan for the week. */
export function matchScheduledRules(
  products: readonly Product[],
  rules: readonly InteractionRule[],
): ScheduledMatch[] {
  const routinesByProduct = new Map(
    products.map((product) => [product, getProductRoutines(product)]),
  );
  return matchRules(products, rules)
    .map(({ rule, productA, productB }) => ({
      rule,
      productA,
      productB,
      routines: intersectRoutines(
        routinesByProduct.get(productA) ?? NO_ROUTINES,
        routinesByProduct.get(productB) ?? NO_ROUTINES,
      ),
    }))
    .filter(({ routines }) => routines !== NO_ROUTINES);
}

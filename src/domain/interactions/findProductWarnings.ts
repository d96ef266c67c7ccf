import type { Product } from '../products/product';
import { getProductRoutines, haveCommonRoutine } from '../routine/routineSet';
import type { InteractionRule } from './interactionRule';
import { WARNING_RULES } from './interactionRules';
import { matchRules } from './matchRules';

export interface ProductWarning {
  rule: InteractionRule;
  otherProduct: Product;
  /** False when the two schedules already keep the products apart. */
  sharesRoutine: boolean;
}

/**
 * Returns the avoid, then the caution rules between `product` and each of `otherProducts`.
 * A saved version of `product` in `otherProducts` is ignored.
 */
export function findProductWarnings(
  product: Product,
  otherProducts: readonly Product[],
): ProductWarning[] {
  const rules = WARNING_RULES.filter(
    ({ a, b }) => product.actives.includes(a) || product.actives.includes(b),
  );
  const routines = getProductRoutines(product);
  return matchRules([product, ...otherProducts.filter(({ id }) => id !== product.id)], rules)
    .filter(({ productA, productB }) => productA === product || productB === product)
    .map(({ rule, productA, productB }) => {
      const otherProduct = productA === product ? productB : productA;
      const sharesRoutine = haveCommonRoutine(routines, getProductRoutines(otherProduct));
      return { rule, otherProduct, sharesRoutine };
    });
}

import type { Product } from '../products/product';
import { createFinding, type Finding, getFindingKey } from './findInteractions';
import { WARNING_RULES } from './interactionRules';
import { matchRules } from './matchRules';

/** Returns the avoid and caution findings that would be added if trace actives counted. */
export function findTraceInteractions(routineProducts: readonly Product[]): Finding[] {
  const reportedKeys = new Set(findWarnings(routineProducts).map(getFindingKey));
  const productsWithTraces = routineProducts.map((product) => ({
    ...product,
    actives: [...new Set([...product.actives, ...product.traceActives])],
  }));
  return findWarnings(productsWithTraces).filter(
    (finding) => !reportedKeys.has(getFindingKey(finding)),
  );
}

function findWarnings(products: readonly Product[]): Finding[] {
  return matchRules(products, WARNING_RULES).map(createFinding);
}

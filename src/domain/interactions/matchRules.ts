import type { ActiveKey } from '../ingredients/activeKey';
import { hasRetinoidBesidesAdapalene } from '../ingredients/hasRetinoidBesidesAdapalene';
import type { Product } from '../products/product';
import { compareProductNames } from '../routine/compareProductNames';
import type { InteractionRule } from './interactionRule';

export interface RuleMatch {
  rule: InteractionRule;
  /** Holds `rule.a`. */
  productA: Product;
  /** Holds `rule.b`. */
  productB: Product;
}

/**
 * Returns one match for each of `rules` and each pair of `products` that it applies to, whatever
 * their schedules. Matches are ordered by rule, then by product name. Only the products that hold
 * a rule's actives are visited, so the cost grows with the number of matches.
 */
export function matchRules(
  products: readonly Product[],
  rules: readonly InteractionRule[],
): RuleMatch[] {
  const productsByActive = indexByActive(products);
  const matches: RuleMatch[] = [];
  for (const rule of rules) {
    const productsWithA = productsByActive.get(rule.a);
    const productsWithB = productsByActive.get(rule.b);
    if (!productsWithA || !productsWithB) continue;

    const visitedProducts = new Set<Product>();
    for (const productA of productsWithA) {
      if (isExempt(productA, rule)) continue;
      visitedProducts.add(productA);
      const holdsBothActives = productA.actives.includes(rule.b);
      for (const productB of productsWithB) {
        // Skips `productA` itself, and a pair that already matched with its roles swapped.
        if (holdsBothActives && visitedProducts.has(productB)) continue;
        matches.push({ rule, productA, productB });
      }
    }
  }
  return matches;
}

function indexByActive(products: readonly Product[]): Map<ActiveKey, Product[]> {
  const productsByActive = new Map<ActiveKey, Product[]>();
  for (const product of [...products].sort(compareProductNames)) {
    for (const active of product.actives) {
      const productsWithActive = productsByActive.get(active) ?? [];
      productsWithActive.push(product);
      productsByActive.set(active, productsWithActive);
    }
  }
  return productsByActive;
}

/** Adapalene is stable with benzoyl peroxide, and that pair has a rule of its own. */
function isExempt(productA: Product, rule: InteractionRule): boolean {
  return (
    rule.a === 'retinoid' &&
    rule.b === 'benzoyl_peroxide' &&
    productA.actives.includes('adapalene') &&
    !hasRetinoidBesidesAdapalene(productA)
  );
}

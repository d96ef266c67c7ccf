import type { Product } from '../products/product';
import type { InteractionRule } from './interactionRule';
import { INTERACTION_RULES } from './interactionRules';
import { matchRules, type RuleMatch } from './matchRules';

/** One rule between two products. */
export interface Finding {
  rule: InteractionRule;
  /** The product that holds `rule.a`, then the product that holds `rule.b`. */
  productIds: [string, string];
  /** True when either product is a cleanser. */
  isRinsedOff: boolean;
}

/**
 * Returns the findings of one routine: avoid, caution, synergy, then safe. Two products with an
 * avoid finding get no synergy or safe finding.
 */
export function findInteractions(routineProducts: readonly Product[]): Finding[] {
  const findings = matchRules(routineProducts, INTERACTION_RULES).map(createFinding);
  const avoidPairKeys = new Set(
    findings.filter(({ rule }) => rule.level === 'avoid').map(getPairKey),
  );
  return findings.filter(
    (finding) =>
      finding.rule.level === 'avoid' ||
      finding.rule.level === 'caution' ||
      !avoidPairKeys.has(getPairKey(finding)),
  );
}

export function createFinding({ rule, productA, productB }: RuleMatch): Finding {
  return {
    rule,
    productIds: [productA.id, productB.id],
    isRinsedOff: productA.category === 'cleanser' || productB.category === 'cleanser',
  };
}

/** Identifies `finding` by its rule and its products, in either order. */
export function getFindingKey(finding: Finding): string {
  return `${finding.rule.id}\n${getPairKey(finding)}`;
}

function getPairKey({ productIds: [idA, idB] }: Finding): string {
  return idA < idB ? `${idA}\n${idB}` : `${idB}\n${idA}`;
}

import type { ActiveKey } from './activeKey';
import { isSunProtection } from './isSunProtection';
import { getAliasKeys } from './matching/aliases';
import { classifyAliases, type DetectionInput } from './matching/classifyAliases';

interface DetectedActives {
  actives: ActiveKey[];
  /** Probably too dilute to act, or only in the product's name. No key is in both arrays. */
  traceActives: ActiveKey[];
}

/** Returns the actives of `product`, from its ingredients and its name. */
export function detectActives(product: DetectionInput): DetectedActives {
  const { counted, trace } = classifyAliases(product);
  const actives = getAliasKeys(counted);
  // A sunscreen protects even when its filters are not in the alias table.
  if (isSunProtection(product) && !actives.includes('sunscreen')) actives.push('sunscreen');
  return { actives, traceActives: getAliasKeys(trace).filter((key) => !actives.includes(key)) };
}

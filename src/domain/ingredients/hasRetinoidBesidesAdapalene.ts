import { classifyAliases, type DetectionInput } from './matching/classifyAliases';

/** Returns true when a retinoid other than adapalene counts as an active of `product`. */
export function hasRetinoidBesidesAdapalene(product: DetectionInput): boolean {
  return classifyAliases(product).counted.some(
    ({ keys }) => keys.includes('retinoid') && !keys.includes('adapalene'),
  );
}

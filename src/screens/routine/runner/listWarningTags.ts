import type { TagProps } from '@/components/base/Tag';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import { findInteractions } from '@/domain/interactions/findInteractions';
import type { Product } from '@/domain/products/product';
import { getCurrentStep, listUnskippedProductIds, type Run } from '@/domain/runner/run';

import { WARNING_LEVELS } from '../describeRoutine';

/** Returns the current step's avoid and caution tags. A skipped product causes no tag. */
export function listWarningTags(run: Run, products: readonly Product[]): TagProps[] {
  const currentId = getCurrentStep(run).product.id;
  const unskippedIds = new Set(listUnskippedProductIds(run));
  const runProducts = products.filter(({ id }) => unskippedIds.has(id));
  const findings = findInteractions(runProducts).filter(({ productIds }) =>
    productIds.includes(currentId),
  );

  return WARNING_LEVELS.flatMap((level) => {
    const involvedIds = findings
      .filter(({ rule }) => rule.level === level)
      .flatMap(({ productIds }) => productIds);
    const otherNames = runProducts
      .filter(({ id }) => id !== currentId && involvedIds.includes(id))
      .map(({ name }) => name);
    if (otherNames.length === 0) return [];
    const { label, icon } = LEVEL_STYLES[level];
    const otherText = otherNames.length === 1 ? otherNames[0] : `${otherNames.length} products`;
    return { label: `${label} with ${otherText}`, tone: level, icon };
  });
}

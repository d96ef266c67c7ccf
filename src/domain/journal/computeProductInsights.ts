import {
  compareProducts,
  MIN_GROUP_DAY_COUNT,
  type PendingProduct,
  type ProductComparison,
} from './compareProducts';
import { isWithinNoise } from './isWithinNoise';
import type { JournalEntry } from './journalEntry';
import { listObservations, type InsightView, type Observation } from './listObservations';

const MAX_INSIGHT_COUNT = 3;

export interface ProductInsight extends ProductComparison {
  couldBeChance: boolean;
}

export interface ProductInsights {
  /** At most 3, the largest difference first. */
  positiveInsights: ProductInsight[];
  negativeInsights: ProductInsight[];
  /** The product closest to a comparison first. */
  pendingProducts: PendingProduct[];
  comparedProductCount: number;
  /** True when 5 or more days are logged and all of them list the same products. */
  isUsageConstant: boolean;
}

interface InsightOptions {
  view?: InsightView;
  /** The products whose progress is reported in `pendingProducts`. */
  currentProductIds?: readonly string[];
}

function hasConstantUsage(observations: readonly Observation[]): boolean {
  const firstProductIds = new Set(observations[0]?.productIds);
  return (
    observations.length >= MIN_GROUP_DAY_COUNT &&
    firstProductIds.size > 0 &&
    observations.every(
      ({ productIds }) =>
        productIds.length === firstProductIds.size &&
        productIds.every((productId) => firstProductIds.has(productId)),
    )
  );
}

/** Ranks products by the mean rating of the days with them minus that of the days without. */
export function computeProductInsights(
  entries: readonly JournalEntry[],
  { view = 'sameDay', currentProductIds = [] }: InsightOptions = {},
): ProductInsights {
  const observations = listObservations(entries, view);
  const { comparisons, pendingProducts } = compareProducts(observations, currentProductIds);

  const selectInsights = (sign: 1 | -1): ProductInsight[] =>
    comparisons
      .filter(({ ratingDifference }) => Math.sign(ratingDifference) === sign)
      .sort((first, second) => sign * (second.ratingDifference - first.ratingDifference))
      .slice(0, MAX_INSIGHT_COUNT)
      .map((comparison) => ({
        ...comparison,
        couldBeChance: isWithinNoise(comparison, observations),
      }));

  return {
    positiveInsights: selectInsights(1),
    negativeInsights: selectInsights(-1),
    pendingProducts,
    comparedProductCount: comparisons.length,
    isUsageConstant: hasConstantUsage(observations),
  };
}

import type { Observation } from './listObservations';

/** A product is compared once it has this many days with it and this many without it. */
export const MIN_GROUP_DAY_COUNT = 5;

export interface DayGroup {
  dayCount: number;
  meanRating: number;
}

export interface ProductComparison {
  productId: string;
  /** The mean rating of `usedDays` minus that of `unusedDays`. */
  ratingDifference: number;
  usedDays: DayGroup;
  unusedDays: DayGroup;
}

/** A product with too few days in at least one group. */
export interface PendingProduct {
  productId: string;
  missingUsedDayCount: number;
  missingUnusedDayCount: number;
}

interface UsageTotal {
  dayCount: number;
  ratingSum: number;
  /** The observation counted last, so that a repeated id in one entry counts once. */
  lastObservation?: Observation;
}

function sumUsageByProduct(observations: readonly Observation[]): Map<string, UsageTotal> {
  const totals = new Map<string, UsageTotal>();
  for (const observation of observations) {
    for (const productId of observation.productIds) {
      let total = totals.get(productId);
      if (!total) {
        total = { dayCount: 0, ratingSum: 0 };
        totals.set(productId, total);
      }
      if (total.lastObservation === observation) continue;
      total.dayCount += 1;
      total.ratingSum += observation.rating;
      total.lastObservation = observation;
    }
  }
  return totals;
}

/**
 * Compares every product in `observations`, in one pass over them. `pendingProducts` covers only
 * `currentProductIds`, because a deleted product is no longer logged.
 */
export function compareProducts(
  observations: readonly Observation[],
  currentProductIds: readonly string[],
): { comparisons: ProductComparison[]; pendingProducts: PendingProduct[] } {
  const totals = sumUsageByProduct(observations);
  const overallRatingSum = observations.reduce((sum, { rating }) => sum + rating, 0);

  const comparisons = [...totals].flatMap(([productId, { dayCount, ratingSum }]) => {
    const unusedDayCount = observations.length - dayCount;
    if (Math.min(dayCount, unusedDayCount) < MIN_GROUP_DAY_COUNT) return [];
    const usedMean = ratingSum / dayCount;
    const unusedMean = (overallRatingSum - ratingSum) / unusedDayCount;
    return {
      productId,
      ratingDifference: usedMean - unusedMean,
      usedDays: { dayCount, meanRating: usedMean },
      unusedDays: { dayCount: unusedDayCount, meanRating: unusedMean },
    };
  });

  const pendingProducts = currentProductIds
    .map((productId) => {
      const dayCount = totals.get(productId)?.dayCount ?? 0;
      return {
        productId,
        missingUsedDayCount: Math.max(0, MIN_GROUP_DAY_COUNT - dayCount),
        missingUnusedDayCount: Math.max(0, MIN_GROUP_DAY_COUNT - (observations.length - dayCount)),
      };
    })
    .filter((product) => countMissingDays(product) > 0)
    .sort((first, second) => countMissingDays(first) - countMissingDays(second));

  return { comparisons, pendingProducts };
}

export function countMissingDays(product: PendingProduct): number {
  return product.missingUsedDayCount + product.missingUnusedDayCount;
}

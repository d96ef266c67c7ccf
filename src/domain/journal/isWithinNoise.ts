import type { Observation } from './listObservations';
import type { ProductComparison } from './compareProducts';
import { getAutocorrelation, getCriticalT, getSumOfSquares } from './statistics';

/** The variance that rounding to a whole rating adds. It bounds the estimate from below. */
const ROUNDING_VARIANCE = 1 / 12;

/**
 * Returns whether a two-sided t-test at the 5% level fails to distinguish the two means.
 *
 * Skin has good and bad weeks, and products are used for weeks at a time. Consecutive days are then
 * not independent, so the variance is inflated by the lag-1 autocorrelation of both series.
 */
export function isWithinNoise(
  comparison: ProductComparison,
  observations: readonly Observation[],
): boolean {
  const { productId, ratingDifference, usedDays, unusedDays } = comparison;
  const usageRate = usedDays.dayCount / observations.length;
  const residuals: number[] = [];
  const usageDeviations: number[] = [];
  for (const { productIds, rating } of observations) {
    const isUsed = productIds.includes(productId);
    residuals.push(rating - (isUsed ? usedDays : unusedDays).meanRating);
    usageDeviations.push(Number(isUsed) - usageRate);
  }

  const correlation = getAutocorrelation(residuals) * getAutocorrelation(usageDeviations);
  const varianceInflation = Math.max(1, (1 + correlation) / (1 - correlation));
  const degreesOfFreedom = observations.length - 2;
  const pooledVariance = Math.max(ROUNDING_VARIANCE, getSumOfSquares(residuals) / degreesOfFreedom);
  const standardError = Math.sqrt(
    varianceInflation * pooledVariance * (1 / usedDays.dayCount + 1 / unusedDays.dayCount),
  );
  const criticalT = getCriticalT(degreesOfFreedom / varianceInflation);
  return Math.abs(ratingDifference) <= criticalT * standardError;
}

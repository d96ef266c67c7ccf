/** `values` must not be empty. */
export function getMean(values: readonly number[]): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

export function getSumOfSquares(values: readonly number[]): number {
  let sum = 0;
  for (const value of values) sum += value * value;
  return sum;
}

/** Returns the lag-1 autocorrelation of a series whose mean is zero, or 0 for a constant one. */
export function getAutocorrelation(deviations: readonly number[]): number {
  const sumOfSquares = getSumOfSquares(deviations);
  if (sumOfSquares === 0) return 0;
  let sumOfProducts = 0;
  let previousDeviation = 0;
  for (const deviation of deviations) {
    sumOfProducts += previousDeviation * deviation;
    previousDeviation = deviation;
  }
  return sumOfProducts / sumOfSquares;
}

/**
 * Returns the two-sided 5% critical value of Student's t, by its series in 1 / `degreesOfFreedom`.
 * The error is under 0.01 from 4 degrees of freedom.
 */
export function getCriticalT(degreesOfFreedom: number): number {
  return (
    1.96 + 2.372 / degreesOfFreedom + 2.823 / degreesOfFreedom ** 2 + 2.556 / degreesOfFreedom ** 3
  );
}

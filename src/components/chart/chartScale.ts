export const PLOT_HEIGHT = 144;

/** Room for the marker at each edge of the plot. */
const INSET_X = 8;
const INSET_Y = 12;

const MIN_RATING = 1;
const MAX_RATING = 5;

export const BASELINE_Y = PLOT_HEIGHT - INSET_Y;

export function getRatingY(rating: number): number {
  return BASELINE_Y - ((rating - MIN_RATING) / (MAX_RATING - MIN_RATING)) * (BASELINE_Y - INSET_Y);
}

function getPointSpacing(pointCount: number, width: number): number {
  return (width - 2 * INSET_X) / (pointCount - 1);
}

export function getPointX(index: number, pointCount: number, width: number): number {
  return INSET_X + index * getPointSpacing(pointCount, width);
}

/** `x` can lie outside the plot during a drag. */
export function findNearestIndex(x: number, pointCount: number, width: number): number {
  const index = Math.round((x - INSET_X) / getPointSpacing(pointCount, width));
  return Math.min(pointCount - 1, Math.max(0, index));
}

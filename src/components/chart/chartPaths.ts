export interface Coordinate {
  x: number;
  y: number;
}

/** Splits `values` at each null into runs of consecutive non-null values. */
export function splitAtGaps<Value>(values: readonly (Value | null)[]): Value[][] {
  const runs: Value[][] = [[]];
  for (const value of values) {
    if (value === null) runs.push([]);
    else runs.at(-1)?.push(value);
  }
  return runs.filter((run) => run.length > 0);
}

/** Returns the slope at a point: level at an extremum, so that the curve never overshoots it. */
function getSlope(point: Coordinate, previous?: Coordinate, next?: Coordinate): number {
  if (!previous || !next) return 0;
  const slopeBefore = (point.y - previous.y) / (point.x - previous.x);
  const slopeAfter = (next.y - point.y) / (next.x - point.x);
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

/** Returns SVG path data for a monotone cubic curve through `points`, which ascend in x. */
export function buildLinePath(points: readonly Coordinate[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      if (!previous) return `M${point.x} ${point.y}`;
      const handleWidth = (point.x - previous.x) / 3;
      const startY = previous.y + handleWidth * getSlope(previous, points[index - 2], point);
      const endY = point.y - handleWidth * getSlope(point, previous, points[index + 1]);
      return `C${previous.x + handleWidth} ${startY} ${point.x - handleWidth} ${endY} ${point.x} ${point.y}`;
    })
    .join('');
}

/** Returns SVG path data for the region between the curve through `points` and `baselineY`. */
export function buildAreaPath(points: readonly Coordinate[], baselineY: number): string {
  const [firstPoint] = points;
  return firstPoint ? `${buildLinePath(points)}V${baselineY}H${firstPoint.x}Z` : '';
}

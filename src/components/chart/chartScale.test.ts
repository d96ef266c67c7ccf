import { findNearestIndex, getPointX } from './chartScale';

describe('findNearestIndex', () => {
  it('returns the point beside the touch', () => {
    expect(findNearestIndex(getPointX(12, 30, 300) + 3, 30, 300)).toBe(12);
  });

  it.each([
    [-50, 0],
    [350, 29],
  ])('clamps x = %i to index %i', (x, expectedIndex) => {
    expect(findNearestIndex(x, 30, 300)).toBe(expectedIndex);
  });
});

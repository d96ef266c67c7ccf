import { describeMissingDays, formatDifference } from './insightText';

describe('formatDifference', () => {
  it.each([
    [0.87, '+0.9'],
    [-0.8, '−0.8'],
    [0.021, '+0.02'],
  ])('formats %d as %s', (difference, expected) => {
    expect(formatDifference(difference)).toBe(expected);
  });
});

describe('describeMissingDays', () => {
  it.each([
    [2, 0, 'Needs 2 more days with it'],
    [0, 1, 'Needs 1 more day without it'],
    [4, 5, 'Needs 4 more days with it and 5 without'],
  ])('describes %i used and %i unused', (missingUsedDayCount, missingUnusedDayCount, expected) => {
    const product = { productId: 'mask', missingUsedDayCount, missingUnusedDayCount };

    expect(describeMissingDays(product)).toBe(expected);
  });
});

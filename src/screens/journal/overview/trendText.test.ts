import { describeChange } from './trendText';

describe('describeChange', () => {
  it.each([
    [1.48, 29, '1.5 better than a month ago'],
    [-0.5, 12, '0.5 worse than 12 days ago'],
    [-0.04, 29, 'Same as a month ago'],
  ])('describes a difference of %d over %i days', (difference, daysAgo, expectedLabel) => {
    expect(describeChange({ difference, daysAgo }).label).toBe(expectedLabel);
  });
});

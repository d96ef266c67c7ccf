import { getAutocorrelation, getCriticalT } from './statistics';

describe('getCriticalT', () => {
  it.each([
    [4, 2.776],
    [8, 2.306],
    [30, 2.042],
    [1000, 1.962],
  ])('is within 0.01 of the exact value at %i degrees of freedom', (degreesOfFreedom, expected) => {
    expect(Math.abs(getCriticalT(degreesOfFreedom) - expected)).toBeLessThan(0.01);
  });
});

describe('getAutocorrelation', () => {
  it.each([
    ['an alternating', [1, -1, 1, -1], -0.75],
    ['a step', [1, 1, 1, -1, -1, -1], 0.5],
    ['a constant', [0, 0, 0], 0],
  ])('measures %s series', (_description, deviations, expected) => {
    expect(getAutocorrelation(deviations)).toBe(expected);
  });
});

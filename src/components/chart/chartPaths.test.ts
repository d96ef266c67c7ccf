import * as fc from 'fast-check';

import { buildAreaPath, buildLinePath, splitAtGaps } from './chartPaths';

describe('splitAtGaps', () => {
  it('returns the runs between nulls', () => {
    expect(splitAtGaps([null, 1, 2, null, null, 3])).toEqual([[1, 2], [3]]);
  });
});

describe('buildLinePath', () => {
  it('keeps every control point within the range of the values', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 2 }), (values) => {
        const path = buildLinePath(values.map((y, index) => ({ x: index * 3, y })));
        const numbers = path.slice(1).split(/[C ]/).map(Number);
        const yValues = numbers.filter((_, index) => index % 2 === 1);

        expect(Math.min(...yValues)).toBe(Math.min(...values));
        expect(Math.max(...yValues)).toBe(Math.max(...values));
      }),
    );
  });
});

describe('buildAreaPath', () => {
  it('closes the curve along the baseline', () => {
    const points = [
      { x: 0, y: 2 },
      { x: 3, y: 4 },
    ];

    expect(buildAreaPath(points, 10)).toBe('M0 2C1 2 2 4 3 4V10H0Z');
  });
});

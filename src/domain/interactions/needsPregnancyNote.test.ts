import { needsPregnancyNote } from './needsPregnancyNote';

test.each([
  ['retinoid', true],
  ['hydroquinone', true],
  ['bakuchiol', false],
] as const)('a product with %s returns %s', (active, expected) => {
  expect(needsPregnancyNote({ actives: [active] })).toBe(expected);
});

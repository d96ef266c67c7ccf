import { hasRetinoidBesidesAdapalene } from './hasRetinoidBesidesAdapalene';

test.each([
  [['Adapalene'], false],
  [['Adapalene 0.1% (retinoid)'], false],
  [['Glycerin'], false],
  [['Retinol'], true],
  [['Adapalene', 'Retinol'], true],
])('returns for %j %j', (ingredients, expected) => {
  expect(hasRetinoidBesidesAdapalene({ name: 'Gel', ingredients })).toBe(expected);
});

test('"retinoid" in the name of an adapalene product is not a second retinoid', () => {
  expect(hasRetinoidBesidesAdapalene({ name: 'Retinoid Gel', ingredients: ['Adapalene'] })).toBe(
    false,
  );
});

import { hasPrescriptionActive } from './hasPrescriptionActive';

test.each([
  ['Tretinoin 0.025%', true],
  ['Clindamycin Phosphate', true],
  ['Aczone', true],
  ['Retinol', false],
  ['Adapalene', false],
])('returns for the entry %j %j', (entry, expected) => {
  expect(hasPrescriptionActive({ name: 'Gel', ingredients: [entry] })).toBe(expected);
});

test('recognizes a brand in the product name', () => {
  expect(hasPrescriptionActive({ name: 'Retin-A Micro', ingredients: [] })).toBe(true);
});

import { findEntryActives } from './findEntryActives';

test.each([
  ['Lactic Acid', ['aha']],
  ['Zinc Oxide 12%', ['sunscreen']],
  ['Titanium Dioxide', []],
  ['BHA', []],
  ['Glycerin', []],
])('returns for %j %j', (entry, expectedActives) => {
  expect(findEntryActives(entry)).toEqual(expectedActives);
});

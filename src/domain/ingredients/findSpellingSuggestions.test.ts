import { findSpellingSuggestions } from './findSpellingSuggestions';

test.each([
  ['Retlnol', 'Retinol'],
  ['niacinimide', 'Niacinamide'],
  ['benzol peroxide', 'Benzoyl peroxide'],
  ['retionl 0.3%', 'Retinol 0.3%'],
  ['RET1NOL', 'RETINOL'],
  ['salycilic acid', 'Salicylic acid'],
  ['Glycolc Acid', 'Glycolic Acid'],
  ['benzoil peroxide', 'Benzoyl peroxide'],
  ['tretinion', 'Tretinoin'],
  ['Diferin', 'Differin'],
  ['glycolicacid', 'Glycolic acid'],
])('suggests a correction of %j', (entry, suggestedName) => {
  expect(findSpellingSuggestions({ ingredients: ['Aqua', entry] })).toEqual([
    { entry, suggestedName },
  ]);
});

test.each([
  'Retinal',
  'Sorbic Acid',
  'Maleic Acid',
  'Folic Acid',
  'Niacin',
  'Picolinamide',
  'Salicyloyl Phytosphingosine',
  'Hexylresorcinol',
  'Arbutus Unedo Extract',
  'Ethyl Ferulate',
])('leaves the real ingredient %j alone', (entry) => {
  expect(findSpellingSuggestions({ ingredients: [entry] })).toEqual([]);
});

test('ignores a misspelling that hides no active', () => {
  expect(findSpellingSuggestions({ ingredients: ['Glycerinn', 'Sodum Chloride'] })).toEqual([]);
});

test('suggests once for a repeated entry', () => {
  expect(findSpellingSuggestions({ ingredients: ['Retlnol', 'Retlnol'] })).toHaveLength(1);
});

test('skips an entry whose spelling the user confirmed', () => {
  expect(
    findSpellingSuggestions({ ingredients: ['Retlnol'], confirmedSpellings: ['Retlnol'] }),
  ).toEqual([]);
});

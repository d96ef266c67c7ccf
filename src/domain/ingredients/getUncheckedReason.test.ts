import { getUncheckedReason } from './getUncheckedReason';

test.each([
  [[], 'noIngredients'],
  [['정제수', '글리세린', 'PEG-100스테아레이트'], 'unreadableText'],
  [['Вода', 'Ретинол'], 'unreadableText'],
  [['Aqua', 'Glycerin', 'Mica', 'Talc', '레티놀'], 'unreadableText'],
  [['Aqua', 'R\u0435tinol'], 'unreadableText'],
  [['see box'], 'unreadableText'],
  [['vesi', 'glyseroli', 'salisyylihappo'], 'unreadableText'],
  [['Aqua', 'β-Glucan'], null],
  [['Aqua', 'Retlnol'], 'unansweredSuggestion'],
  [['Aqua', 'Retinol'], null],
  [['Glycérine', 'Rétinol'], null],
  [['정제수 (Water)', '레티놀 (Retinol)'], null],
])('returns for %j the reason %j', (ingredients, expectedReason) => {
  expect(getUncheckedReason({ ingredients })).toBe(expectedReason);
});

test('a declined suggestion counts as answered', () => {
  expect(
    getUncheckedReason({ ingredients: ['Retlnol'], confirmedSpellings: ['Retlnol'] }),
  ).toBeNull();
});

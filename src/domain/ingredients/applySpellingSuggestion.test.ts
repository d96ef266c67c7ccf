import { applySpellingSuggestion } from './applySpellingSuggestion';

test('changes only the misspelled entry', () => {
  const suggestion = { entry: 'Retlnol (0.3%)', suggestedName: 'Retinol (0.3%)' };
  expect(applySpellingSuggestion('Ingredients: Aqua;  Retlnol (0.3%).\nMica', suggestion)).toBe(
    'Ingredients: Aqua;  Retinol (0.3%).\nMica',
  );
});

test('finds an entry that wraps across lines', () => {
  const suggestion = { entry: 'Salycilic Acid', suggestedName: 'Salicylic Acid' };
  expect(applySpellingSuggestion('Aqua, Saly-\r\ncilic\u00a0Acid', suggestion)).toBe(
    'Aqua, Salicylic Acid',
  );
});

test('leaves a longer word that contains the entry', () => {
  const suggestion = { entry: 'Retino', suggestedName: 'Retinol' };
  expect(applySpellingSuggestion('Retinoate, Retino', suggestion)).toBe('Retinoate, Retinol');
});

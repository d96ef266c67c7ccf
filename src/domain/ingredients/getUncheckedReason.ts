import { findSpellingSuggestions, type SpellingInput } from './findSpellingSuggestions';

export type UncheckedReason = 'noIngredients' | 'unsupportedScript' | 'unansweredSuggestion';

/** Greek, Cyrillic, Hebrew, Arabic, Indic, Thai, kana, Chinese and Hangul, among others. */
const NON_LATIN_LETTER = /[\u0370-\u1dff\u3040-\ud7ff]/;
/** Longer than "PEG" and "EDTA", which lists in other scripts keep in Latin letters. */
const LATIN_WORD = /[a-z]{5}/i;
const MIN_UNREADABLE_SHARE = 1 / 4;

function hasUnsupportedScript(ingredients: string[]): boolean {
  const unreadableEntries = ingredients.filter(
    (entry) => NON_LATIN_LETTER.test(entry) && !LATIN_WORD.test(entry),
  );
  return unreadableEntries.length >= MIN_UNREADABLE_SHARE * ingredients.length;
}

/** Returns why the absence of a warning says nothing about `product`, or null when it does. */
export function getUncheckedReason(product: SpellingInput): UncheckedReason | null {
  if (product.ingredients.length === 0) return 'noIngredients';
  if (hasUnsupportedScript(product.ingredients)) return 'unsupportedScript';
  return findSpellingSuggestions(product).length > 0 ? 'unansweredSuggestion' : null;
}

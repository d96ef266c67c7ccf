import { findSpellingSuggestions, type SpellingInput } from './findSpellingSuggestions';
import { findEntryAliases } from './matching/findEntryAliases';
import { splitWords } from './matching/splitWords';
import { isKnownWord } from './spelling/vocabulary';

/** `unreadableText` is another script, or Latin text in which few words are ingredient names. */
export type UncheckedReason = 'noIngredients' | 'unreadableText' | 'unansweredSuggestion';

/** Cyrillic, Hebrew, Arabic, Indic, Thai, kana, Chinese, Hangul, and Greek other than "β-". */
const NON_LATIN_TEXT = /[\u0400-\u1dff\u3040-\ud7ff]|[\u0370-\u03ff]{2}/;
/** Longer than "PEG" and "EDTA", which lists in other scripts keep in Latin letters. */
const LATIN_WORD = /[a-z]{5}/i;
const TRANSLATION_MARK = /[([/]/;
const MIN_RECOGNIZED_SHARE = 1 / 3;
const MIN_WORD_LENGTH = 2;

/** One such entry can be the product's active, so one is enough. */
function isUntranslated(entry: string): boolean {
  return NON_LATIN_TEXT.test(entry) && !(LATIN_WORD.test(entry) && TRANSLATION_MARK.test(entry));
}

function hasKnownWord(entry: string): boolean {
  return splitWords(entry).some(
    (word) => word.length >= MIN_WORD_LENGTH && /[a-z]/.test(word) && isKnownWord(word),
  );
}

/** Returns true for text such as a web address, a note or a list in an unsupported language. */
function isUnrecognized({ ingredients, confirmedSpellings }: SpellingInput): boolean {
  const recognizedEntries = ingredients.filter(
    (entry) =>
      hasKnownWord(entry) ||
      findEntryAliases(entry).length > 0 ||
      confirmedSpellings?.includes(entry),
  );
  return recognizedEntries.length < MIN_RECOGNIZED_SHARE * ingredients.length;
}

/** Returns why the absence of a warning says nothing about `product`, or null when it does. */
export function getUncheckedReason(product: SpellingInput): UncheckedReason | null {
  if (product.ingredients.length === 0) return 'noIngredients';
  if (product.ingredients.some(isUntranslated)) return 'unreadableText';
  if (findSpellingSuggestions(product).length > 0) return 'unansweredSuggestion';
  return isUnrecognized(product) ? 'unreadableText' : null;
}

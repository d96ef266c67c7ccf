import { capitalizeText } from '../text/capitalizeText';
import { findEntryActives } from './findEntryActives';
import { correctWord } from './spelling/correctWord';
import { createWordSearch } from './spelling/createWordSearch';
import { matchCase } from './spelling/matchCase';
import { separateWords } from './spelling/separateWords';
import { ACTIVE_WORDS, isKnownWord } from './spelling/vocabulary';

export interface SpellingSuggestion {
  entry: string;
  /** The whole entry, corrected: "Retinol 0.3%" for "retlnol 0.3%". */
  suggestedName: string;
}

export interface SpellingInput {
  ingredients: string[];
  /** Entries whose suggestion the user declined. */
  confirmedSpellings?: string[];
}

/** A word of four or more letters, and the next word. A digit inside a word is a typing error. */
const WORD = /[a-z\u00c0-\u00ff][a-z01\u00c0-\u00ff]{2,44}[a-z\u00c0-\u00ff](?= ?([a-z]{0,5}))/gi;

/** Far smaller than the vocabulary, so it rules out most unknown words cheaply. */
const findNearestActiveWords = createWordSearch(ACTIVE_WORDS);

function correctActiveWords(entry: string): string {
  return entry.replace(WORD, (original, nextWord: string) => {
    const word = original.toLowerCase();
    if (isKnownWord(word)) return original;
    const isNearActive = findNearestActiveWords(word).length > 0;
    const correctedWord = isNearActive ? correctWord(word, nextWord) : separateWords(word);
    return correctedWord === undefined ? original : matchCase(correctedWord, original);
  });
}

function suggestName(entry: string): string | undefined {
  const correctedEntry = correctActiveWords(entry);
  if (correctedEntry === entry) return undefined;
  const activesAsWritten = findEntryActives(entry);
  const addsActive = findEntryActives(correctedEntry).some(
    (key) => !activesAsWritten.includes(key),
  );
  return addsActive ? capitalizeText(correctedEntry) : undefined;
}

/** Returns a correction for each entry in which a misspelling hides an active. */
export function findSpellingSuggestions(product: SpellingInput): SpellingSuggestion[] {
  const suggestions: SpellingSuggestion[] = [];
  for (const entry of new Set(product.ingredients)) {
    const suggestedName = suggestName(entry);
    if (suggestedName !== undefined && !product.confirmedSpellings?.includes(entry)) {
      suggestions.push({ entry, suggestedName });
    }
  }
  return suggestions;
}

import { distance } from 'fastest-levenshtein';

import { correctWord } from '../ingredients/spelling/correctWord';
import { ACTIVE_WORDS, isKnownWord, VOCABULARY } from '../ingredients/spelling/vocabulary';

const MIN_PART_LENGTH = 3;
const MAX_WORD_LENGTH = 45;
/** What OCR makes of the slash in "Caprylic/Capric". */
const MISREAD_SLASH = /^[iljy1]/;
/** Latin, plural and chemical endings. Real words differ in them: "annuus" and "annuum". */
const WORD_ENDING = /(?:us|um|is|ae?|es?|s|ed|en|yl|ol|al|ic|ine?|[aio][dnt]es?)$/;
const MIN_LENGTH_FOR_ANY_EDIT = 9;
const MIN_LENGTH_FOR_TWO_EDITS = 12;

/** Maps the characters that OCR confuses to one of them, so that misreadings compare equal. */
function foldGlyphs(word: string): string {
  return word
    .replace(/rn/g, 'm')
    .replace(/[i1!|tjf]/g, 'l')
    .replace(/[0d]/g, 'o')
    .replace(/[eg]/g, 'c')
    .replace(/5/g, 's');
}

function indexByGlyphs(): Map<string, string> {
  // Reversed, so that the earlier of two words with the same glyphs wins.
  const words = [...VOCABULARY].reverse();
  const foldedWords = foldGlyphs(words.join(' ')).split(' ');
  return new Map(words.map((word, index) => [foldedWords[index] ?? word, word]));
}

let wordsByGlyphs: Map<string, string> | undefined;

function findWordByGlyphs(word: string): string | undefined {
  wordsByGlyphs ??= indexByGlyphs();
  // A final "l" is thin and often lost, as in "Ethy".
  return wordsByGlyphs.get(foldGlyphs(word.replace(/y$/, 'yl')));
}

function isInflection(word: string, knownWord: string): boolean {
  const stem = word.replace(WORD_ENDING, '');
  const knownEnding = knownWord.slice(stem.length);
  return stem !== word && knownWord.startsWith(stem) && knownEnding.replace(WORD_ENDING, '') === '';
}

/**
 * Returns the nearest known word unless `word` is more likely a real one that the vocabulary lacks.
 * An active's name gets more tolerance, because a missed active is a missed warning.
 */
function findNearWord(word: string, nextWord?: string): string | undefined {
  const nearWord = correctWord(word.replace(/!/g, 'l'), nextWord);
  if (nearWord === undefined || isInflection(word, nearWord)) return undefined;
  if (ACTIVE_WORDS.has(nearWord)) return nearWord;
  // Short real words are often one letter apart ("clover", "clove"), so only a lost letter counts.
  if (word.length < MIN_LENGTH_FOR_ANY_EDIT && word.length >= nearWord.length) return undefined;
  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  return distance(foldGlyphs(word), foldGlyphs(nearWord)) <= maxDistance ? nearWord : undefined;
}

/** Returns `word` as two known words when OCR lost the space or slash between them. */
function separateWords(word: string): string | undefined {
  for (let index = word.length - MIN_PART_LENGTH; index > MIN_PART_LENGTH; index -= 1) {
    const firstWord = word.slice(0, index);
    if (!VOCABULARY.has(firstWord)) continue;
    const rest = word.slice(index);
    if (VOCABULARY.has(rest)) return `${firstWord} ${rest}`;
    if (MISREAD_SLASH.test(rest) && VOCABULARY.has(rest.slice(1))) {
      return `${firstWord}/${rest.slice(1)}`;
    }
  }
  return undefined;
}

/** Returns the known spelling of the lower-case OCR `word`, or undefined when it is near none. */
export function readWord(word: string, nextWord?: string): string | undefined {
  if (isKnownWord(word)) return word;
  if (word.length < MIN_PART_LENGTH || word.length > MAX_WORD_LENGTH) return undefined;
  return findWordByGlyphs(word) ?? findNearWord(word, nextWord) ?? separateWords(word);
}

import { distance } from 'fastest-levenshtein';

import { ALIASES } from '../ingredients/matching/aliases';
import { correctWord } from '../ingredients/spelling/correctWord';
import { separateWords } from '../ingredients/spelling/separateWords';
import { isKnownWord, MAX_WORD_LENGTH, VOCABULARY } from '../ingredients/spelling/vocabulary';

const MIN_WORD_LENGTH = 3;
const MAX_MISREAD_SHARE = 0.5;
/** Latin, plural and chemical endings. Real words differ in them: "annuus" and "annuum". */
const WORD_ENDING = /(?:us|um|is|ae?|es?|s|ed|en|yl|ol|al|ic|ine?|[aio][dnt]es?)$/;
const MIN_LENGTH_FOR_LOST_LETTER = 5;
const MIN_DISTINCTIVE_LENGTH = 7;
/** The words that identify an active. Short and later words, such as "acetate", are generic. */
const DISTINCTIVE_WORDS = new Set(
  ALIASES.map(({ words }) => words[0] ?? '').filter(
    (word) => word.length >= MIN_DISTINCTIVE_LENGTH,
  ),
);

/** Maps the characters that OCR confuses to one of them, so that misreadings compare equal. */
function foldGlyphs(word: string): string {
  return word
    .replace(/rn/g, 'm')
    .replace(/[i1!|tf]/g, 'l')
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
  const knownWord = wordsByGlyphs.get(foldGlyphs(word.replace(/y$/, 'yl')));
  if (knownWord === undefined) return undefined;
  return distance(word, knownWord) <= MAX_MISREAD_SHARE * knownWord.length ? knownWord : undefined;
}

function isInflection(word: string, knownWord: string): boolean {
  const stem = word.replace(WORD_ENDING, '');
  const knownEnding = knownWord.slice(stem.length);
  return stem !== word && knownWord.startsWith(stem) && knownEnding.replace(WORD_ENDING, '') === '';
}

/** Returns true when `word` is `knownWord` without one letter other than its last. */
function hasLostLetter(word: string, knownWord: string): boolean {
  const [glyphs, knownGlyphs] = [foldGlyphs(word), foldGlyphs(knownWord)];
  return (
    word.length >= MIN_LENGTH_FOR_LOST_LETTER &&
    glyphs.length < knownGlyphs.length &&
    distance(glyphs, knownGlyphs) === 1 &&
    !knownGlyphs.startsWith(glyphs)
  );
}

/** Allows one edit besides look-alike characters, and any near match for an acid's name. */
function isMisreadActive(word: string, knownWord: string): boolean {
  if (!DISTINCTIVE_WORDS.has(knownWord)) return false;
  return knownWord.endsWith('ic') || distance(foldGlyphs(word), foldGlyphs(knownWord)) <= 1;
}

/**
 * Real words are often one edit apart ("hexadecane", "hexadecene"), so only a lost letter is
 * restored. An active's name gets more tolerance, because a missed active is a missed warning.
 */
function findNearWord(word: string, nextWord?: string): string | undefined {
  const nearWord = correctWord(word.replace(/!/g, 'l'), nextWord);
  if (nearWord === undefined || isInflection(word, nearWord)) return undefined;
  return isMisreadActive(word, nearWord) || hasLostLetter(word, nearWord) ? nearWord : undefined;
}

/** Returns the known spelling of the lower-case OCR `word`, or undefined when it is near none. */
export function readWord(word: string, nextWord?: string): string | undefined {
  if (isKnownWord(word)) return word;
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) return undefined;
  return findWordByGlyphs(word) ?? findNearWord(word, nextWord) ?? separateWords(word);
}

import { findEntryAliases } from '../ingredients/matching/findEntryAliases';
import { splitWords } from '../ingredients/matching/splitWords';
import { matchCase } from '../ingredients/spelling/matchCase';
import { isKnownWord } from '../ingredients/spelling/vocabulary';
import { readWord } from './readWord';

/** A word with the digits and marks that OCR reads for letters, and the start of the next word. */
const OCR_WORD =
  /[01!]?[a-z\u00c0-\u00ff](?:[a-z!\u00c0-\u00ff]|[015](?=[a-z]))*(?= ?([a-z]{0,5}))/gi;
const ACCENTED_LETTER = /[\u00c0-\u00ff]/;

/** Words too short for an edit distance, which their position identifies. */
const MISREAD_ACID = /(?<=ic )(?!acid)(?:a[a-z]id|ac[a-z]d|aci[a-z]?|acd)\b/gi;
const MISREAD_OIL = /(?<= )(?:[o0][il1]|il|ll)$/i;

const CODE_CORRECTIONS: [RegExp, string][] = [
  [/\bC[l1!] ?(?=\d{5}\b)/g, 'CI '],
  [/\b3-0-/g, '3-O-'],
  [/\b1[.,]? ?2[-, ]?(?=hexanediol)/gi, '1,2-'],
];

/** A digit or mark inside a word, or a capital after a small letter. No printed word has one. */
const CERTAIN_MISREADING = /[015!]|[a-z][A-Z]/;
const MIN_UNKNOWN_WORD_LENGTH = 4;

function correctOcrWord(original: string, nextWord: string): string {
  // The vocabulary has no accents, and an accented word is a translation.
  if (ACCENTED_LETTER.test(original)) return original;
  const word = original.toLowerCase();
  const knownWord = readWord(word, nextWord);
  if (knownWord === undefined || knownWord === word) return original;
  return knownWord.replace(/[a-z]+/g, (part) => matchCase(part, original));
}

function hasUnknownWord(text: string): boolean {
  return splitWords(text).some(
    (word) => word.length >= MIN_UNKNOWN_WORD_LENGTH && /[a-z]/.test(word) && !isKnownWord(word),
  );
}

/**
 * Corrects the words of `rawText` when that gives a name of known words, or reveals an active.
 * Otherwise the vocabulary lacks this ingredient, and a near word such as "majus" in "Chelidonium
 * Majus" is probably real, so only certain misreadings are corrected.
 */
function correctWords(rawText: string): string {
  const correctedText = rawText
    .replace(OCR_WORD, correctOcrWord)
    .replace(MISREAD_ACID, (original) => matchCase('acid', original));
  if (correctedText === rawText || !hasUnknownWord(correctedText)) return correctedText;
  if (findEntryAliases(correctedText).length > findEntryAliases(rawText).length) {
    return correctedText;
  }
  return rawText.replace(OCR_WORD, (original, nextWord: string) =>
    CERTAIN_MISREADING.test(original) ? correctOcrWord(original, nextWord) : original,
  );
}

/** Returns `rawText` with its misread words corrected. Known words are never changed. */
export function correctName(rawText: string): string {
  const correctedText = correctWords(rawText).replace(MISREAD_OIL, () => matchCase('oil', rawText));
  return CODE_CORRECTIONS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    correctedText,
  );
}

import { matchCase } from '../ingredients/spelling/matchCase';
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

function correctOcrWord(original: string, nextWord: string): string {
  // The vocabulary has no accents, and an accented word is a translation.
  if (ACCENTED_LETTER.test(original)) return original;
  const word = original.toLowerCase();
  const knownWord = readWord(word, nextWord);
  if (knownWord === undefined || knownWord === word) return original;
  return knownWord.replace(/[a-z]+/g, (part) => matchCase(part, original));
}

/** Returns `rawText` with its misread words corrected. Known words are never changed. */
export function correctName(rawText: string): string {
  const correctedText = rawText
    .replace(OCR_WORD, correctOcrWord)
    .replace(MISREAD_ACID, (original) => matchCase('acid', original))
    .replace(MISREAD_OIL, () => matchCase('oil', rawText));
  return CODE_CORRECTIONS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    correctedText,
  );
}

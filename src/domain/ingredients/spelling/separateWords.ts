import { VOCABULARY } from './vocabulary';

const MIN_PART_LENGTH = 3;
/** What OCR makes of the slash in "Caprylic/Capric". */
const MISREAD_SLASH = /^[iljy1]/;

/** Returns `word` as two known words when the space or slash between them is missing. */
export function separateWords(word: string): string | undefined {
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

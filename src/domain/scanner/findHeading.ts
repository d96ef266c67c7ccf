import { distance } from 'fastest-levenshtein';

import { HEADING_WORDS, LIST_HEADING } from '../ingredients/parsing/labelPhrases';

const HEADING = new RegExp(`(?:${LIST_HEADING})[:;.]?`, 'i');
/** Up to three words before a colon or a semicolon, which OCR often reads for a colon. */
const TEXT_BEFORE_COLON = /^([^:;,]{3,32})[:;]/;
const LEADING_WORDS = /^(\S{5,9} )?(\S{8,13})(?: |$)/;
const LAST_WORD_OF_SENTENCE = /^(?:[^A-Z:]* )?ingredients[.,]/;
const MAX_ERROR_SHARE = 0.3;

function isSimilar(word: string, expectedWord: string): boolean {
  return distance(word.toLowerCase(), expectedWord) <= MAX_ERROR_SHARE * expectedWord.length;
}

function findMisreadHeadingLength(line: string): number | undefined {
  const [textWithColon, text] = TEXT_BEFORE_COLON.exec(line) ?? [];
  const hasHeadingWord = text
    ?.split(/[ /()]/)
    .some((word) => HEADING_WORDS.some((headingWord) => isSimilar(word, headingWord)));
  if (hasHeadingWord) return textWithColon?.length;

  // Drug labels print their headings without a colon.
  const [words, qualifier, word = ''] = LEADING_WORDS.exec(line) ?? [];
  const isHeading =
    isSimilar(word, 'ingredients') &&
    (qualifier === undefined
      ? words === line && /^[^a-z]/.test(word)
      : ['active', 'inactive'].some((expected) => isSimilar(qualifier.trim(), expected)));
  return isHeading ? words?.length : undefined;
}

/** Returns the start and end of the list heading in `line`, also when OCR misread it. */
export function findHeading(line: string): { startIndex: number; endIndex: number } | undefined {
  if (LAST_WORD_OF_SENTENCE.test(line)) return undefined;
  const misreadLength = findMisreadHeadingLength(line);
  if (misreadLength !== undefined) return { startIndex: 0, endIndex: misreadLength };
  const match = HEADING.exec(line);
  return match ? { startIndex: match.index, endIndex: match.index + match[0].length } : undefined;
}

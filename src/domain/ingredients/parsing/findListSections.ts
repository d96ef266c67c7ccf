import { BRACKET_GROUP, removeUnmatchedBrackets } from './brackets';
import { condensePreamble } from './condensePreamble';
import { findListWithoutHeading, WATER_AS_FIRST_ENTRY } from './findListWithoutHeading';
import { countProseWords, LIST_END, LIST_HEADING } from './labelPhrases';

/** `\b` knows only ASCII letters. */
const WORD_START = '(?:\\b(?=[a-z])|(?=[\\u0400-\\ud7ff]))';
/** Bracket groups match too and are skipped, so that "(avoid the eyes)" does not end the list. */
const BOUNDARY = new RegExp(
  `${WORD_START}(?:(${LIST_HEADING})|(${LIST_END}))|${BRACKET_GROUP}`,
  'gim',
);

/** These headings continue a list, so the text before them is its first part. */
const CONTINUATION_HEADING = /^(?:inactive|other|non|may)/i;
const MIN_DESCRIPTION_PROSE_WORD_COUNT = 2;

/** Reads the start of a text, where a description can precede the list with no heading between. */
function readOpening(text: string, nextHeading?: string): string {
  if (nextHeading !== undefined && !CONTINUATION_HEADING.test(nextHeading)) {
    return condensePreamble(text);
  }
  const listIndex = text.search(WATER_AS_FIRST_ENTRY);
  if (listIndex < 0) return text;
  const preamble = text.slice(0, listIndex);
  if (countProseWords(preamble) < MIN_DESCRIPTION_PROSE_WORD_COUNT) return text;
  const list = text.slice(listIndex + 1);
  return removeUnmatchedBrackets(`${condensePreamble(preamble)};${list}`);
}

/** Returns the parts of `text` that list ingredients, without their headings. */
export function findListSections(text: string): string[] {
  const sections: string[] = [];
  let startIndex = 0;
  let isAfterHeading = false;
  const readSection = (endIndex: number, nextHeading?: string): string => {
    const section = text.slice(startIndex, endIndex);
    if (startIndex === 0) return readOpening(section, nextHeading);
    return isAfterHeading ? section : findListWithoutHeading(section);
  };

  for (let boundary = BOUNDARY.exec(text); boundary; boundary = BOUNDARY.exec(text)) {
    const heading = boundary[1];
    if (heading === undefined && boundary[2] === undefined) continue;
    sections.push(readSection(boundary.index, heading));
    startIndex = boundary.index + boundary[0].length;
    isAfterHeading = heading !== undefined;
  }
  sections.push(readSection(text.length));
  return sections.filter(Boolean);
}

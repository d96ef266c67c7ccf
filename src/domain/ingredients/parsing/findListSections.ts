import { findEntryAliases, isWholeEntry } from '../matching/findEntryAliases';
import { BRACKET_GROUP } from './brackets';
import { countProseWords, LIST_END, LIST_HEADING, PROSE_WORD } from './labelPhrases';

/** `\b` knows only ASCII letters. */
const WORD_START = '(?:\\b(?=[a-z])|(?=[\\u0400-\\ud7ff]))';
/** Bracket groups match too and are skipped, so that "(avoid the eyes)" does not end the list. */
const BOUNDARY = new RegExp(
  `${WORD_START}(?:(${LIST_HEADING})|(${LIST_END}))|${BRACKET_GROUP}`,
  'gim',
);

/** These headings continue a list, so the text before them is its first part. */
const CONTINUATION_HEADING = /^(?:inactive|other|non|may)/i;
const WATER_AS_FIRST_ENTRY = /(?:\n|\. )(?=(?:Aqua|AQUA|Water|WATER) ?[,;/(•·])/;
const SEPARATORS_PER_PROSE_WORD = 3;
const MIN_COMMA_COUNT_WITHOUT_HEADING = 6;

/** Tells a list that precedes a heading from a product name or a description. */
function isListText(text: string): boolean {
  const separatorCount = text.split(/[,;•·%]/).length - 1;
  if (separatorCount > SEPARATORS_PER_PROSE_WORD * countProseWords(text)) return true;
  return text
    .split('\n')
    .some((line) => findEntryAliases(line).some((alias) => isWholeEntry(alias, line)));
}

/** Returns the list that follows directions or a warning without a heading, or "". */
function findListWithoutHeading(skippedText: string): string {
  const waterIndex = skippedText.search(WATER_AS_FIRST_ENTRY);
  if (waterIndex >= 0) return skippedText.slice(waterIndex);
  const lines = skippedText.split('\n');
  const firstIndex = lines.findIndex(
    (line, index) =>
      lines[index - 1]?.endsWith(':') === false &&
      line.split(',').length > MIN_COMMA_COUNT_WITHOUT_HEADING &&
      !PROSE_WORD.test(line),
  );
  return firstIndex < 0 ? '' : lines.slice(firstIndex).join('\n');
}

function getListText(section: string, isInsideList: boolean): string {
  return isInsideList ? section : findListWithoutHeading(section);
}

/** Returns the parts of `text` that list ingredients, without their headings. */
export function findListSections(text: string): string[] {
  const sections: string[] = [];
  let startIndex = 0;
  let isInsideList = true;

  for (let boundary = BOUNDARY.exec(text); boundary; boundary = BOUNDARY.exec(text)) {
    const heading = boundary[1];
    if (heading === undefined && boundary[2] === undefined) continue;
    const section = text.slice(startIndex, boundary.index);
    const isPreamble =
      startIndex === 0 && heading !== undefined && !CONTINUATION_HEADING.test(heading);
    if (!isPreamble || isListText(section)) sections.push(getListText(section, isInsideList));
    startIndex = boundary.index + boundary[0].length;
    isInsideList = heading !== undefined;
  }
  sections.push(getListText(text.slice(startIndex), isInsideList));
  return sections.filter(Boolean);
}

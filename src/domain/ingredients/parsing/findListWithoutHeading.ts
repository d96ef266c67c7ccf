import { splitWords } from '../matching/splitWords';
import { isKnownWord } from '../spelling/vocabulary';
import { removeUnmatchedBrackets } from './brackets';
import { PROSE_WORD } from './labelPhrases';

export const WATER_AS_FIRST_ENTRY = /(?:\n|[.:] )(?=(?:Aqua|AQUA|Water|WATER) ?[,;/(•·])/;

const MIN_LONG_LINE_ENTRY_COUNT = 7;
const CLAUSE_END = /\.\s|\n/g;
const FIRST_ENTRY = /^[-\s]{0,3}([^,;•·.:(\n-]{3,60})(?:[,;•·(\n]|\.\d| -|$)/;
const MAX_FIRST_ENTRY_LENGTH = 70;

function findLongLineIndex(text: string): number {
  const lines = text.split('\n');
  const lineIndex = lines.findIndex(
    (line, index) =>
      lines[index - 1]?.endsWith(':') === false &&
      line.split(',').length >= MIN_LONG_LINE_ENTRY_COUNT &&
      !PROSE_WORD.test(line),
  );
  return lineIndex < 0 ? -1 : lines.slice(0, lineIndex).join('\n').length;
}

function startsWithIngredient(text: string): boolean {
  const words = splitWords(FIRST_ENTRY.exec(text)?.[1] ?? '').filter((word) => !/\d/.test(word));
  return words.length > 0 && words.every(isKnownWord);
}

/** Returns true when `line` continues on the next one: a sentence, or the start of a series. */
function isOpenLine(line: string): boolean {
  return PROSE_WORD.test(line) || !/[a-z]$/i.test(line);
}

/** Returns the index of the first ingredient name that follows a finished sentence, or -1. */
function findIndexAfterSentence(text: string): number {
  let clauseStartIndex = 0;
  let isSentenceOpen = false;
  for (const { 0: clauseEnd, index } of text.matchAll(CLAUSE_END)) {
    const clause = text.slice(clauseStartIndex, index);
    isSentenceOpen = clauseEnd === '\n' && (isSentenceOpen || isOpenLine(clause));
    clauseStartIndex = index + clauseEnd.length;
    const nextText = text.slice(clauseStartIndex, clauseStartIndex + MAX_FIRST_ENTRY_LENGTH);
    if (!isSentenceOpen && startsWithIngredient(nextText)) return clauseStartIndex;
  }
  return -1;
}

/** Returns the list that follows directions, a warning or a claim in `text`, or "". */
export function findListWithoutHeading(text: string): string {
  const startIndexes = [
    text.search(WATER_AS_FIRST_ENTRY),
    findLongLineIndex(text),
    findIndexAfterSentence(text),
  ].filter((index) => index >= 0);
  return startIndexes.length === 0
    ? ''
    : removeUnmatchedBrackets(text.slice(Math.min(...startIndexes)));
}

import { NAME_PREFIX_WORD, NAME_SUFFIX_WORD } from '../ingredients/parsing/labelPhrases';
import { isKnownWord, VOCABULARY } from '../ingredients/spelling/vocabulary';
import { readWord } from './readWord';

const REPAIRS: [RegExp, string][] = [
  // Bullets between names.
  [/ ?[«»¢°=~](?= |$)| [+*](?=$)/gm, ','],
  // The dotted line between a drug and its purpose.
  [/%[^\n,%]{0,20}\.{3}/g, '%...'],
  [/\{/g, '('],
  [/\}/g, ')'],
  [/\b1\.2(?=-)/g, '1,2'],
  [/([a-z])\|/gi, '$1!'],
  [/[‘’“”"]/g, ''],
];

/** At the end of a line, these words too are followed by the rest of their name. */
const LEADING_WORD =
  '\\b(?:(?:di|tri|tetra)?(?:sod|potass)ium|magnesium|[a-z]{2,9}ylene|[a-z]{3,12}ic)';
const TRAILING_WORD =
  '(?:oil|leaf|seed|fruit|flower|root|butter|gum|juice|powder|(?:di|hydr)?oxide)';
/** OCR reads specks beside a word as commas and periods. */
const STRAY_PUNCTUATION = new RegExp(
  [
    `(?<=${NAME_PREFIX_WORD})[.,](?=\\s)`,
    `(?<=${LEADING_WORD})[.,](?=\\n)`,
    `[.,](?=\\s(?:${NAME_SUFFIX_WORD}|${TRAILING_WORD})\\b)`,
    '[.,](?=\\s\\([a-z -]{3,24}\\) [a-z])',
  ].join('|'),
  'gi',
);
/** The letters around a line break whose hyphen OCR may have lost or misread. */
const LINE_BREAK = /(?<![a-z!])([a-z!]{1,45})[=:.~]?\n([a-z!]{1,45})/gi;

function joinFragments(text: string, start: string, end: string): string {
  const word = `${start}${end}`.toLowerCase();
  const knownPartCount = [start, end].filter((part) => isKnownWord(part.toLowerCase())).length;
  const isOneWord =
    knownPartCount === 0
      ? readWord(word) !== undefined
      : knownPartCount === 1 && VOCABULARY.has(word);
  return isOneWord ? start + end : text;
}

/** Removes the specks that OCR reads at the start of a line. */
export function trimLine(line: string): string {
  return line
    .replace(/^[\s‘’“”"'`\\/|_~.,]+/, (specks) => (specks.includes(',') ? ', ' : ''))
    .trim();
}

/** Joins the lines of one list into text whose separators and hyphenation are as printed. */
export function repairLines(lines: string[]): string {
  const text = lines.join('\n').replace(LINE_BREAK, joinFragments);
  return REPAIRS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).replace(STRAY_PUNCTUATION, '');
}

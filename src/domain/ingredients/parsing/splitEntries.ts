import { isKnownWord } from '../spelling/vocabulary';
import { BRACKET_GROUP } from './brackets';
import { ABBREVIATION, HEADING_WORD, NAME_PREFIX_WORD, NAME_SUFFIX_WORD } from './labelPhrases';
import { removeRemarks } from './removeRemarks';

const AMOUNT = '\\d ?(?:%|ppm)';

const SEPARATORS = [
  // A comma between digits belongs to "1,2-Hexanediol" or "20,000 ppm".
  ',(?!(?<=\\d,)\\d) ?',
  '[;|•·●▪◦∙・、。…]',
  ':(?! ?\\d)',
  `\\.(?<!${ABBREVIATION}\\.)(?:(?![^ ,;\\n])|(?<=[a-z]{3}\\.)(?=[a-z]{3}))`,
  ' (?:[-–—+*&]|and)(?= )',
  ' (?<=denat\\. )(?=[a-z])',
  // Drug labels print "Avobenzone 3% Octisalate 5%" with no punctuation.
  ` (?<=[a-z\\d)] \\(?[\\d.]{0,6}${AMOUNT}\\)? )(?=[a-z\\d][^%;,]{0,80}?${AMOUNT})`,
];
const TOKEN = new RegExp(`${BRACKET_GROUP}|(${SEPARATORS.join('|')})`, 'gi');

const MAX_TRANSLATION_COUNT = 3;
const BLEND_CONJUNCTION = /\(and\)/gi;

/** A space follows the hyphen when the text was copied from wrapped lines. */
const HYPHENATED_WORD = /-([\n ])(?<=([a-z]{1,45})-[\n ])(?=([a-z]{1,45}))/gi;
const MAX_SYLLABLE_LENGTH = 3;
const BREAK_AFTER_HYPHEN = /([a-z\d][-/])\n(?!\n)/gi;
const BREAK_INSIDE_NAME = new RegExp(
  `\\n(?:(?<=${NAME_PREFIX_WORD}\\n)(?!\\n)|(?<!\\n\\n)(?=${NAME_SUFFIX_WORD}\\b(?! [a-z])))`,
  'gi',
);
/** A blank line, a bullet or a preceding percentage. */
const BREAK_BETWEEN_ENTRIES = /\n(?:\n+|(?=[-–*])|(?<=%\)?\n))/g;

/** A heading word remains when it follows another word, as in "Ingredients Ingredients". */
const LEADING_WORD = `and |${HEADING_WORD}(?![a-z])`;
const TRIMMED_ENTRY = new RegExp(`^(?!${LEADING_WORD})[a-z].*[a-z\\d)]$`, 'i');
const LEADING_NOISE = new RegExp(`^(?:[ .:*+&/–—-]|${LEADING_WORD})+`, 'i');
const TRAILING_NOISE = ' .:+&/–—-';
const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;

function splitAtSeparators(text: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (let token = TOKEN.exec(text); token; token = TOKEN.exec(text)) {
    if (token[1] === undefined) continue;
    parts.push(text.slice(startIndex, token.index));
    startIndex = token.index + token[0].length;
  }
  parts.push(text.slice(startIndex));
  return parts;
}

/** Removes the hyphen that splits a word, as in "Reti-nol", and keeps that of "L-Ascorbic". */
function resolveHyphen(hyphen: string, gap: string, start: string, end: string): string {
  if (isKnownWord(`${start}${end}`.toLowerCase())) return '';
  if (gap === ' ') return hyphen;
  return end.length > MAX_SYLLABLE_LENGTH && isKnownWord(end.toLowerCase()) ? '-' : '';
}

/** A line break separates entries in a list with one name per line, and is a space elsewhere. */
function resolveLineBreaks(text: string): string {
  if (!text.includes('\n')) return text;
  const joinedText = text.replace(BREAK_AFTER_HYPHEN, '$1').replace(BREAK_INSIDE_NAME, ' ');
  const lines = joinedText.replace(BREAK_BETWEEN_ENTRIES, '; ').split('\n');
  if (lines.length === 1) return lines.join();
  const separatorCount = splitAtSeparators(joinedText.replace(/\n/g, ' ')).length - 1;
  const hasOneNamePerLine = separatorCount * 2 < lines.length;
  return lines.join(hasOneNamePerLine ? '; ' : ' ');
}

/** A slash joins translations, as in "Aqua / Water", unless the list has no other separator. */
function resolveSlashes(text: string): string {
  if (/[,;•·]/.test(text)) return text;
  const parts = text.split(' / ');
  return parts.length > MAX_TRANSLATION_COUNT ? parts.join('; ') : text;
}

/** Returns `part` without the punctuation around it, or "" when it holds no name. */
function trimEntry(part: string): string {
  if (TRIMMED_ENTRY.test(part)) return part;
  const entry = part.replace(LEADING_NOISE, '');
  if (!LETTER.test(entry)) return '';
  let endIndex = entry.length;
  while (endIndex > 0 && TRAILING_NOISE.includes(entry.charAt(endIndex - 1))) endIndex -= 1;
  const keepsPeriod = entry[endIndex] === '.' && /denat$/i.test(entry.slice(0, endIndex));
  return entry.slice(0, keepsPeriod ? endIndex + 1 : endIndex);
}

/** Splits one section of a label, which holds only ingredients, into its entries. */
export function splitEntries(section: string): string[] {
  const text = removeRemarks(section.trim())
    .replace(HYPHENATED_WORD, resolveHyphen)
    .replace(BLEND_CONJUNCTION, ';');
  return splitAtSeparators(resolveLineBreaks(resolveSlashes(text)))
    .map(trimEntry)
    .filter(Boolean);
}

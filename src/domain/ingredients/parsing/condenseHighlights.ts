import type { ActiveKey } from '../activeKey';
import { getAliasKeys } from '../matching/aliases';
import { findEntryAliases } from '../matching/findEntryAliases';
import { hasPercentage } from '../matching/hasPercentage';
import { LIST_HEADING, PROSE_WORD } from './labelPhrases';

/** A shop's highlight line: "-Retinol: Smooths the look of lines." */
const HIGHLIGHT_LINE = /^[-•] ?([^:\n]{2,160}):([^\n]+)$/gm;
/** A highlight that ends in a space where its line break was lost in copying. */
const INLINE_HIGHLIGHT = /(?<=^|\. )(-[^:\n]{2,160}:[^.\n]{1,400}\.) /g;
const HEADING = new RegExp(LIST_HEADING, 'i');
const MIN_COMMA_COUNT = 3;
const ACID_KEYS: ActiveKey[] = ['aha', 'bha'];

function isHighlight(subject: string, description: string): boolean {
  return (
    !HEADING.test(`${subject}:`) && (description.endsWith('.') || PROSE_WORD.test(description))
  );
}

function replaceHighlights(text: string, getReplacement: (subject: string) => string): string {
  return text.replace(HIGHLIGHT_LINE, (line, subject: string, description: string) =>
    isHighlight(subject, description) ? getReplacement(subject) : line,
  );
}

/**
 * Removes the highlight lines that shops print above a full list. They name ingredients that the
 * product may not have, and shift the position of every entry. A line's subject stays when it adds
 * a fact: a percentage, an active that the list lacks, or that an acid is not a trace.
 */
export function condenseHighlights(pastedText: string): string {
  if (!pastedText.includes(':')) return pastedText;
  const text = pastedText.startsWith('-')
    ? pastedText.replace(INLINE_HIGHLIGHT, '$1\n')
    : pastedText;
  const listText = replaceHighlights(text, () => '');
  if (listText === text) return text;
  const listParts = listText.split(',');
  if (listParts.length <= MIN_COMMA_COUNT) return text;

  let listedKeys: ActiveKey[] | undefined;
  return replaceHighlights(text, (subject) => {
    if (hasPercentage(subject)) return `${subject};`;
    const aliases = findEntryAliases(subject).filter((alias) => alias.kind !== 'everyday');
    const addsActive = getAliasKeys(aliases).some((key) => {
      if (ACID_KEYS.includes(key)) return true;
      listedKeys ??= getAliasKeys(listParts.flatMap(findEntryAliases));
      return !listedKeys.includes(key);
    });
    return addsActive ? `${subject};` : '';
  });
}

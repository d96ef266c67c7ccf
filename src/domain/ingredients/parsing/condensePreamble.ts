import { extractActiveNames } from '../matching/extractActiveNames';
import { findEntryAliases, isWholeEntry } from '../matching/findEntryAliases';
import { hasPercentage } from '../matching/hasPercentage';
import { countProseWords, PROSE_WORD } from './labelPhrases';

const SEPARATORS_PER_PROSE_WORD = 3;

/** Tells a list from a product name or a description. */
function isListText(text: string): boolean {
  const separatorCount = text.split(/[,;•·%]/).length - 1;
  if (separatorCount > SEPARATORS_PER_PROSE_WORD * countProseWords(text)) return true;
  return text
    .split('\n')
    .some((line) => findEntryAliases(line).some((alias) => isWholeEntry(alias, line)));
}

function isMedicine(name: string): boolean {
  return findEntryAliases(name).some((alias) => alias.kind === 'medicine');
}

/**
 * Returns the text above a list as it is when it is a list too. Of a product name or a description
 * it returns only the actives that it declares: those with a percentage, and a drug in a title.
 */
export function condensePreamble(preamble: string): string {
  if (isListText(preamble)) return preamble;
  return preamble
    .split('\n')
    .flatMap((line) =>
      extractActiveNames(line).filter(
        (name) => hasPercentage(name) || (isMedicine(name) && !PROSE_WORD.test(line)),
      ),
    )
    .join('; ');
}

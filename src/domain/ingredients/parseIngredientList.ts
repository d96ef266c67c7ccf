import { removeUnmatchedBrackets } from './parsing/brackets';
import { cleanText, collapseSpaces, removeNumbering } from './parsing/cleanText';
import { condenseHighlights } from './parsing/condenseHighlights';
import { findListSections } from './parsing/findListSections';
import { resolveSeries } from './parsing/resolveSeries';
import { splitEntries } from './parsing/splitEntries';

/** Returns the entries of a pasted or typed ingredient list, in order and as written. */
export function parseIngredientList(text: string): string[] {
  const plainText = removeNumbering(collapseSpaces(cleanText(text)));
  const labelText = removeUnmatchedBrackets(condenseHighlights(plainText));
  const entries: string[] = [];
  // flatMap would add about a tenth to the parse time.
  for (const section of findListSections(labelText)) {
    for (const entry of splitEntries(section)) entries.push(entry);
  }
  return resolveSeries(entries);
}

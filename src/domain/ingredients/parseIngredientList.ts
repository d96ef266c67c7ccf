import { removeUnmatchedBrackets } from './parsing/brackets';
import { cleanText, collapseSpaces, removeNumbering } from './parsing/cleanText';
import { condenseHighlights } from './parsing/condenseHighlights';
import { findListSections } from './parsing/findListSections';
import { splitEntries } from './parsing/splitEntries';

/** Returns the entries of a pasted or typed ingredient list, in order and as written. */
export function parseIngredientList(text: string): string[] {
  const plainText = removeNumbering(collapseSpaces(cleanText(text)));
  const labelText = removeUnmatchedBrackets(condenseHighlights(plainText));
  return findListSections(labelText).flatMap(splitEntries);
}

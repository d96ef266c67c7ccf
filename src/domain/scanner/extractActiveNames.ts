import { findEntryAliases } from '../ingredients/matching/findEntryAliases';
import { capitalizeText } from '../ingredients/spelling/matchCase';

/** A number that belongs to the name, as in "Tripeptide-1", and a stated percentage. */
const NAME_DETAILS = '(?:-\\d{1,3})?(?: ?\\(?[\\d.]{1,6} ?%\\)?)?';

/** Returns the names of the actives in `text`, as written and with their percentages. */
export function extractActiveNames(text: string): string[] {
  return findEntryAliases(text).map(({ words }) => {
    const namePattern = new RegExp(`\\b${words.join('\\W*')}${NAME_DETAILS}`, 'i');
    // A name with accents does not match its normalized words.
    return namePattern.exec(text)?.[0] ?? words.map(capitalizeText).join(' ');
  });
}

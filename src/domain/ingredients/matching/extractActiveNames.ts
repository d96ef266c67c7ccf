import { capitalizeText } from '../../text/capitalizeText';
import { findEntryAliases } from './findEntryAliases';

const PERCENTAGE = '\\d{0,3}[.,]?\\d{1,3} ?%';
/** A number that belongs to the name, as in "Tripeptide-1". */
const NAME_NUMBER = '(?:-\\d{1,3})?';

/** Returns the names of the actives in `text`, as written and with their percentages. */
export function extractActiveNames(text: string): string[] {
  return findEntryAliases(text).map(({ words }) => {
    const name = `\\b${words.join('\\W*')}${NAME_NUMBER}`;
    const patterns = [`${name} ?\\(?${PERCENTAGE}\\)?`, `(?:${PERCENTAGE} ?)?${name}`];
    const [writtenName] = patterns.flatMap((pattern) => new RegExp(pattern, 'i').exec(text) ?? []);
    // A name with accents does not match its normalized words.
    return writtenName ?? words.map(capitalizeText).join(' ');
  });
}

import { ALIASES, type Alias } from './aliases';

function getLongestWord({ words }: Alias): string {
  return words.reduce((longest, word) => (word.length > longest.length ? word : longest));
}

/** Groups `words` by first letter, so that a regular expression tries only one group per word. */
function createAlternation(words: string[]): string {
  const endingsByLetter = new Map<string, string[]>();
  for (const word of new Set(words)) {
    const letter = word.charAt(0);
    endingsByLetter.set(letter, [...(endingsByLetter.get(letter) ?? []), word.slice(1)]);
  }
  return [...endingsByLetter]
    .map(([letter, endings]) => `${letter}(?:${endings.join('|')})`)
    .join('|');
}

/** Text that needs normalizing first always matches: non-ASCII text, and a word glued to a digit. */
const ALIAS_HINT = new RegExp(
  `\\b(?:${createAlternation(ALIASES.map(getLongestWord))})(?![a-z])|[^ -~]|[\\d_][a-z]`,
  'i',
);

/** Rules out most entries with one search, before the cost of splitting them into words. */
export function mayContainAlias(text: string): boolean {
  return ALIAS_HINT.test(text);
}

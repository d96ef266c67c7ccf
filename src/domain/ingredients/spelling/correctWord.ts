import { ALIASES } from '../matching/aliases';
import { createWordSearch } from './createWordSearch';
import { isKnownWord, VOCABULARY } from './vocabulary';

const findNearestWords = createWordSearch(VOCABULARY);

/** Returns true when `word` and the start of `nextWord` open the chemical name of an active. */
function startsChemicalName(word: string, nextWord: string): boolean {
  return ALIASES.some(
    ({ kind, words }) =>
      kind !== 'everyday' && words[0] === word && words[1]?.startsWith(nextWord.toLowerCase()),
  );
}

/**
 * Returns the vocabulary word that the lower-case `word` misspells, or undefined when it is known
 * or near none. `nextWord` settles ties such as "glycolc" between "glycol" and "glycolic".
 */
export function correctWord(word: string, nextWord = ''): string | undefined {
  if (isKnownWord(word)) return undefined;
  const nearestWords = findNearestWords(word);
  if (nearestWords.length < 2) return nearestWords[0];
  const precedesAcid = /^a[cr]i?[do]/i.test(nextWord);
  return (
    nearestWords.find((candidate) => nextWord !== '' && startsChemicalName(candidate, nextWord)) ??
    nearestWords.find((candidate) => candidate.endsWith('ic') === precedesAcid) ??
    nearestWords[0]
  );
}

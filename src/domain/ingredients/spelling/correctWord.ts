import { createWordSearch } from './createWordSearch';
import { isKnownWord, VOCABULARY } from './vocabulary';

const findNearestWords = createWordSearch(VOCABULARY);

/**
 * Returns the vocabulary word that the lower-case `word` misspells, or undefined when it is known
 * or near none. `nextWord` settles ties such as "glycolc" between "glycol" and "glycolic".
 */
export function correctWord(word: string, nextWord = ''): string | undefined {
  if (isKnownWord(word)) return undefined;
  const nearestWords = findNearestWords(word);
  const precedesAcid = /^a[cr]i?[do]/i.test(nextWord);
  return (
    nearestWords.find((candidate) => candidate.endsWith('ic') === precedesAcid) ?? nearestWords[0]
  );
}

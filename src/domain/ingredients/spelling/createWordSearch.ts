import { distance } from 'fastest-levenshtein';

interface IndexedWord {
  word: string;
  letterMask: number;
  maxDistance: number;
}

/** Returns a bit for each distinct letter of `word`. */
function getLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index += 1) mask |= 1 << (word.charCodeAt(index) % 32);
  return mask;
}

function hasMoreBitsThan(mask: number, bitCount: number): boolean {
  let remainingMask = mask;
  for (let index = 0; index < bitCount; index += 1) remainingMask &= remainingMask - 1;
  return remainingMask !== 0;
}

function getMaxDistance(wordLength: number): number {
  if (wordLength < 5) return 0;
  if (wordLength < 8) return 1;
  return wordLength < 13 ? 2 : 3;
}

function indexWord(word: string): IndexedWord {
  return { word, letterMask: getLetterMask(word), maxDistance: getMaxDistance(word.length) };
}

/** Counts two swapped letters as one edit, where the Levenshtein distance counts two. */
function getTypingDistance(word: string, candidate: string, hasSameLetters: boolean): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && hasSameLetters && word.length === candidate.length ? 1 : editCount;
}

/**
 * Returns a function that finds the entries of `words` nearest to a misspelled word, within a
 * distance that grows with the entry's length. The index is built as it is used.
 */
export function createWordSearch(words: Set<string>): (word: string) => string[] {
  let indexedWords: IndexedWord[] | undefined;
  const candidatesByLength = new Map<number, IndexedWord[]>();
  const getCandidates = (length: number): IndexedWord[] => {
    indexedWords ??= [...words].map(indexWord);
    const candidates =
      candidatesByLength.get(length) ??
      indexedWords.filter(({ word, maxDistance }) => Math.abs(word.length - length) <= maxDistance);
    candidatesByLength.set(length, candidates);
    return candidates;
  };

  return (word) => {
    const letterMask = getLetterMask(word);
    let nearestWords: string[] = [];
    let nearestDistance = Infinity;
    for (const candidate of getCandidates(word.length)) {
      const { maxDistance } = candidate;
      // One edit changes at most two bits, so most candidates are ruled out without a distance.
      const differingLetters = letterMask ^ candidate.letterMask;
      if (hasMoreBitsThan(differingLetters, 2 * maxDistance)) continue;
      const editCount = getTypingDistance(word, candidate.word, differingLetters === 0);
      if (editCount > maxDistance || editCount > nearestDistance) continue;
      nearestWords =
        editCount < nearestDistance ? [candidate.word] : [...nearestWords, candidate.word];
      nearestDistance = editCount;
    }
    return nearestWords;
  };
}

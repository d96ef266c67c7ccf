import { isKnownWord } from '../spelling/vocabulary';

const VITAMIN_LETTER = /^(?:[ace]|b\d{1,2})$/i;
const VITAMIN_NAME = /\bvit(?:amins?|\.)? [a-e]\d{0,2}$/i;
const MAX_LETTER_LENGTH = 3;

const NEGATED_SERIES_START = /^(?:no|without) /i;
const NEGATED_SERIES_END = /^(?:\S+ ){0,2}n?or ([a-z]+)\b\S*(?: \S+)?$/i;
const MAX_NEGATED_SERIES_LENGTH = 8;

function continuesVitamins(entry: string, previousEntry = ''): boolean {
  return (
    entry.length <= MAX_LETTER_LENGTH &&
    VITAMIN_LETTER.test(entry) &&
    VITAMIN_NAME.test(previousEntry)
  );
}

/** Returns how many of `previousEntries` belong to a negated series that `entry` ends, or 0. */
function countNegatedEntries(entry: string, previousEntries: string[]): number {
  if (!entry.includes('or ')) return 0;
  // An ingredient must follow "or", so that "morning or night" ends no series.
  const lastWord = NEGATED_SERIES_END.exec(entry)?.[1];
  if (lastWord === undefined || !isKnownWord(lastWord.toLowerCase())) return 0;
  const recentEntries = previousEntries.slice(-MAX_NEGATED_SERIES_LENGTH).reverse();
  return recentEntries.findIndex((recentEntry) => NEGATED_SERIES_START.test(recentEntry)) + 1;
}

/**
 * Resolves a word that applies to several `entries`. Each letter of "vitamins A, C, E" gets its
 * noun, and all of "no retinol, AHA or BHA" is removed.
 */
export function resolveSeries(entries: string[]): string[] {
  const resolvedEntries: string[] = [];
  for (const entry of entries) {
    const negatedCount = countNegatedEntries(entry, resolvedEntries);
    if (negatedCount > 0) {
      resolvedEntries.splice(-negatedCount);
    } else {
      const previousEntry = resolvedEntries[resolvedEntries.length - 1];
      resolvedEntries.push(continuesVitamins(entry, previousEntry) ? `Vitamin ${entry}` : entry);
    }
  }
  return resolvedEntries;
}

import type { JournalEntry } from './journalEntry';

const MS_PER_DAY = 86_400_000;

/** Which day's rating a product is compared with: the day of use, or the day after it. */
export type InsightView = 'sameDay' | 'nextDay';

/** The products of one day and the rating attributed to them. */
export type Observation = Pick<JournalEntry, 'productIds' | 'rating'>;

/** Returns the observations in date order. 'nextDay' omits a day whose next date has no entry. */
export function listObservations(
  entries: readonly JournalEntry[],
  view: InsightView,
): Observation[] {
  const sortedEntries = [...entries].sort((first, second) => (first.date < second.date ? -1 : 1));
  if (view === 'sameDay') return sortedEntries;
  return sortedEntries.flatMap(({ date, productIds }, index) => {
    const nextEntry = sortedEntries[index + 1];
    // Date.parse reads YYYY-MM-DD as UTC, where every day has the same length.
    return nextEntry && Date.parse(nextEntry.date) - Date.parse(date) === MS_PER_DAY
      ? { productIds, rating: nextEntry.rating }
      : [];
  });
}

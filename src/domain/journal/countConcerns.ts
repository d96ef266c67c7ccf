import { addLocalDays, type LocalDate } from '../calendar/localDate';
import { TREND_DAY_COUNT } from './computeTrend';
import { CONCERNS, type Concern, type JournalEntry } from './journalEntry';

export interface ConcernCount {
  concern: Concern;
  dayCount: number;
}

/** Returns the concerns logged in the 30 days that end on `today`, most frequent first. */
export function countConcerns(entries: readonly JournalEntry[], today: LocalDate): ConcernCount[] {
  const firstDate = addLocalDays(today, 1 - TREND_DAY_COUNT);
  const recentEntries = entries.filter(({ date }) => date >= firstDate && date <= today);
  return CONCERNS.map((concern) => ({
    concern,
    dayCount: recentEntries.filter((entry) => entry.concerns.includes(concern)).length,
  }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount);
}

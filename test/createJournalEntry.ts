import { addLocalDays, type LocalDate } from '@/domain/calendar/localDate';
import type { JournalEntry } from '@/domain/journal/journalEntry';

type EntryFields = Partial<JournalEntry>;

/** Returns an entry rated 3, without concerns or products, with `fields` applied. */
export function createJournalEntry(date: LocalDate, fields: EntryFields = {}): JournalEntry {
  return { id: `entry-${date}`, date, rating: 3, concerns: [], productIds: [], ...fields };
}

/** Returns one entry for each item of `days`, on consecutive dates from `firstDate`. */
export function createDailyEntries(firstDate: LocalDate, days: EntryFields[]): JournalEntry[] {
  return days.map((fields, index) => createJournalEntry(addLocalDays(firstDate, index), fields));
}

export function repeatDay(dayCount: number, fields: EntryFields): EntryFields[] {
  return Array.from({ length: dayCount }, () => fields);
}

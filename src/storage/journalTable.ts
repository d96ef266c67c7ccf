import * as v from 'valibot';

import type { LocalDate } from '@/domain/calendar/localDate';
import { getMonth } from '@/domain/journal/journalCalendar';
import { type JournalEntry, JournalEntrySchema } from '@/domain/journal/journalEntry';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import { readRecordList, type RecordList, writeRecordList } from './recordList';
import { type GenerationKeys, listKeySuffixes } from './storageKeys';

export interface Journal {
  /** Keyed by YYYY-MM, newest entry first. A month without entries is absent. */
  entriesByMonth: Record<string, JournalEntry[]>;
  unreadableRecordCount: number;
}

export function groupEntriesByMonth(entries: JournalEntry[]): Map<string, JournalEntry[]> {
  const entriesByMonth = new Map<string, JournalEntry[]>();
  for (const entry of entries) {
    const month = getMonth(entry.date);
    entriesByMonth.set(month, [...(entriesByMonth.get(month) ?? []), entry]);
  }
  return entriesByMonth;
}

/** An entry outside `month`, or a second entry for a date, counts as unreadable. */
async function readMonth(
  storage: KeyValueStorage,
  keys: GenerationKeys,
  month: string,
): Promise<RecordList<JournalEntry>> {
  const list = await readRecordList(storage, keys.journalPrefix + month, JournalEntrySchema);
  const entryByDate = new Map<LocalDate, JournalEntry>();
  for (const entry of list.records) {
    const isValid = getMonth(entry.date) === month && !entryByDate.has(entry.date);
    if (isValid) entryByDate.set(entry.date, entry);
    else list.unreadableItems.push(entry);
  }
  return { ...list, records: [...entryByDate.values()] };
}

/** `onProgress` receives the fraction of the months that were read. */
export async function readJournal(
  storage: KeyValueStorage,
  keys: GenerationKeys,
  onProgress?: (fraction: number) => void,
): Promise<Journal> {
  const months = listKeySuffixes(await storage.getAllKeys(), keys.journalPrefix)
    .sort()
    .reverse();
  const journal: Journal = { entriesByMonth: {}, unreadableRecordCount: 0 };
  // Reading one month at a time lets the UI update between months.
  for (const [monthIndex, month] of months.entries()) {
    const { records, unreadableItems } = await readMonth(storage, keys, month);
    if (records.length > 0) journal.entriesByMonth[month] = records;
    journal.unreadableRecordCount += unreadableItems.length;
    onProgress?.((monthIndex + 1) / months.length);
  }
  return journal;
}

/** Replaces the entries of `month` with the result of `getEntries`, and returns them sorted. */
export async function updateJournalMonth(
  storage: KeyValueStorage,
  keys: GenerationKeys,
  month: string,
  getEntries: (currentEntries: JournalEntry[]) => JournalEntry[],
): Promise<JournalEntry[]> {
  const list = await readMonth(storage, keys, month);
  const records = v
    .parse(v.array(JournalEntrySchema), getEntries(list.records))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
  await writeRecordList(storage, keys.journalPrefix + month, { ...list, records });
  return records;
}

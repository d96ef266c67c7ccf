import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '@/domain/calendar/localDate';
import { getMonth } from '@/domain/journal/journalCalendar';
import type { JournalEntry } from '@/domain/journal/journalEntry';
import type { Repository } from '@/storage/createRepository';
import type { Journal } from '@/storage/journalTable';

export interface JournalState extends Journal {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /** Never rejects. Does nothing while the journal is loading or ready. */
  loadJournal: () => Promise<void>;
  /** Upserts by date. */
  saveEntry: (entry: JournalEntry) => Promise<void>;
  deleteEntry: (date: LocalDate) => Promise<void>;
}

export type JournalStore = StoreApi<JournalState>;

export function createJournalStore({ repository }: { repository: Repository }): JournalStore {
  return createStore<JournalState>()((set, get) => {
    async function replaceEntry(date: LocalDate, replacements: JournalEntry[]): Promise<void> {
      const month = getMonth(date);
      const entries = await repository.updateJournalMonth(month, (currentEntries) => [
        ...currentEntries.filter((entry) => entry.date !== date),
        ...replacements,
      ]);
      const entriesByMonth = { ...get().entriesByMonth, [month]: entries };
      if (entries.length === 0) Reflect.deleteProperty(entriesByMonth, month);
      set({ entriesByMonth });
    }

    return {
      status: 'idle',
      entriesByMonth: {},
      unreadableRecordCount: 0,

      loadJournal: async () => {
        if (get().status === 'loading' || get().status === 'ready') return;
        set({ status: 'loading' });
        try {
          set({ ...(await repository.readJournal()), status: 'ready' });
        } catch {
          set({ status: 'failed' });
        }
      },

      saveEntry: (entry) => replaceEntry(entry.date, [entry]),
      deleteEntry: (date) => replaceEntry(date, []),
    };
  });
}

import { addLocalDays, toLocalDate } from '@/domain/calendar/localDate';
import type { JournalEntry } from '@/domain/journal/journalEntry';
import { buildProduct } from '@/domain/products/buildProduct';

import { createSampleJournal } from '../sampleJournal';
import { SAMPLE_PRODUCTS } from '../sampleProducts';
import { seedUserData } from '../seedUserData';
import type { DevControl, DevControlGroup } from './DevControl';

/** Returns a sample journal whose last entry is `daysAgo` days old. */
function createEntries(dayCount: number, daysAgo = 0): JournalEntry[] {
  return createSampleJournal({
    products: SAMPLE_PRODUCTS.map(buildProduct),
    lastDate: addLocalDays(toLocalDate(new Date()), -daysAgo),
    dayCount,
  });
}

function createJournalControl(label: string, getEntries: () => JournalEntry[]): DevControl {
  return {
    label,
    run: async ({ services, restartApp }) => {
      const journalEntries = getEntries();
      await seedUserData(services.storage, { products: SAMPLE_PRODUCTS, journalEntries });
      restartApp();
    },
  };
}

export const journalControls: DevControlGroup = {
  title: 'Journal',
  controls: [
    createJournalControl('Load 1 entry', () => createEntries(1)),
    createJournalControl('Load 3 entries', () => createEntries(3)),
    createJournalControl('Load 3,650 entries', () => createEntries(3650)),
    createJournalControl('Load entries with a long gap', () => [
      ...createEntries(20, 21),
      ...createEntries(5),
    ]),
    createJournalControl('Load entries from last season', () => createEntries(20, 90)),
    createJournalControl('Load entries with the same products', () =>
      createEntries(14).map((entry) => ({
        ...entry,
        productIds: SAMPLE_PRODUCTS.map((product) => product.id),
      })),
    ),
    {
      // The journal is read when it is first opened, so this needs no restart.
      label: 'Make opening the journal fail',
      run: ({ services }) => {
        services.storage.shouldFailReads = true;
      },
    },
  ],
};

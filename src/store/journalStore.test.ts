import { createDailyEntries, createJournalEntry, repeatDay } from '../../test/createJournalEntry';
import { FakeStorage } from '../../test/FakeStorage';
import { createSeededStorage, launchStores } from '../../test/launchStores';
import type { JournalStore } from './journalStore';

const ENTRY = createJournalEntry('2027-01-10');

async function launchJournal(storage: FakeStorage): Promise<JournalStore> {
  const { journal } = await launchStores(storage);
  await journal.getState().loadJournal();
  return journal;
}

/** Returns a journal of `dayCount` full-length entries from 2017-01-01. */
function createLongJournalStorage(dayCount: number): Promise<FakeStorage> {
  const productIds = Array.from({ length: 15 }, (_, index) => String(index).padStart(36, '0'));
  const days = repeatDay(dayCount, { note: '肌'.repeat(500), productIds });
  return createSeededStorage({ journalEntries: createDailyEntries('2017-01-01', days) });
}

function recordCalls(storage: FakeStorage): () => unknown[][] {
  const methods = ['getAllKeys', 'getItem', 'multiGet', 'setItem', 'multiRemove'] as const;
  const spies = methods.map((method) => jest.spyOn(storage, method));
  return () => spies.map((spy) => spy.mock.calls);
}

test('entries are grouped by month, newest first', async () => {
  const journal = await launchJournal(new FakeStorage());
  const entries = ['2027-01-02', '2026-12-31', '2027-01-09'].map((date) =>
    createJournalEntry(date),
  );

  await Promise.all(entries.map(journal.getState().saveEntry));

  expect(journal.getState().entriesByMonth).toEqual({
    '2027-01': [entries[2], entries[0]],
    '2026-12': [entries[1]],
  });
});

test('saving replaces the entry of the same date', async () => {
  const journal = await launchJournal(await createSeededStorage({ journalEntries: [ENTRY] }));
  const replacement = { ...ENTRY, id: 'replacement', rating: 5 as const };

  await journal.getState().saveEntry(replacement);

  expect(journal.getState().entriesByMonth).toEqual({ '2027-01': [replacement] });
});

test('saving before the journal is loaded keeps the other entries of the month', async () => {
  const storage = await createSeededStorage({ journalEntries: [ENTRY] });
  const { journal } = await launchStores(storage);

  await journal.getState().saveEntry(createJournalEntry('2027-01-11'));

  expect((await launchJournal(storage)).getState().entriesByMonth['2027-01']).toHaveLength(2);
});

test('deleting the last entry of a month removes the month', async () => {
  const journal = await launchJournal(await createSeededStorage({ journalEntries: [ENTRY] }));

  await journal.getState().deleteEntry(ENTRY.date);

  expect(journal.getState().entriesByMonth).toEqual({});
});

test('a failed write leaves the state unchanged', async () => {
  const storage = new FakeStorage();
  const journal = await launchJournal(storage);
  storage.shouldFailWrites = true;

  await expect(journal.getState().saveEntry(ENTRY)).rejects.toThrow();

  expect(journal.getState().entriesByMonth).toEqual({});
});

test('a failed read is not an empty journal', async () => {
  const storage = await createSeededStorage({ journalEntries: [ENTRY] });
  const { journal } = await launchStores(storage);
  storage.shouldFailReads = true;

  await journal.getState().loadJournal();

  expect(journal.getState().status).toBe('failed');
});

test('a failed read can be retried', async () => {
  const storage = await createSeededStorage({ journalEntries: [ENTRY] });
  const { journal } = await launchStores(storage);
  storage.shouldFailReads = true;
  await journal.getState().loadJournal();
  storage.shouldFailReads = false;

  await journal.getState().loadJournal();

  expect(journal.getState().entriesByMonth).toEqual({ '2027-01': [ENTRY] });
});

test('ten years of entries with full notes load whole', async () => {
  const journal = await launchJournal(await createLongJournalStorage(3653));

  expect(Object.values(journal.getState().entriesByMonth).flat()).toHaveLength(3653);
});

test('a launch makes the same storage calls without a journal and with ten years', async () => {
  async function recordLaunch(dayCount: number): Promise<unknown[][]> {
    const storage = await createLongJournalStorage(dayCount);
    const getCalls = recordCalls(storage);
    await launchStores(storage);
    return getCalls();
  }

  expect(await recordLaunch(3653)).toEqual(await recordLaunch(0));
});

test('a save makes the same storage calls with one year and with ten', async () => {
  async function recordSave(dayCount: number): Promise<unknown[][]> {
    const storage = await createLongJournalStorage(dayCount);
    const journal = await launchJournal(storage);
    const getCalls = recordCalls(storage);
    await journal.getState().saveEntry(createJournalEntry('2017-06-15'));
    return getCalls();
  }

  expect(await recordSave(3653)).toEqual(await recordSave(365));
});

import type { UserData } from '@/domain/backup/userData';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { seedUserData } from '../../dev/seedUserData';
import { createJournalEntry } from '../../test/createJournalEntry';
import { createProductRecord } from '../../test/createProduct';
import { FakeAndroidStorage } from '../../test/FakeAndroidStorage';
import { FakeIosStorage } from '../../test/FakeIosStorage';
import { launchStores, readStoredData } from '../../test/launchStores';
import type { Stores } from './createStores';

type FaultyStorage = FakeAndroidStorage | FakeIosStorage;
type Action = (stores: Stores) => Promise<unknown>;

const LONG_NOTE = 'Calm and even. '.repeat(33);

// January holds just over 1,024 characters, where iOS moves a value between its two stores.
const OLD_DATA: UserData = {
  products: [
    createProductRecord({ name: 'Serum', ingredientsText: 'Aqua, '.repeat(200) }),
    createProductRecord({ name: 'Toner' }),
  ],
  deletedProducts: [{ id: 'Oil', name: 'Oil', category: 'oil' }],
  journalEntries: [
    createJournalEntry('2027-01-02', { note: LONG_NOTE }),
    createJournalEntry('2027-01-01', { note: LONG_NOTE }),
    createJournalEntry('2026-12-31'),
  ],
  settings: { ...DEFAULT_SETTINGS, areNotificationsEnabled: false },
};

const BACKUP_DATA: UserData = {
  products: ['Cleanser', 'Toner', 'Cream'].map((name) =>
    createProductRecord({ name, usage: 'am' }),
  ),
  deletedProducts: [{ id: 'Mask', name: 'Mask', category: 'mask' }],
  journalEntries: ['2027-01-01', '2026-11-05', '2026-10-05'].map((date) =>
    createJournalEntry(date),
  ),
  settings: DEFAULT_SETTINGS,
};

const ACTIONS: Record<string, Action> = {
  'adding a product': ({ products }) =>
    products.getState().saveProduct(createProductRecord({ name: 'Cream' })),
  'editing a product': ({ products }) =>
    products.getState().saveProduct(createProductRecord({ name: 'Serum', brand: 'Aster' })),
  'deleting a product': ({ products }) => products.getState().deleteProduct('Serum'),
  'applying a schedule': ({ products }) =>
    products.getState().applySchedules([
      { id: 'Serum', usage: 'pm', weekdays: [1, 3] },
      { id: 'Toner', usage: 'pm', weekdays: [2, 4] },
    ]),
  'saving an entry in a new month': ({ journal }) =>
    journal.getState().saveEntry(createJournalEntry('2027-02-01')),
  'overwriting an entry': ({ journal }) =>
    journal.getState().saveEntry(createJournalEntry('2027-01-02', { rating: 5 })),
  'deleting an entry': ({ journal }) => journal.getState().deleteEntry('2027-01-01'),
  'changing a setting': ({ settings }) =>
    settings.getState().updateSettings(() => ({ areNotificationsEnabled: true })),
  'restoring a backup': ({ data }) => data.getState().restoreBackup(BACKUP_DATA),
  'deleting all data': ({ data }) => data.getState().deleteAllData(),
};

interface Attempt {
  storage: FaultyStorage;
  stores: Stores;
  isRejected: boolean;
}

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-02-01T09:00:00.000Z') }));

describe.each([
  ['Android', FakeAndroidStorage],
  ['iOS', FakeIosStorage],
])('%s storage', (_platform, StorageClass) => {
  describe.each(Object.entries(ACTIONS))('%s', (_name, runAction) => {
    let newData: UserData;
    let operationCount: number;

    async function attemptAction(shouldFail: (index: number) => boolean): Promise<Attempt> {
      const seededStorage = new StorageClass();
      await seedUserData(seededStorage, OLD_DATA);
      const storage = seededStorage.createRelaunchedStorage();
      const stores = await launchStores(storage);
      storage.shouldFailOperation = shouldFail;
      const [result] = await Promise.allSettled([runAction(stores)]);
      storage.shouldFailOperation = () => false;
      return { storage, stores, isRejected: result.status === 'rejected' };
    }

    /** One attempt for each operation, in which only that operation fails. */
    function attemptWithSingleFailures(): Promise<Attempt[]> {
      return Promise.all(
        Array.from({ length: operationCount }, (_, faultIndex) =>
          attemptAction((index) => index === faultIndex),
        ),
      );
    }

    /** One attempt for each operation, from which on nothing reaches the disk. */
    function attemptWithPersistentFailures(): Promise<Attempt[]> {
      return Promise.all(
        Array.from({ length: operationCount }, (_, faultIndex) =>
          attemptAction((index) => index >= faultIndex),
        ),
      );
    }

    beforeAll(async () => {
      const { storage } = await attemptAction(() => false);
      operationCount = storage.operationCount;
      newData = await readStoredData(storage.createRelaunchedStorage());
    });

    test('changes the data when nothing fails', () => {
      expect(newData).not.toEqual(OLD_DATA);
    });

    test('leaves the old or the new data when the app is killed at any write', async () => {
      for (const { storage } of await attemptWithPersistentFailures()) {
        expect([OLD_DATA, newData]).toContainEqual(
          await readStoredData(storage.createRelaunchedStorage()),
        );
      }
    });

    test('leaves the data that it reported when any one write fails', async () => {
      for (const { storage, isRejected } of await attemptWithSingleFailures()) {
        expect(await readStoredData(storage.createRelaunchedStorage())).toEqual(
          isRejected ? OLD_DATA : newData,
        );
      }
    });

    test('leaves no failed write readable in the running app when the disk fills up', async () => {
      for (const { storage, isRejected } of await attemptWithPersistentFailures()) {
        expect(await readStoredData(storage)).toEqual(isRejected ? OLD_DATA : newData);
      }
    });

    test('stores the new data on a retry', async () => {
      for (const { storage, stores } of await attemptWithPersistentFailures()) {
        await runAction(stores);
        expect(await readStoredData(storage.createRelaunchedStorage())).toEqual(newData);
      }
    });
  });
});

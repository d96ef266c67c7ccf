import * as fc from 'fast-check';

import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backup';
import { EMPTY_USER_DATA, type UserData } from '@/domain/backup/userData';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { createJournalEntry } from '../../test/createJournalEntry';
import { createProductRecord } from '../../test/createProduct';
import type { FakeStorage } from '../../test/FakeStorage';
import backupFixture from '../../test/fixtures/backup-v1.json';
import {
  createSeededStorage,
  type LaunchedStores,
  launchStores,
  readStoredData,
} from '../../test/launchStores';
import { stringifyBackup } from '../../test/stringifyBackup';
import { createUserDataArbitrary } from '../../test/userDataArbitrary';

const NOW = '2027-01-10T12:00:00.000Z';
const USER_DATA: UserData = {
  ...EMPTY_USER_DATA,
  products: [createProductRecord({ name: 'Serum' })],
  journalEntries: [createJournalEntry('2027-01-09'), createJournalEntry('2026-12-09')],
  settings: { ...DEFAULT_SETTINGS, areNotificationsEnabled: false },
};

let storage: FakeStorage;
let app: LaunchedStores;

async function restoreText({ data, backupFiles }: LaunchedStores, text: string): Promise<void> {
  backupFiles.textToPick = text;
  const result = await data.getState().pickBackup();
  if (result?.status !== 'valid') throw new Error(`Not a backup: ${JSON.stringify(result)}.`);
  await data.getState().restoreBackup(result.backup);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  storage = await createSeededStorage(USER_DATA);
  app = await launchStores(storage);
});

test.each([
  ['40 days', 40, 50],
  ['ten years', 3653, 1],
])('backup, delete all and restore give identical data for %s', async (_, dayCount, numRuns) => {
  await fc.assert(
    fc.asyncProperty(createUserDataArbitrary(dayCount), async (userData) => {
      const seededStorage = await createSeededStorage(userData);
      const stores = await launchStores(seededStorage);

      await stores.data.getState().saveBackup();
      await stores.data.getState().deleteAllData();
      await restoreText(stores, stores.backupFiles.sharedFiles[0].text);

      const settings = { ...userData.settings, lastBackupAt: NOW };
      expect(await readStoredData(seededStorage)).toEqual({ ...userData, settings });
    }),
    { numRuns, endOnFailure: true },
  );
});

describe('loadData', () => {
  test('reports a failed read', async () => {
    storage.shouldFailReads = true;

    expect((await launchStores(storage)).data.getState().status).toBe('readFailed');
  });

  test('removes temporary files', async () => {
    app.backupFiles.hasTemporaryFiles = true;

    await app.data.getState().loadData();

    expect(app.backupFiles.hasTemporaryFiles).toBe(false);
  });
});

describe('saveBackup', () => {
  test('leaves out the entitlement', async () => {
    storage.values.set('entitlement', '{"isPro":true,"purchaseToken":"token"}');
    const { data, backupFiles } = await launchStores(storage);

    await data.getState().saveBackup();

    expect(backupFiles.sharedFiles[0].text).not.toMatch(/isPro|token/);
  });

  test('counts unreadable records in the file', async () => {
    storage.values.set('g2:journal:2026-12', 'damaged');

    await app.data.getState().saveBackup();

    expect(JSON.parse(app.backupFiles.sharedFiles[0].text).unreadableRecordCount).toBe(1);
  });

  test('records no date when sharing fails', async () => {
    app.backupFiles.shouldFail = true;

    await expect(app.data.getState().saveBackup()).rejects.toThrow();

    expect(app.settings.getState().settings.lastBackupAt).toBeUndefined();
  });

  test('reports progress after each month', async () => {
    const onProgress = jest.fn();

    await app.data.getState().saveBackup(onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

describe('restoring', () => {
  test('cannot grant Pro', async () => {
    const pro = { isPro: true };
    const settings = { ...backupFixture.settings, ...pro };

    await restoreText(app, stringifyBackup({ ...pro, entitlement: pro, settings }));

    expect((await launchStores(storage)).entitlement.getState().entitlement.isPro).toBe(false);
  });

  test('keeps products over the free limit', async () => {
    const products = ['A', 'B', 'C', 'D', 'E'].map((name) => createProductRecord({ name }));

    await restoreText(app, stringifyBackup({ products }));

    expect(app.products.getState().products).toHaveLength(5);
  });

  test('discards the loaded journal', async () => {
    await app.journal.getState().loadJournal();

    await restoreText(app, JSON.stringify(backupFixture));

    expect(app.journal.getState().status).toBe('idle');
    expect(app.journal.getState().entriesByMonth).toEqual({});
  });

  test('applies a concurrent change to the restored data', async () => {
    await Promise.all([
      app.data.getState().restoreBackup(EMPTY_USER_DATA),
      app.settings.getState().updateSettings(() => ({ lastBackupAt: NOW })),
    ]);

    expect(app.settings.getState().settings).toEqual({ ...DEFAULT_SETTINGS, lastBackupAt: NOW });
  });

  test('refuses a file over the size limit', async () => {
    app.backupFiles.textToPick = ' '.repeat(MAX_BACKUP_BYTE_COUNT + 1);

    expect(await app.data.getState().pickBackup()).toEqual({
      status: 'refused',
      reason: 'tooLarge',
    });
  });
});

describe('deleteAllData', () => {
  test('leaves no trace of the data in storage', async () => {
    await app.data.getState().deleteAllData();

    expect([...storage.values.values()].join()).not.toMatch(/Serum|2027-01-09/);
  });

  test('resets the settings', async () => {
    await app.data.getState().deleteAllData();

    expect(app.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  test('keeps the purchase', async () => {
    storage.values.set('entitlement', '{"isPro":true}');

    await app.data.getState().deleteAllData();

    expect((await launchStores(storage)).entitlement.getState().entitlement.isPro).toBe(true);
  });

  test('ends the run', async () => {
    app.entitlement.setState({ entitlement: { isPro: true } });
    await app.runner.getState().startRun({ date: '2027-01-10', slot: 'am' });

    await app.data.getState().deleteAllData();

    expect(app.runner.getState().run).toBeNull();
  });

  test('cancels every notification', async () => {
    const cancelAll = jest.spyOn(app.notificationService, 'cancelAll');

    await app.data.getState().deleteAllData();

    expect(cancelAll).toHaveBeenCalledTimes(1);
  });
});

import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backup';

import { seedUserData } from '../../dev/seedUserData';
import { createJournalEntry } from '../createJournalEntry';
import { createOversizedJournal } from '../createOversizedJournal';
import { createProductRecord } from '../createProduct';
import backup from '../fixtures/backup-v1.json';
import { type FakeServices, openTab, pressControl, relaunchApp, renderApp } from '../renderApp';
import { stringifyBackup } from '../stringifyBackup';

const [ENTRY] = backup.journalEntries;

let services: FakeServices;

async function chooseFile(text: string | null): Promise<void> {
  services.backupFiles.textToPick = text;
  await pressControl('Restore a backup');
}

beforeEach(async () => {
  services = await renderApp({
    products: [createProductRecord({ name: 'Rose Toner' })],
    journalEntries: [createJournalEntry('2027-01-10')],
  });
  await openTab('Settings');
});

describe('saving a backup', () => {
  test('hands one dated file to the share sheet', async () => {
    await pressControl(/^Save a backup/);

    expect(services.backupFiles.sharedFiles).toEqual([
      { fileName: 'dewlayer-backup-2027-01-11.json', text: expect.stringContaining('Rose Toner') },
    ]);
  });

  test('shows progress until the share sheet closes', async () => {
    services.backupFiles.shareFile = () => new Promise(() => undefined);

    await pressControl(/^Save a backup/);

    expect(screen.getByRole('progressbar', { name: 'Preparing the backup' })).toBeOnTheScreen();
  });

  test('shows the date of the last backup', async () => {
    await pressControl(/^Save a backup/);
    await pressControl('Done');

    expect(screen.getByText('Last backup 11 Jan 2027')).toBeOnTheScreen();
  });

  test('says how many unreadable records it left out', async () => {
    services.storage.values.set('g2:journal:2027-01', 'damaged');

    await pressControl(/^Save a backup/);

    expect(screen.getByText(/leaves out 1 item that couldn’t be read/)).toBeOnTheScreen();
  });

  test('warns that a file over the size limit cannot be restored', async () => {
    await seedUserData(services.storage, { journalEntries: createOversizedJournal() });
    await relaunchApp(services);
    await openTab('Settings');

    await pressControl(/^Save a backup/);

    expect(screen.getByText(/over 30 MB, so this version/)).toBeOnTheScreen();
  });

  test('gives no size warning for a file within the limit', async () => {
    await pressControl(/^Save a backup/);

    expect(screen.getByText('Backup created')).toBeOnTheScreen();
    expect(screen.queryByText(/over 30 MB/)).not.toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    services.backupFiles.shouldFail = true;

    await pressControl(/^Save a backup/);

    expect(screen.getByText('Couldn’t make a backup')).toBeOnTheScreen();
  });
});

describe('restoring a backup', () => {
  test('shows what the file holds', async () => {
    await chooseFile(JSON.stringify(backup));

    expect(screen.getByText('2 products')).toBeOnTheScreen();
    expect(screen.getByText('2 journal entries')).toBeOnTheScreen();
  });

  test('replaces the products after confirmation', async () => {
    await chooseFile(JSON.stringify(backup));
    await pressControl('Replace my data');

    await openTab('Products');
    expect(screen.getByRole('button', { name: /^Daily Fluid SPF 50/ })).toBeOnTheScreen();
    expect(screen.queryByText('Rose Toner')).not.toBeOnTheScreen();
  });

  test('changes nothing after Cancel', async () => {
    const initialValues = new Map(services.storage.values);

    await chooseFile(JSON.stringify(backup));
    await pressControl('Cancel');

    expect(services.storage.values).toEqual(initialValues);
  });

  test('can start again after the picker is cancelled', async () => {
    await chooseFile(null);

    expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeEnabled();
  });

  test('shows progress while it writes', async () => {
    await chooseFile(JSON.stringify(backup));
    jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => undefined));

    await pressControl('Replace my data');

    expect(screen.getByRole('progressbar', { name: 'Restore progress' })).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    await chooseFile(JSON.stringify(backup));
    services.storage.shouldFailWrites = true;

    await pressControl('Replace my data');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t restore/);
  });

  test('reports a file that cannot be read', async () => {
    services.backupFiles.shouldFail = true;

    await pressControl('Restore a backup');

    expect(screen.getByRole('heading', { name: 'Couldn’t open this file' })).toBeOnTheScreen();
  });

  test.each([
    ['This backup is damaged', JSON.stringify(backup).slice(0, 200)],
    ['This file is empty', ''],
    ['This isn’t a Dewlayer backup', '{"habits":[]}'],
    ['Update Dewlayer to open this backup', stringifyBackup({ formatVersion: 2 })],
    ['This file is too large', ' '.repeat(MAX_BACKUP_BYTE_COUNT + 1)],
    ['This file isn’t laid out like a backup', `{"app":"dewlayer","a":${'['.repeat(1e5)}`],
    ['This file holds too many items', `{"app":"dewlayer","a":[${'[],'.repeat(2e6)}[]]}`],
    ['Part of this backup can’t be read', stringifyBackup({ settings: null })],
    ['This backup lists a day twice', stringifyBackup({ journalEntries: [ENTRY, ENTRY] })],
    ['This backup lists an item twice', stringifyBackup({ deletedProducts: backup.products })],
  ])('refuses with "%s" and changes nothing', async (title, text) => {
    const initialValues = new Map(services.storage.values);

    await chooseFile(text);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(services.storage.values).toEqual(initialValues);
  });
});

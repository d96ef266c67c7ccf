import { parseBackup } from '@/domain/backup/parseBackup';

import { FakeStorage } from '../../test/FakeStorage';
import backupFixture from '../../test/fixtures/backup-v1.json';
import storageFixture from '../../test/fixtures/storage-v1.json';
import { readStoredData } from '../../test/launchStores';
import { createRepository } from './createRepository';

// Users hold data in this format. Never edit the fixtures; add new ones for a new version.

const { products, deletedProducts, journalEntries, settings } = backupFixture;
const EXPECTED_USER_DATA = { products, deletedProducts, journalEntries, settings };

function createFixtureStorage(): FakeStorage {
  const storage = new FakeStorage();
  for (const [key, value] of Object.entries(storageFixture)) {
    storage.values.set(key, JSON.stringify(value));
  }
  return storage;
}

test('a version 1 backup opens with every field', () => {
  const bytes = new TextEncoder().encode(JSON.stringify(backupFixture));

  expect(parseBackup(bytes)).toMatchObject({ status: 'valid', backup: EXPECTED_USER_DATA });
});

test('version 1 storage opens with every field', async () => {
  expect(await readStoredData(createFixtureStorage())).toMatchObject(EXPECTED_USER_DATA);
});

test('a version 1 entitlement opens with every field', async () => {
  const repository = createRepository(createFixtureStorage());

  expect(await repository.readEntitlement()).toMatchObject(storageFixture.entitlement);
});

test('a version 1 run opens with every field', async () => {
  const repository = createRepository(createFixtureStorage());
  await repository.open();

  expect(await repository.readRun()).toMatchObject(storageFixture['g3:run']);
});

test('version 1 acknowledged counts open', async () => {
  const repository = createRepository(createFixtureStorage());

  expect(await repository.open()).toMatchObject({
    launchData: { acknowledgedCounts: storageFixture['g3:acknowledged-counts'] },
  });
});

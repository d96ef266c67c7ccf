import type { UserData } from '@/domain/backup/userData';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { createRepository } from '@/storage/createRepository';
import { createStores, type Stores } from '@/store/createStores';

import { FakeBilling } from '../dev/FakeBilling';
import { FakeNotifications } from '../dev/FakeNotifications';
import { seedUserData } from '../dev/seedUserData';
import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeStorage } from './FakeStorage';

export interface LaunchedStores extends Stores {
  backupFiles: FakeBackupFiles;
  notificationService: FakeNotifications;
}

/** Creates the real stores on `storage` and loads them, as a launch of the app does. */
export async function launchStores(storage: KeyValueStorage): Promise<LaunchedStores> {
  const backupFiles = new FakeBackupFiles();
  const notifications = new FakeNotifications();
  const stores = createStores({ storage, backupFiles, notifications, billing: new FakeBilling() });
  await stores.data.getState().loadData();
  return { ...stores, backupFiles, notificationService: notifications };
}

/** Returns a storage that holds `userData` in generation 2. */
export async function createSeededStorage(userData: Partial<UserData>): Promise<FakeStorage> {
  const storage = new FakeStorage();
  await seedUserData(storage, userData);
  return storage;
}

/** Returns what a new launch finds in `storage`. Throws when any record is unreadable. */
export async function readStoredData(storage: KeyValueStorage): Promise<UserData> {
  const repository = createRepository(storage);
  await repository.open();
  const { userData, unreadableRecordCount } = await repository.readUserData();
  if (unreadableRecordCount > 0)
    throw new Error(`${unreadableRecordCount} records are unreadable.`);
  return userData;
}

import { EMPTY_USER_DATA, type UserData } from '@/domain/backup/userData';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { createRepository } from '@/storage/createRepository';

/** Replaces the contents of `storage`. A running app sees them after a restart. */
export async function seedUserData(
  storage: KeyValueStorage,
  userData: Partial<UserData>,
): Promise<void> {
  const repository = createRepository(storage);
  await repository.open();
  await repository.replaceUserData({ ...EMPTY_USER_DATA, ...userData });
}

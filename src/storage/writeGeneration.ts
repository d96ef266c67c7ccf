import type { UserData } from '@/domain/backup/userData';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import { eraseGenerations } from './generations';
import { groupEntriesByMonth, updateJournalMonth } from './journalTable';
import { type ProductRow, type StoredProduct, writeProductRows } from './productTable';
import { updateSettings } from './settingsTable';
import { getGenerationKeys } from './storageKeys';

/**
 * Writes `userData` to the unused `generation` and returns its product rows. After a failure it
 * erases what it wrote. `onProgress` receives the fraction of the months and products written.
 */
export async function writeGeneration(
  storage: KeyValueStorage,
  generation: number,
  userData: UserData,
  onProgress?: (fraction: number) => void,
): Promise<ProductRow[]> {
  const keys = getGenerationKeys(generation);
  const entriesByMonth = groupEntriesByMonth(userData.journalEntries);
  const storedProducts: StoredProduct[] = [
    ...userData.products.map((product) => ({ isDeleted: false as const, product })),
    ...userData.deletedProducts.map((product) => ({ isDeleted: true as const, product })),
  ];

  let writeCount = 0;
  const reportWrite = (): void => {
    writeCount += 1;
    onProgress?.(writeCount / (entriesByMonth.size + storedProducts.length));
  };

  try {
    await updateSettings(storage, keys, () => userData.settings);
    for (const [month, entries] of entriesByMonth) {
      await updateJournalMonth(storage, keys, month, () => entries);
      reportWrite();
    }
    return await writeProductRows(storage, keys, [], storedProducts, reportWrite);
  } catch (error) {
    await eraseGenerations(storage, (candidate) => candidate === generation);
    throw error;
  }
}

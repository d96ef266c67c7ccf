import type { KeyValueStorage } from './KeyValueStorage';

/** Not valid JSON, so the repository reports it as an unreadable record. */
const UNREADABLE_VALUE = '';

/**
 * When AsyncStorage on iOS fails to read a value's file, it drops the key from its manifest in
 * memory, and a later write makes that permanent. After such a failure the returned storage reports
 * the value as unreadable and rejects every write. The next launch reads the intact manifest.
 */
export function guardDroppedKeys(storage: KeyValueStorage): KeyValueStorage {
  const droppedKeys = new Set<string>();

  async function runRead<Result>(
    keys: readonly string[],
    read: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await read();
    } catch (error) {
      const listedKeys = await storage.getAllKeys();
      for (const key of keys) if (!listedKeys.includes(key)) droppedKeys.add(key);
      throw error;
    }
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (droppedKeys.size > 0) {
      throw new Error(`Writes are disabled: reading ${[...droppedKeys].join(', ')} failed.`);
    }
    await write();
  }

  function resolveValue(key: string, value: string | null): string | null {
    return droppedKeys.has(key) ? UNREADABLE_VALUE : value;
  }

  return {
    getAllKeys: async () => [...(await storage.getAllKeys()), ...droppedKeys],
    getItem: async (key) => resolveValue(key, await runRead([key], () => storage.getItem(key))),
    multiGet: async (keys) => {
      const pairs = await runRead(keys, () => storage.multiGet(keys));
      return pairs.map(([key, value]) => [key, resolveValue(key, value)]);
    },
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    multiRemove: (keys) => runWrite(() => storage.multiRemove(keys)),
  };
}

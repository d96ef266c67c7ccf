import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, values.get(key) ?? null])),
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
    multiRemove: (keys) => {
      keys.forEach((key) => values.delete(key));
      return Promise.resolve();
    },
  };
}

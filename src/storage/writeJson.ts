import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

/** Android accepts a row above about 2 MB, but cannot read it back. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;

/**
 * iOS replaces a value of this length or more atomically, in a file of its own. When a value
 * shrinks below it, iOS deletes that file before it saves the new value, and a failure between the
 * two steps loses both. Every value is therefore padded with spaces.
 */
const MIN_VALUE_LENGTH = 1025;

/** Replaces the value of `key` atomically. When it rejects, reads return the previous value. */
export async function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const text = JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new RangeError(`"${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTE_COUNT}.`);
  }

  const previousText = await storage.getItem(key);
  try {
    await storage.setItem(key, text);
  } catch (error) {
    // iOS keeps a failed write in memory. The rollback resets that copy even if it fails too.
    await Promise.allSettled([
      previousText === null ? storage.multiRemove([key]) : storage.setItem(key, previousText),
    ]);
    throw error;
  }
}

import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import { parseRecord } from './parseRecord';
import { getGenerationKeys, parseGeneration, ROOT_KEY } from './storageKeys';
import { writeJson } from './writeJson';

const STORAGE_FORMAT_VERSION = 1;
const FIRST_GENERATION = 1;

const NewerRootSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(STORAGE_FORMAT_VERSION)),
});

const RootSchema = v.object({
  formatVersion: v.literal(STORAGE_FORMAT_VERSION),
  generation: v.pipe(v.number(), v.integer(), v.minValue(FIRST_GENERATION)),
});

export type RootFailure = 'newerFormat' | 'rootMissing';

/** Returns the generations that have at least one of `keys`, newest first. */
function listGenerations(keys: readonly string[]): number[] {
  return [...new Set(keys.map(parseGeneration))]
    .filter((generation) => generation !== null)
    .sort((first, second) => second - first);
}

/** Makes `generation` the current one. This write commits a restore or "Delete all data". */
export function writeRoot(storage: KeyValueStorage, generation: number): Promise<void> {
  return writeJson(storage, ROOT_KEY, { formatVersion: STORAGE_FORMAT_VERSION, generation });
}

/** Returns the current generation. On a fresh install it creates the first one. */
export async function openRoot(storage: KeyValueStorage): Promise<number | RootFailure> {
  const rootText = await storage.getItem(ROOT_KEY);
  const root = parseRecord(RootSchema, rootText);
  if (root) return root.generation;
  if (parseRecord(NewerRootSchema, rootText)) return 'newerFormat';
  if (listGenerations(await storage.getAllKeys()).length > 0) return 'rootMissing';
  await writeRoot(storage, FIRST_GENERATION);
  return FIRST_GENERATION;
}

/** Points the root at the newest complete generation, or else at the oldest one. */
export async function rebuildRoot(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  const generations = listGenerations(keys);
  // A restore writes the product index after every other key of its generation.
  const completeGeneration = generations.find((generation) =>
    keys.includes(getGenerationKeys(generation).productIndex),
  );
  await writeRoot(storage, completeGeneration ?? generations.at(-1) ?? FIRST_GENERATION);
}

/** Returns a generation after `currentGeneration` that has no keys. */
export async function findUnusedGeneration(
  storage: KeyValueStorage,
  currentGeneration: number,
): Promise<number> {
  return Math.max(currentGeneration, ...listGenerations(await storage.getAllKeys())) + 1;
}

/** Never rejects: the keys that it fails to erase are not in use, and the next launch retries. */
export async function eraseGenerations(
  storage: KeyValueStorage,
  shouldErase: (generation: number) => boolean,
): Promise<void> {
  const eraseKeys = async (): Promise<void> => {
    const keys = (await storage.getAllKeys()).filter((key) => {
      const generation = parseGeneration(key);
      return generation !== null && shouldErase(generation);
    });
    if (keys.length > 0) await storage.multiRemove(keys);
  };
  await Promise.allSettled([eraseKeys()]);
}

import { splitWords } from '../ingredients/matching/splitWords';

const PERCENTAGE = /[\d.]{1,6} ?%/g;
const WATER_KEY = /^(?:aqua|water|eau)+$/;

/** Returns a key that is equal for two readings of the same entry. */
function getNameKey(name: string): string {
  const key = splitWords(name.replace(PERCENTAGE, '')).join('');
  if (WATER_KEY.test(key)) return 'aqua';
  return /[\u0370-\u1dff\u3040-\ud7ff]/.test(name) ? name : key;
}

function indexByName<T extends { name: string }>(items: T[]): Map<string, T> {
  const itemsByKey = new Map<string, T>();
  for (const item of items) {
    const key = getNameKey(item.name);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return itemsByKey;
}

/**
 * Merges two readings of one label by the entries that they share, without duplicates. A shared
 * entry keeps its item from `first`. The order is unknown when the readings share no entry, or
 * disagree on the order of those that they share.
 */
export function mergeCaptures<T extends { name: string }>(
  first: T[],
  second: T[],
): { ingredients: T[]; isOrderUnknown: boolean } {
  const firstItems = indexByName(first);
  const secondItems = indexByName(second);

  // Each new item goes before the next shared entry; those after the last one go at the end.
  const newItemsByNextKey = new Map<string, T[]>();
  let pendingItems: T[] = [];
  for (const [key, item] of secondItems) {
    if (firstItems.has(key)) {
      newItemsByNextKey.set(key, pendingItems);
      pendingItems = [];
    } else {
      pendingItems.push(item);
    }
  }
  const ingredients = [...firstItems]
    .flatMap(([key, item]) => [...(newItemsByNextKey.get(key) ?? []), item])
    .concat(pendingItems);

  const sharedKeys = [...newItemsByNextKey.keys()];
  const isOrderConsistent = [...firstItems.keys()]
    .filter((key) => secondItems.has(key))
    .every((key, index) => key === sharedKeys[index]);
  const isDisjoint = first.length > 0 && second.length > 0 && sharedKeys.length === 0;
  return { ingredients, isOrderUnknown: isDisjoint || !isOrderConsistent };
}

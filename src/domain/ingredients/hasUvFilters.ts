import { findEntryAliases } from './matching/findEntryAliases';

/** Further down, a UV filter is a pigment or protects the formula. */
const LEADING_ENTRY_COUNT = 10;
const MIN_FILTER_COUNT = 2;

/** Returns true when the list starts as a sunscreen's does, with several UV filters. */
export function hasUvFilters(ingredients: string[]): boolean {
  const filterEntries = ingredients
    .slice(0, LEADING_ENTRY_COUNT)
    .filter((entry) => findEntryAliases(entry).some(({ keys }) => keys.includes('sunscreen')));
  return filterEntries.length >= MIN_FILTER_COUNT;
}

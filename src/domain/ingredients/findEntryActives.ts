import type { ActiveKey } from './activeKey';
import { getAliasKeys, type Alias } from './matching/aliases';
import { findEntryAliases } from './matching/findEntryAliases';
import { hasPercentage } from './matching/hasPercentage';

const PRODUCT_CONDITIONS: Alias['condition'][] = ['typedList', 'sunProtection', 'scrubProduct'];

/**
 * Returns the actives that one printed entry names, at any position. A name that is an active only
 * in some products, such as titanium dioxide or "BHA", needs a stated percentage.
 */
export function findEntryActives(entry: string): ActiveKey[] {
  return getAliasKeys(
    findEntryAliases(entry).filter(
      (alias) => !PRODUCT_CONDITIONS.includes(alias.condition) || hasPercentage(entry),
    ),
  );
}

import type { JournalEntry } from '../journal/journalEntry';
import type { ProductRecord, ProductSummary } from '../products/product';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';

/** Everything that a backup holds and that "Delete all data" erases. It excludes the purchase. */
export interface UserData {
  products: ProductRecord[];
  deletedProducts: ProductSummary[];
  journalEntries: JournalEntry[];
  settings: Settings;
}

export const EMPTY_USER_DATA: UserData = {
  products: [],
  deletedProducts: [],
  journalEntries: [],
  settings: DEFAULT_SETTINGS,
};

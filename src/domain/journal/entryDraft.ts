import * as v from 'valibot';

import { getWeekday, type LocalDate } from '../calendar/localDate';
import { SLOTS, type Product } from '../products/product';
import { selectRoutineProducts } from '../routine/selectRoutineProducts';
import { JournalEntrySchema, type Concern, type JournalEntry, type Rating } from './journalEntry';

/** The editable fields of an entry. */
export interface EntryDraft {
  rating: Rating | null;
  concerns: Concern[];
  note: string;
  productIds: string[];
}

interface DraftSource {
  date: LocalDate;
  savedEntry: JournalEntry | undefined;
  products: Product[];
  skippedProductIds: readonly string[];
}

/** Returns the ids in the morning routine of `date`, then the others in its evening routine. */
function listRoutineProductIds(products: Product[], date: LocalDate): string[] {
  const weekday = getWeekday(date);
  const routineProducts = SLOTS.flatMap((slot) =>
    selectRoutineProducts(products, { slot, weekday }),
  );
  return [...new Set(routineProducts.map((product) => product.id))];
}

/** Pre-fills a draft from `savedEntry`, or else from the routines of `date`. */
export function createEntryDraft(source: DraftSource): EntryDraft {
  const { date, savedEntry, products, skippedProductIds } = source;
  const productIds = savedEntry?.productIds ?? listRoutineProductIds(products, date);
  return {
    rating: savedEntry?.rating ?? null,
    concerns: savedEntry?.concerns ?? [],
    note: savedEntry?.note ?? '',
    productIds: productIds.filter((productId) => !skippedProductIds.includes(productId)),
  };
}

function haveSameItems(first: readonly string[], second: readonly string[]): boolean {
  const secondItems = new Set(second);
  return first.length === second.length && first.every((item) => secondItems.has(item));
}

/** Ignores the order of `concerns` and `productIds`. */
export function areDraftsEqual(first: EntryDraft, second: EntryDraft): boolean {
  return (
    first.rating === second.rating &&
    first.note === second.note &&
    haveSameItems(first.concerns, second.concerns) &&
    haveSameItems(first.productIds, second.productIds)
  );
}

/** Returns the schema's user-facing message, or null when `note` is valid. */
export function validateNote(note: string): string | null {
  return v.safeParse(JournalEntrySchema.entries.note, note).issues?.[0].message ?? null;
}

/** Returns the entry to store, or null when `draft` lacks a rating or has an invalid note. */
export function buildEntry(
  draft: EntryDraft,
  identity: Pick<JournalEntry, 'id' | 'date'>,
): JournalEntry | null {
  const { rating, concerns, productIds } = draft;
  if (rating === null || validateNote(draft.note) !== null) return null;
  const note = draft.note.trim();
  return { ...identity, rating, concerns, productIds, ...(note === '' ? {} : { note }) };
}

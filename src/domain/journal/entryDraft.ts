import * as v from 'valibot';

import { getWeekday, toLocalDate, type LocalDate } from '../calendar/localDate';
import { SLOTS, type Product, type Slot } from '../products/product';
import { selectRoutineProducts } from '../routine/selectRoutineProducts';
import { JournalEntrySchema, type Concern, type JournalEntry, type Rating } from './journalEntry';

/** The editable fields of an entry. */
export interface EntryDraft {
  rating: Rating | null;
  concerns: Concern[];
  note: string;
  productIds: string[];
}

/** The slot of a finished run and the products that it applied. */
export interface AppliedRoutine {
  slot: Slot;
  productIds: string[];
}

interface DraftSource {
  date: LocalDate;
  savedEntry: JournalEntry | undefined;
  products: Product[];
  appliedRoutine?: AppliedRoutine;
}

/** Omits products created after `date`. */
function listScheduledProductIds(products: Product[], date: LocalDate, slot: Slot): string[] {
  return selectRoutineProducts(products, { slot, weekday: getWeekday(date) })
    .filter(({ createdAt }) => toLocalDate(new Date(createdAt)) <= date)
    .map(({ id }) => id);
}

/** `appliedRoutine` adds to a saved entry. In a new entry it replaces the schedule of its slot. */
function listUsedProductIds({ date, savedEntry, products, appliedRoutine }: DraftSource): string[] {
  if (savedEntry) return [...savedEntry.productIds, ...(appliedRoutine?.productIds ?? [])];
  return SLOTS.flatMap((slot) =>
    slot === appliedRoutine?.slot
      ? appliedRoutine.productIds
      : listScheduledProductIds(products, date, slot),
  );
}

/** Pre-fills a draft from `savedEntry`, or else from the routines of `date`. */
export function createEntryDraft(source: DraftSource): EntryDraft {
  const { savedEntry } = source;
  return {
    rating: savedEntry?.rating ?? null,
    concerns: savedEntry?.concerns ?? [],
    note: savedEntry?.note ?? '',
    productIds: [...new Set(listUsedProductIds(source))],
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

import * as v from 'valibot';

import {
  type ProductRecord,
  ProductRecordSchema,
  type ProductSummary,
  ProductSummarySchema,
} from '@/domain/products/product';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import { parseRecord } from './parseRecord';
import { type GenerationKeys, listKeySuffixes } from './storageKeys';
import { writeJson } from './writeJson';

// Each product has its own key, because all of them together can exceed Android's row limit.
// A change writes new rows and then the index that lists them, so it commits in one write.

const ProductIndexSchema = v.array(v.pipe(v.number(), v.integer()));

const StoredProductSchema = v.variant('isDeleted', [
  v.object({ isDeleted: v.literal(false), product: ProductRecordSchema }),
  v.object({ isDeleted: v.literal(true), product: ProductSummarySchema }),
]);

export type StoredProduct = v.InferOutput<typeof StoredProductSchema>;

export interface ProductRow {
  rowNumber: number;
  /** Null when the row is unreadable. It then stays in the index, unchanged. */
  content: StoredProduct | null;
}

export interface ProductCatalog {
  products: ProductRecord[];
  deletedProducts: ProductSummary[];
  unreadableRecordCount: number;
}

export function toProductCatalog(rows: ProductRow[]): ProductCatalog {
  const catalog: ProductCatalog = { products: [], deletedProducts: [], unreadableRecordCount: 0 };
  for (const { content } of rows) {
    if (content === null) catalog.unreadableRecordCount += 1;
    else if (content.isDeleted) catalog.deletedProducts.push(content.product);
    else catalog.products.push(content.product);
  }
  return catalog;
}

/** Keeps the last row of each product, at the position of its first row. */
function mergeRows(rows: ProductRow[]): ProductRow[] {
  const rowsByIdentity = new Map(
    rows.map((row) => [row.content?.product.id ?? row.rowNumber, row]),
  );
  return [...rowsByIdentity.values()];
}

async function listRowNumbers(storage: KeyValueStorage, keys: GenerationKeys): Promise<number[]> {
  return listKeySuffixes(await storage.getAllKeys(), keys.productPrefix)
    .map(Number)
    .filter(Number.isInteger)
    .sort((first, second) => first - second);
}

/** Without a readable index, it returns the newest stored row of each product. */
export async function readProductRows(
  storage: KeyValueStorage,
  keys: GenerationKeys,
): Promise<ProductRow[]> {
  const rowNumbers =
    parseRecord(ProductIndexSchema, await storage.getItem(keys.productIndex)) ??
    (await listRowNumbers(storage, keys));
  if (rowNumbers.length === 0) return [];

  const getRowKey = (rowNumber: number): string => `${keys.productPrefix}${rowNumber}`;
  const textByKey = new Map(await storage.multiGet(rowNumbers.map(getRowKey)));
  return mergeRows(
    rowNumbers.map((rowNumber) => ({
      rowNumber,
      content: parseRecord(StoredProductSchema, textByKey.get(getRowKey(rowNumber)) ?? null),
    })),
  );
}

async function eraseUnlistedRows(
  storage: KeyValueStorage,
  keys: GenerationKeys,
  index: number[],
): Promise<void> {
  const listedRowNumbers = new Set(index);
  const unlistedKeys = (await listRowNumbers(storage, keys))
    .filter((rowNumber) => !listedRowNumbers.has(rowNumber))
    .map((rowNumber) => `${keys.productPrefix}${rowNumber}`);
  if (unlistedKeys.length > 0) await storage.multiRemove(unlistedKeys);
}

/** Upserts `changes` by product id, all or none, and returns the resulting rows. */
export async function writeProductRows(
  storage: KeyValueStorage,
  keys: GenerationKeys,
  currentRows: ProductRow[],
  changes: StoredProduct[],
  onRowWritten?: () => void,
): Promise<ProductRow[]> {
  const lastRowNumber = currentRows.reduce((max, row) => Math.max(max, row.rowNumber), 0);
  const newRows = changes.map((change, changeIndex) => ({
    rowNumber: lastRowNumber + changeIndex + 1,
    content: v.parse(StoredProductSchema, change),
  }));
  for (const { rowNumber, content } of newRows) {
    await writeJson(storage, `${keys.productPrefix}${rowNumber}`, content);
    onRowWritten?.();
  }

  const rows = mergeRows([...currentRows, ...newRows]);
  const index = rows.map((row) => row.rowNumber);
  await writeJson(storage, keys.productIndex, index);
  // The change is committed. If this fails, the next change erases the same rows.
  await Promise.allSettled([eraseUnlistedRows(storage, keys, index)]);
  return rows;
}

import * as v from 'valibot';

import { parseJson } from '@/domain/text/parseJson';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import { writeJson } from './writeJson';

/** The content of a key that holds a JSON array. */
export interface RecordList<Item> {
  records: Item[];
  /** Items that do not match the schema. Every write keeps them, after the records. */
  unreadableItems: unknown[];
}

/** A value that is not a JSON array becomes one unreadable item: its text. */
export async function readRecordList<Item>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Item>,
): Promise<RecordList<Item>> {
  const list: RecordList<Item> = { records: [], unreadableItems: [] };
  const text = await storage.getItem(key);
  if (text === null) return list;

  const json = parseJson(text);
  const items: unknown[] = Array.isArray(json) ? json : [text];
  for (const item of items) {
    const result = v.safeParse(schema, item);
    if (result.success) list.records.push(result.output);
    else list.unreadableItems.push(item);
  }
  return list;
}

export function writeRecordList<Item>(
  storage: KeyValueStorage,
  key: string,
  list: RecordList<Item>,
): Promise<void> {
  return writeJson(storage, key, [...list.records, ...list.unreadableItems]);
}

import * as v from 'valibot';

import { type Backup, BACKUP_APP_ID, BACKUP_FORMAT_VERSION, BackupSchema } from './backup';
import { exceedsNestingDepth } from './exceedsNestingDepth';
import { parseJson } from './parseJson';

/** Format version 1 has four levels. The rest is room for later versions. */
const MAX_NESTING_DEPTH = 32;

const HeaderSchema = v.object({
  app: v.literal(BACKUP_APP_ID),
  formatVersion: v.optional(v.unknown()),
});

export type BackupRefusal =
  | 'tooLarge'
  | 'notUtf8'
  | 'empty'
  | 'foreign'
  | 'tooDeep'
  | 'malformedJson'
  | 'newerFormat'
  | 'invalidRecord'
  | 'duplicateDate'
  | 'duplicateId';

export type ParsedBackup =
  { status: 'valid'; backup: Backup } | { status: 'refused'; reason: BackupRefusal };

function refuseBackup(reason: BackupRefusal): ParsedBackup {
  return { status: 'refused', reason };
}

/** Returns null when `bytes` is not UTF-8. The decoder removes a byte order mark. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

function validateBackup(json: unknown): ParsedBackup {
  if (!v.is(HeaderSchema, json)) return refuseBackup('foreign');
  if (typeof json.formatVersion === 'number' && json.formatVersion > BACKUP_FORMAT_VERSION) {
    return refuseBackup('newerFormat');
  }
  const result = v.safeParse(BackupSchema, json, { abortEarly: true });
  if (!result.success) return refuseBackup('invalidRecord');

  const { products, deletedProducts, journalEntries } = result.output;
  if (hasDuplicates(journalEntries.map(({ date }) => date))) return refuseBackup('duplicateDate');
  const productIds = [...products, ...deletedProducts].map(({ id }) => id);
  const entryIds = journalEntries.map(({ id }) => id);
  if (hasDuplicates(productIds) || hasDuplicates(entryIds)) return refuseBackup('duplicateId');
  return { status: 'valid', backup: result.output };
}

/** Validates a whole backup file. The caller checks its size before reading it. */
export function parseBackup(bytes: Uint8Array): ParsedBackup {
  const text = decodeUtf8(bytes);
  if (text === null) return refuseBackup('notUtf8');
  if (text.trim() === '') return refuseBackup('empty');
  // Distinguishes another app's file from a truncated backup, and avoids parsing it.
  if (!text.includes(`"${BACKUP_APP_ID}"`)) return refuseBackup('foreign');
  if (exceedsNestingDepth(text, MAX_NESTING_DEPTH)) return refuseBackup('tooDeep');
  const json = parseJson(text);
  return json === undefined ? refuseBackup('malformedJson') : validateBackup(json);
}

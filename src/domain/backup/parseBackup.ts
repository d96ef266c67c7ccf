import * as v from 'valibot';

import { type Backup, BACKUP_APP_ID, BACKUP_FORMAT_VERSION, BackupSchema } from './backup';
import { findExceededJsonLimit, type JsonLimit } from './findExceededJsonLimit';
import { parseJson } from '../text/parseJson';

const HeaderSchema = v.object({
  app: v.literal(BACKUP_APP_ID),
  formatVersion: v.optional(v.unknown()),
});

export type BackupRefusal =
  | 'tooLarge'
  | 'notUtf8'
  | 'empty'
  | 'foreign'
  | JsonLimit
  | 'malformedJson'
  | 'newerFormat'
  | 'invalidRecord'
  | 'duplicateDate'
  | 'duplicateId';

interface RefusedBackup {
  status: 'refused';
  reason: BackupRefusal;
  /** The path of the invalid field, or the repeated date or id. */
  detail?: string;
}

export type ParsedBackup = { status: 'valid'; backup: Backup } | RefusedBackup;

function refuseBackup(reason: BackupRefusal, detail?: string): RefusedBackup {
  return { status: 'refused', reason, detail };
}

/** Returns null when `bytes` is not UTF-8. The decoder removes a byte order mark. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function findDuplicate(values: string[]): string | undefined {
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) return value;
    seenValues.add(value);
  }
  return undefined;
}

function validateBackup(json: unknown): ParsedBackup {
  if (!v.is(HeaderSchema, json)) return refuseBackup('foreign');
  if (typeof json.formatVersion === 'number' && json.formatVersion > BACKUP_FORMAT_VERSION) {
    return refuseBackup('newerFormat');
  }
  const result = v.safeParse(BackupSchema, json, { abortEarly: true });
  if (!result.success) {
    return refuseBackup('invalidRecord', v.getDotPath(result.issues[0]) ?? undefined);
  }

  const { products, deletedProducts, journalEntries } = result.output;
  const duplicateDate = findDuplicate(journalEntries.map(({ date }) => date));
  if (duplicateDate) return refuseBackup('duplicateDate', duplicateDate);
  const duplicateId =
    findDuplicate([...products, ...deletedProducts].map(({ id }) => id)) ??
    findDuplicate(journalEntries.map(({ id }) => id));
  if (duplicateId) return refuseBackup('duplicateId', duplicateId);
  return { status: 'valid', backup: result.output };
}

/** Validates a whole backup file. The caller checks its size before reading it. */
export function parseBackup(bytes: Uint8Array): ParsedBackup {
  const text = decodeUtf8(bytes);
  if (text === null) return refuseBackup('notUtf8');
  if (text.trim() === '') return refuseBackup('empty');
  // Distinguishes another app's file from a truncated backup, and avoids parsing it.
  if (!text.includes(`"${BACKUP_APP_ID}"`)) return refuseBackup('foreign');
  const exceededLimit = findExceededJsonLimit(text);
  if (exceededLimit) return refuseBackup(exceededLimit);
  const json = parseJson(text);
  return json === undefined ? refuseBackup('malformedJson') : validateBackup(json);
}

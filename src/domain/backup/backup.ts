import * as v from 'valibot';

import { JournalEntrySchema } from '../journal/journalEntry';
import { TimestampSchema } from '../commonSchemas';
import { ProductRecordSchema, ProductSummarySchema } from '../products/product';
import { SettingsSchema } from '../settings/settings';
import type { UserData } from './userData';

export const BACKUP_APP_ID = 'dewlayer';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 30;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** These times are displayed, and TimestampSchema accepts forms that `Date` cannot parse. */
const BackupTimeSchema = v.pipe(
  TimestampSchema,
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

/** Parsing drops unknown fields, so a file cannot carry an entitlement. */
export const BackupSchema = v.object({
  app: v.literal(BACKUP_APP_ID),
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  createdAt: BackupTimeSchema,
  /** Stored records that could not be read when the backup was made, and are not in it. */
  unreadableRecordCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
  products: v.array(ProductRecordSchema),
  deletedProducts: v.array(ProductSummarySchema),
  journalEntries: v.array(JournalEntrySchema),
  settings: v.object({ ...SettingsSchema.entries, lastBackupAt: v.optional(BackupTimeSchema) }),
});

export type Backup = v.InferOutput<typeof BackupSchema>;

export function createBackup(userData: UserData, unreadableRecordCount: number, now: Date): Backup {
  const createdAt = now.toISOString();
  return {
    app: BACKUP_APP_ID,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    unreadableRecordCount,
    ...userData,
    settings: { ...userData.settings, lastBackupAt: createdAt },
  };
}

import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backup';
import { type JournalEntry, MAX_NOTE_LENGTH } from '@/domain/journal/journalEntry';

import { createDailyEntries, repeatDay } from './createJournalEntry';

/** Returns entries whose JSON exceeds MAX_BACKUP_BYTE_COUNT in UTF-8 bytes, not in characters. */
export function createOversizedJournal(): JournalEntry[] {
  const note = '肌'.repeat(MAX_NOTE_LENGTH);
  const dayCount = Math.ceil(MAX_BACKUP_BYTE_COUNT / new TextEncoder().encode(note).length);
  return createDailyEntries('1970-01-01', repeatDay(dayCount, { note }));
}

import { useState } from 'react';

import { DELETE_FAILED_MESSAGE, SAVE_FAILED_MESSAGE } from '@/components/state/writeMessages';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { JournalEntry } from '@/domain/journal/journalEntry';
import { useJournalStore, useToastStore } from '@/store/appContext';

const MESSAGES = {
  save: { success: 'Entry saved', failure: SAVE_FAILED_MESSAGE },
  delete: { success: 'Entry deleted', failure: DELETE_FAILED_MESSAGE },
};

interface EntryWrites {
  isWriting: boolean;
  writeError: string | null;
  saveAndClose: (entry: JournalEntry) => void;
  deleteAndClose: (date: LocalDate) => void;
}

/** A successful write calls `closeScreen`. A failed one keeps the screen open. */
export function useEntryWrites(closeScreen: () => void): EntryWrites {
  const saveEntry = useJournalStore((state) => state.saveEntry);
  const deleteEntry = useJournalStore((state) => state.deleteEntry);
  const showToast = useToastStore((state) => state.showToast);
  const [isWriting, setIsWriting] = useState(false);
  const [writeError, setWriteError] = useState<string | null>(null);

  async function finishWrite(action: keyof typeof MESSAGES, write: Promise<void>): Promise<void> {
    setIsWriting(true);
    setWriteError(null);
    try {
      await write;
    } catch {
      setIsWriting(false);
      setWriteError(MESSAGES[action].failure);
      return;
    }
    showToast({ message: MESSAGES[action].success });
    closeScreen();
  }

  return {
    isWriting,
    writeError,
    saveAndClose: (entry) => void finishWrite('save', saveEntry(entry)),
    deleteAndClose: (date) => void finishWrite('delete', deleteEntry(date)),
  };
}

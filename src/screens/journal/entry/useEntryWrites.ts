import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SAVE_FAILED_MESSAGE } from '@/components/state/ErrorBanner';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { JournalEntry } from '@/domain/journal/journalEntry';
import { useJournalStore, useToastStore } from '@/store/appContext';

const MESSAGES = {
  save: { success: 'Entry saved', failure: SAVE_FAILED_MESSAGE },
  delete: { success: 'Entry deleted', failure: "Couldn't delete. Try again" },
};

interface EntryWrites {
  isWriting: boolean;
  writeError: string | null;
  saveAndClose: (entry: JournalEntry) => void;
  deleteAndClose: (date: LocalDate) => void;
}

/** A successful write calls `allowLeaving` and closes the screen. A failed one keeps it open. */
export function useEntryWrites(allowLeaving: () => void): EntryWrites {
  const navigation = useNavigation();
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
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    isWriting,
    writeError,
    saveAndClose: (entry) => void finishWrite('save', saveEntry(entry)),
    deleteAndClose: (date) => void finishWrite('delete', deleteEntry(date)),
  };
}

import { useCallback, useMemo, useState } from 'react';

import type { StackParams } from '@/app/routes';
import { type LocalDate, toLocalDate } from '@/domain/calendar/localDate';
import { areDraftsEqual, createEntryDraft, type EntryDraft } from '@/domain/journal/entryDraft';
import { canLogDate, type EntriesByMonth, findEntry } from '@/domain/journal/journalCalendar';
import type { JournalEntry } from '@/domain/journal/journalEntry';
import { useJournalStore, useProductStore } from '@/store/appContext';

import { toggleItem } from './toggleItem';

interface EntryDraftState {
  date: LocalDate;
  savedEntry: JournalEntry | undefined;
  /** The draft of `date` before any edit. */
  initialDraft: EntryDraft;
  draft: EntryDraft;
  hasUnsavedChanges: boolean;
  setDate: (date: LocalDate) => void;
  editDraft: (changes: Partial<EntryDraft>) => void;
  toggleUsedProduct: (productId: string) => void;
}

/** Falls back to today when `date` is absent, or is in the future after a time zone change. */
function getInitialDate(date: LocalDate | undefined, entriesByMonth: EntriesByMonth): LocalDate {
  const today = toLocalDate(new Date());
  return date !== undefined && canLogDate(entriesByMonth, date, today) ? date : today;
}

/** Edited fields survive a change of date. The other fields follow the new date. */
export function useEntryDraft(params: StackParams['JournalEntry']): EntryDraftState {
  const entriesByMonth = useJournalStore((state) => state.entriesByMonth);
  const [initialDate] = useState(() => getInitialDate(params.date, entriesByMonth));
  const [date, setDate] = useState(initialDate);
  const [edits, setEdits] = useState<Partial<EntryDraft>>({});
  const products = useProductStore((state) => state.products);
  const savedEntry = findEntry(entriesByMonth, date);

  const initialDraft = useMemo(() => {
    const appliedRoutine = date === initialDate ? params.appliedRoutine : undefined;
    return createEntryDraft({ date, savedEntry, products, appliedRoutine });
  }, [date, initialDate, params, products, savedEntry]);
  const draft = { ...initialDraft, ...edits };

  const toggleUsedProduct = useCallback(
    (productId: string) =>
      setEdits((currentEdits) => ({
        ...currentEdits,
        productIds: toggleItem(currentEdits.productIds ?? initialDraft.productIds, productId),
      })),
    [initialDraft],
  );

  return {
    date,
    savedEntry,
    initialDraft,
    draft,
    hasUnsavedChanges: !areDraftsEqual(draft, initialDraft),
    setDate,
    editDraft: (changes) => setEdits((currentEdits) => ({ ...currentEdits, ...changes })),
    toggleUsedProduct,
  };
}

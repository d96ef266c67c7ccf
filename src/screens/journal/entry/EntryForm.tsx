import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { StackParams } from '@/app/routes';
import { Button } from '@/components/base/Button';
import { Dialog } from '@/components/base/Dialog';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { ErrorBanner } from '@/components/state/ErrorBanner';
import { hasProAccess } from '@/domain/entitlement/proAccess';
import { buildEntry } from '@/domain/journal/entryDraft';
import { formatFullDate } from '@/domain/journal/formatJournalDate';
import { useEntitlementStore, useServices, useUpgradeStore } from '@/store/appContext';

import { useDiscardGuard } from '../../useDiscardGuard';
import { useToday } from '../useToday';
import { ConcernPicker } from './ConcernPicker';
import { EntryDatePicker } from './EntryDatePicker';
import { NoteField } from './NoteField';
import { ProductChecklist } from './ProductChecklist';
import { RatingPicker } from './RatingPicker';
import { useEntryDraft } from './useEntryDraft';
import { useEntryWrites } from './useEntryWrites';

export function EntryForm({ params }: { params: StackParams['JournalEntry'] }): ReactElement {
  const navigation = useNavigation();
  const { device } = useServices();
  const today = useToday();
  const isUnlocked = useEntitlementStore((state) => hasProAccess(state.entitlement));
  const requirePro = useUpgradeStore((state) => state.requirePro);
  const { date, savedEntry, initialDraft, draft, ...form } = useEntryDraft(params);
  const { discardDialog, closeScreen } = useDiscardGuard(form.hasUnsavedChanges);
  const { isWriting, writeError, saveAndClose, deleteAndClose } = useEntryWrites(closeScreen);
  const [newEntryId] = useState(() => device.createId());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [confirmation, setConfirmation] = useState<'overwrite' | 'delete' | null>(null);

  const entry = buildEntry(draft, { id: savedEntry?.id ?? newEntryId, date });
  const isRatingMissing = isSubmitted && draft.rating === null;
  // The invalid field can be scrolled out of view, so the footer also names it.
  const validationMessage = isRatingMissing
    ? 'Pick a face to rate your skin, then save.'
    : 'Shorten the note, then save.';
  const errorMessage = isSubmitted && !entry ? validationMessage : writeError;
  const closeConfirmation = (): void => setConfirmation(null);

  function submitEntry(): void {
    setIsSubmitted(true);
    if (!entry) return;
    // Pro is checked here, so that a refund during an edit does not discard the draft.
    if (!savedEntry) requirePro('journal', () => saveAndClose(entry));
    else if (isUnlocked) setConfirmation('overwrite');
    // No continuation: iOS cannot open the overwrite dialog while the sheet closes.
    else requirePro('journal');
  }

  function confirmOverwrite(): void {
    closeConfirmation();
    if (entry) saveAndClose(entry);
  }

  function confirmDelete(): void {
    closeConfirmation();
    deleteAndClose(date);
  }

  return (
    <Screen
      hasInputs
      header={
        <Header
          title="Journal entry"
          onBack={() => navigation.goBack()}
          action={<EntryDatePicker date={date} today={today} onChange={form.setDate} />}
        />
      }
      footer={
        <>
          {errorMessage && <ErrorBanner message={errorMessage} />}
          <Button label="Save" isLoading={isWriting} onPress={submitEntry} />
        </>
      }
    >
      <RatingPicker
        question={date < today ? 'How was your skin?' : 'How is your skin?'}
        caption={formatFullDate(date)}
        rating={draft.rating}
        isInvalid={isRatingMissing}
        onChange={(rating) => form.editDraft({ rating })}
      />
      <ConcernPicker
        concerns={draft.concerns}
        onChange={(concerns) => form.editDraft({ concerns })}
      />
      <NoteField note={draft.note} onChange={(note) => form.editDraft({ note })} />
      <ProductChecklist
        prefilledIds={initialDraft.productIds}
        selectedIds={draft.productIds}
        onToggle={form.toggleUsedProduct}
      />
      {savedEntry && (
        <Button
          label="Delete entry"
          icon="trash-outline"
          variant="destructiveText"
          isDisabled={isWriting}
          onPress={() => setConfirmation('delete')}
        />
      )}
      <Dialog
        isVisible={confirmation === 'overwrite'}
        onClose={closeConfirmation}
        title="Overwrite this day’s entry?"
        message={`You already logged ${formatFullDate(date)}. Saving replaces that entry.`}
        actions={[
          { label: 'Overwrite', onPress: confirmOverwrite },
          { label: 'Cancel', variant: 'text', onPress: closeConfirmation },
        ]}
      />
      <Dialog
        isVisible={confirmation === 'delete'}
        onClose={closeConfirmation}
        title="Delete this entry?"
        message={`${formatFullDate(date)} will be removed from your journal, trend and insights.`}
        actions={[
          { label: 'Delete', variant: 'destructive', onPress: confirmDelete },
          { label: 'Cancel', variant: 'text', onPress: closeConfirmation },
        ]}
      />
      {discardDialog}
    </Screen>
  );
}

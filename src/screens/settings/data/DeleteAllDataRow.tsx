import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/base/Dialog';
import { ListRow } from '@/components/base/ListRow';
import { TextField } from '@/components/base/TextField';
import { useDataStore, useToastStore } from '@/store/appContext';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDataRow(): ReactElement {
  const deleteAllData = useDataStore((state) => state.deleteAllData);
  const showToast = useToastStore((state) => state.showToast);
  const [status, setStatus] = useState<'closed' | 'confirming' | 'deleting' | 'failed'>('closed');
  const [confirmationText, setConfirmationText] = useState('');

  function openDialog(): void {
    setConfirmationText('');
    setStatus('confirming');
  }

  function closeDialog(): void {
    if (status !== 'deleting') setStatus('closed');
  }

  async function runDeletion(): Promise<void> {
    setStatus('deleting');
    try {
      await deleteAllData();
      setStatus('closed');
      showToast({ message: 'All data deleted' });
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete all data"
        titleColor="avoid"
        onPress={openDialog}
      />
      <Dialog
        isVisible={status !== 'closed'}
        onClose={closeDialog}
        title="Delete all data?"
        message="This erases your products, journal and settings for good. A Pro purchase and any backups you saved are kept."
        actions={[
          {
            label: 'Delete everything',
            variant: 'destructive',
            isDisabled: confirmationText.trim() !== CONFIRMATION_WORD,
            isLoading: status === 'deleting',
            onPress: () => void runDeletion(),
          },
          { label: 'Cancel', variant: 'text', onPress: closeDialog },
        ]}
      >
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmationText}
          onChangeText={setConfirmationText}
          error={status === 'failed' ? 'Couldn’t delete your data. Try again' : null}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Dialog>
    </>
  );
}

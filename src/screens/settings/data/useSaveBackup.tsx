import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/base/Banner';
import { Dialog } from '@/components/base/Dialog';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backup';
import { useDataStore } from '@/store/appContext';
import type { SavedBackup } from '@/store/dataStore';

import { BackupSummary } from './BackupSummary';

const SAVED_NOTICE = {
  icon: 'checkmark-circle-outline',
  title: 'Backup created',
  message:
    'Keep the file somewhere safe, off this phone. If you didn’t choose a place for it, save a backup again.',
} as const;

const FAILED_NOTICE = {
  icon: 'alert-circle-outline',
  title: 'Couldn’t make a backup',
  message: 'Your data hasn’t changed. Check that this phone has free space, then try again.',
} as const;

interface SaveBackupFlow {
  /** From 0 to 1 while a backup is being made, otherwise null. */
  progress: number | null;
  startBackup: () => void;
  /** The caller renders it. It opens after the share sheet, which iOS cannot show beside it. */
  resultDialog: ReactElement;
}

export function useSaveBackup(): SaveBackupFlow {
  const saveBackup = useDataStore((state) => state.saveBackup);
  const [progress, setProgress] = useState<number | null>(null);
  const [savedBackup, setSavedBackup] = useState<SavedBackup | null>(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = (): void => setIsDialogVisible(false);

  async function runBackup(): Promise<void> {
    setProgress(0);
    setSavedBackup(await saveBackup(setProgress).catch(() => null));
    setProgress(null);
    setIsDialogVisible(true);
  }

  return {
    progress,
    startBackup: () => void runBackup(),
    resultDialog: (
      <Dialog
        {...(savedBackup ? SAVED_NOTICE : FAILED_NOTICE)}
        isVisible={isDialogVisible}
        onClose={closeDialog}
        actions={[{ label: savedBackup ? 'Done' : 'Close', onPress: closeDialog }]}
      >
        {savedBackup && <BackupSummary backup={savedBackup.backup} />}
        {savedBackup?.exceedsSizeLimit && (
          <Banner
            tone="caution"
            icon="warning"
            message={`This file holds all your data, but it’s over ${MAX_BACKUP_MEGABYTES}\u00A0MB, so this version of Dewlayer can’t restore it.`}
          />
        )}
      </Dialog>
    ),
  };
}

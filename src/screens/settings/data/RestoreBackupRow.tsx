import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import type { Backup } from '@/domain/backup/backup';
import { useDataStore, useToastStore } from '@/store/appContext';
import { useTheme } from '@/theme/theme';

import { RestoreDialog, type RestoreStep } from './RestoreDialog';

export function RestoreBackupRow(): ReactElement {
  const { colors } = useTheme();
  const pickBackup = useDataStore((state) => state.pickBackup);
  const restoreBackup = useDataStore((state) => state.restoreBackup);
  const showToast = useToastStore((state) => state.showToast);
  const [isPicking, setIsPicking] = useState(false);
  // The step outlives the dialog's visibility, so that the content stays while it fades out.
  const [step, setStep] = useState<RestoreStep | null>(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    const result = await pickBackup().catch((): RestoreStep => ({
      status: 'refused',
      reason: 'readFailed',
    }));
    setIsPicking(false);
    if (result === null) return;
    setStep(result);
    setIsDialogVisible(true);
  }

  async function runRestore(backup: Backup): Promise<void> {
    const showProgress = (progress: number): void =>
      setStep({ status: 'restoring', backup, progress });
    showProgress(0);
    try {
      await restoreBackup(backup, showProgress);
      setIsDialogVisible(false);
      showToast({ message: 'Backup restored' });
    } catch {
      setStep({ status: 'failed', backup });
    }
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Restore a backup"
        subtitle={isPicking ? 'Opening the file…' : undefined}
        trailing={isPicking ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
        isDisabled={isPicking}
        onPress={() => void pickFile()}
      />
      {step && (
        <RestoreDialog
          step={step}
          isVisible={isDialogVisible}
          isPicking={isPicking}
          onClose={() => setIsDialogVisible(false)}
          onPick={() => void pickFile()}
          onRestore={(backup) => void runRestore(backup)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Dialog } from '@/components/base/Dialog';
import { ProgressBar } from '@/components/base/ProgressBar';
import { ErrorBanner } from '@/components/state/ErrorBanner';
import type { Backup } from '@/domain/backup/backup';

import { BackupSummary } from './BackupSummary';
import { REFUSAL_NOTICES, type RefusalReason } from './refusalNotices';

export type RestoreStep =
  | { status: 'refused'; reason: RefusalReason; detail?: string }
  | { status: 'valid' | 'failed'; backup: Backup }
  | { status: 'restoring'; backup: Backup; progress: number };

interface RestoreDialogProps {
  step: RestoreStep;
  isVisible: boolean;
  isPicking: boolean;
  onClose: () => void;
  onPick: () => void;
  onRestore: (backup: Backup) => void;
}

/** Every step returns one Dialog at the root, so that React keeps the same native modal. */
export function RestoreDialog({
  step,
  isVisible,
  isPicking,
  onClose,
  onPick,
  onRestore,
}: RestoreDialogProps): ReactElement {
  if (step.status === 'refused') {
    return (
      <Dialog
        {...REFUSAL_NOTICES[step.reason]}
        icon="alert-circle-outline"
        isVisible={isVisible}
        onClose={onClose}
        actions={[
          { label: 'Choose another file', isLoading: isPicking, onPress: onPick },
          { label: 'Close', variant: 'text', onPress: onClose },
        ]}
      >
        {step.detail && (
          <AppText variant="caption" color="textSecondary">
            Found at: {step.detail}
          </AppText>
        )}
        <Banner tone="safe" icon="shield-checkmark" message="Nothing on this phone has changed." />
      </Dialog>
    );
  }

  if (step.status === 'restoring') {
    return (
      <Dialog
        icon="download-outline"
        title="Restoring your backup"
        message="Your current data stays in place until the whole backup is ready."
        isVisible={isVisible}
        onClose={() => undefined}
        actions={[]}
      >
        <ProgressBar label="Restore progress" fraction={step.progress} />
      </Dialog>
    );
  }

  return (
    <Dialog
      icon="download-outline"
      title="Restore this backup?"
      message="It replaces the products, journal and settings on this phone. This can’t be undone."
      isVisible={isVisible}
      onClose={onClose}
      actions={[
        { label: 'Replace my data', variant: 'destructive', onPress: () => onRestore(step.backup) },
        { label: 'Cancel', variant: 'text', onPress: onClose },
      ]}
    >
      {step.status === 'failed' && (
        <ErrorBanner message="Couldn’t restore, and nothing has changed. Free up some space and try again." />
      )}
      <BackupSummary backup={step.backup} />
    </Dialog>
  );
}

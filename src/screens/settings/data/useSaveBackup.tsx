import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backup';
import { useDataStore } from '@/store/appContext';
import type { SavedBackup } from '@/store/dataStore';
import { SPACING } from '@/theme/metrics';

import { BackupSummary } from './BackupSummary';

const SAVED_NOTICE = {
  tone: 'synergy',
  icon: 'checkmark-circle',
  title: 'Backup created',
  message:
    'Keep the file somewhere safe, off this phone. If you didn’t choose a place for it, save a backup again.',
} as const;

const FAILED_NOTICE = {
  tone: 'avoid',
  icon: 'alert-circle',
  title: 'Couldn’t make a backup',
  message: 'Your data hasn’t changed. Check that this phone has free space, then try again.',
} as const;

interface SaveBackupFlow {
  /** From 0 to 1 while a backup is being made, otherwise null. */
  progress: number | null;
  hasFailed: boolean;
  startBackup: () => void;
  /** Not a dialog: iOS can resolve the share with its sheet still open, and then shows no modal. */
  resultNotice: ReactElement | false;
}

export function useSaveBackup(): SaveBackupFlow {
  const saveBackup = useDataStore((state) => state.saveBackup);
  const [progress, setProgress] = useState<number | null>(null);
  const [savedBackup, setSavedBackup] = useState<SavedBackup | null>(null);
  const [hasResult, setHasResult] = useState(false);
  const notice = savedBackup ? SAVED_NOTICE : FAILED_NOTICE;
  useAnnouncement(hasResult ? notice.title : null);

  async function runBackup(): Promise<void> {
    setHasResult(false);
    setProgress(0);
    setSavedBackup(await saveBackup(setProgress).catch(() => null));
    setProgress(null);
    setHasResult(true);
  }

  return {
    progress,
    hasFailed: hasResult && !savedBackup,
    startBackup: () => void runBackup(),
    resultNotice: hasResult && (
      <View style={styles.result}>
        <Banner {...notice} />
        {savedBackup && <BackupSummary backup={savedBackup.backup} />}
        {savedBackup?.exceedsSizeLimit && (
          <Banner
            tone="caution"
            icon="warning"
            message={`This file holds all your data, but it’s over ${MAX_BACKUP_MEGABYTES}\u00A0MB, so this version of Dewlayer can’t restore it.`}
          />
        )}
        <Button
          label={savedBackup ? 'Done' : 'Close'}
          variant="text"
          onPress={() => setHasResult(false)}
        />
      </View>
    ),
  };
}

const styles = StyleSheet.create({ result: { gap: SPACING.sm } });

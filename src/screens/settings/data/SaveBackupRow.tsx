import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { ProgressBar } from '@/components/base/ProgressBar';
import { formatBackupDate } from '@/domain/backup/formatBackupDate';
import { useSettingsStore } from '@/store/appContext';

import { useSaveBackup } from './useSaveBackup';

export function SaveBackupRow(): ReactElement {
  const lastBackupAt = useSettingsStore((state) => state.settings.lastBackupAt);
  const { progress, hasFailed, startBackup, resultNotice } = useSaveBackup();
  const isSaving = progress !== null;
  const lastBackup = lastBackupAt
    ? `Last backup ${formatBackupDate(lastBackupAt)}`
    : 'No backup yet';
  // The notice below the row can be outside the viewport.
  const status = hasFailed ? 'Not saved' : lastBackup;
  return (
    <>
      <ListRow
        icon="share-outline"
        title="Save a backup"
        subtitle={isSaving ? 'Preparing…' : status}
        trailing={
          isSaving ? (
            <View style={styles.progress}>
              <ProgressBar label="Preparing the backup" fraction={progress} />
            </View>
          ) : undefined
        }
        isDisabled={isSaving}
        onPress={startBackup}
      />
      {resultNotice}
    </>
  );
}

const styles = StyleSheet.create({ progress: { width: 72 } });

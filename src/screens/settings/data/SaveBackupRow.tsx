import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { ProgressBar } from '@/components/base/ProgressBar';
import { formatBackupDate } from '@/domain/backup/formatBackupDate';
import { useSettingsStore } from '@/store/appContext';

import { useSaveBackup } from './useSaveBackup';

export function SaveBackupRow(): ReactElement {
  const lastBackupAt = useSettingsStore((state) => state.settings.lastBackupAt);
  const { progress, startBackup, resultNotice } = useSaveBackup();
  const isSaving = progress !== null;
  const status = lastBackupAt ? `Last backup ${formatBackupDate(lastBackupAt)}` : 'No backup yet';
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

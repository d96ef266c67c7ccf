import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type AcknowledgedCounts,
  NO_ACKNOWLEDGED_COUNTS,
} from '@/domain/backup/acknowledgedCounts';
import { type Backup, createBackup, MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backup';
import { parseBackup, type ParsedBackup } from '@/domain/backup/parseBackup';
import { EMPTY_USER_DATA, type UserData } from '@/domain/backup/userData';
import { toLocalDate } from '@/domain/calendar/localDate';
import type { Services } from '@/services/Services';
import type { LaunchData, Repository } from '@/storage/createRepository';
import type { RootFailure } from '@/storage/generations';

import type { EntitlementStore } from './entitlementStore';
import type { JournalStore } from './journalStore';
import type { ProductStore } from './productStore';
import type { RunnerStore } from './runnerStore';
import type { SettingsStore } from './settingsStore';

export type DataFailure = 'readFailed' | RootFailure;

type ProgressListener = (fraction: number) => void;

export interface SavedBackup {
  backup: Backup;
  exceedsSizeLimit: boolean;
}

export interface DataState {
  status: 'loading' | 'ready' | DataFailure;
  acknowledgedCounts: AcknowledgedCounts;
  /** Never rejects. A retry keeps the failure status until it has a result. */
  loadData: () => Promise<void>;
  /** Leaves the 'rootMissing' status by adopting the stored data. */
  recoverData: () => Promise<void>;
  /** A kind of record that `counts` omits keeps its acknowledged count. */
  acknowledgeUnreadableRecords: (counts: Partial<AcknowledgedCounts>) => Promise<void>;
  /** Resolves when the share sheet closes. */
  saveBackup: (onProgress?: ProgressListener) => Promise<SavedBackup>;
  /** Resolves to null when the user cancels. It changes no data. */
  pickBackup: () => Promise<ParsedBackup | null>;
  /** Replaces all user data or none of it, and keeps the entitlement. */
  restoreBackup: (userData: UserData, onProgress?: ProgressListener) => Promise<void>;
  deleteAllData: () => Promise<void>;
}

export type DataStore = StoreApi<DataState>;

interface Dependencies {
  repository: Repository;
  services: Pick<Services, 'backupFiles' | 'notifications'>;
  entitlement: EntitlementStore;
  products: ProductStore;
  settings: SettingsStore;
  journal: JournalStore;
  runner: RunnerStore;
}

export function createDataStore(dependencies: Dependencies): DataStore {
  const { repository, services, entitlement, products, settings, journal, runner } = dependencies;

  /** A failure is ignored: the next launch retries, and the system also empties the cache. */
  function removeTemporaryFiles(): Promise<unknown> {
    return Promise.allSettled([services.backupFiles.removeTemporaryFiles()]);
  }

  return createStore<DataState>()((set, get) => {
    async function resetStores(launchData: LaunchData): Promise<void> {
      products.getState().setCatalog(launchData.catalog);
      settings.setState(launchData.storedSettings);
      journal.setState(journal.getInitialState());
      set({ acknowledgedCounts: launchData.acknowledgedCounts });
      await runner.getState().loadRun();
    }

    return {
      status: 'loading',
      acknowledgedCounts: NO_ACKNOWLEDGED_COUNTS,

      loadData: async () => {
        try {
          const result = await repository.open();
          if (result.status !== 'opened') {
            set({ status: result.status });
            return;
          }
          await entitlement.getState().loadEntitlement();
          await resetStores(result.launchData);
        } catch {
          set({ status: 'readFailed' });
          return;
        }
        set({ status: 'ready' });
        await removeTemporaryFiles();
      },

      recoverData: async () => {
        await repository.rebuildRoot();
        await get().loadData();
      },

      acknowledgeUnreadableRecords: async (counts) => {
        const acknowledgedCounts = { ...get().acknowledgedCounts, ...counts };
        await repository.writeAcknowledgedCounts(acknowledgedCounts);
        set({ acknowledgedCounts });
      },

      saveBackup: async (onProgress) => {
        const { userData, unreadableRecordCount } = await repository.readUserData(onProgress);
        const now = new Date();
        const backup = createBackup(userData, unreadableRecordCount, now);
        const text = JSON.stringify(backup);
        await services.backupFiles.shareFile(`dewlayer-backup-${toLocalDate(now)}.json`, text);
        // The file is already shared, so failing to store its date does not fail the backup.
        await Promise.allSettled([
          settings.getState().updateSettings(() => ({ lastBackupAt: backup.createdAt })),
        ]);
        const byteCount = new TextEncoder().encode(text).length;
        return { backup, exceedsSizeLimit: byteCount > MAX_BACKUP_BYTE_COUNT };
      },

      pickBackup: async () => {
        const file = await services.backupFiles.pickFile(MAX_BACKUP_BYTE_COUNT);
        if (file.status === 'cancelled') return null;
        if (file.status === 'tooLarge') return { status: 'refused', reason: 'tooLarge' };
        return parseBackup(file.bytes);
      },

      restoreBackup: async (userData, onProgress) => {
        await resetStores(await repository.replaceUserData(userData, onProgress));
      },

      deleteAllData: async () => {
        await resetStores(await repository.replaceUserData(EMPTY_USER_DATA));
        // The data is already erased, so a failed cancellation does not fail the deletion.
        await Promise.allSettled([services.notifications.cancelAll(), removeTemporaryFiles()]);
      },
    };
  });
}

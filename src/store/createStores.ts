import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';
import { createRepository } from '@/storage/createRepository';

import { createDataStore, type DataState } from './dataStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createJournalStore, type JournalState } from './journalStore';
import { createNotificationStore, type NotificationState } from './notificationStore';
import { createProductStore, type ProductState } from './productStore';
import { createRoutineSelectionStore, type RoutineSelectionState } from './routineSelectionStore';
import { createRunnerStore, type RunnerState } from './runnerStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';
import { createUpgradeStore, type UpgradeState } from './upgradeStore';

export interface StoreStates {
  data: DataState;
  entitlement: EntitlementState;
  journal: JournalState;
  notifications: NotificationState;
  products: ProductState;
  routineSelection: RoutineSelectionState;
  runner: RunnerState;
  settings: SettingsState;
  toast: ToastState;
  upgrade: UpgradeState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

/** Creates the state of one launch of the app. */
export function createStores(
  services: Pick<Services, 'backupFiles' | 'billing' | 'notifications' | 'storage'>,
): Stores {
  const repository = createRepository(services.storage);
  const entitlement = createEntitlementStore({ repository, services });
  const products = createProductStore({ repository, entitlement });
  const settings = createSettingsStore({ repository });
  const journal = createJournalStore({ repository });
  const runner = createRunnerStore({ repository, services, products, settings, entitlement });
  return {
    data: createDataStore({
      repository,
      services,
      entitlement,
      products,
      settings,
      journal,
      runner,
    }),
    entitlement,
    journal,
    notifications: createNotificationStore({ services }),
    products,
    routineSelection: createRoutineSelectionStore(),
    runner,
    settings,
    toast: createToastStore(),
    upgrade: createUpgradeStore({ entitlement }),
  };
}

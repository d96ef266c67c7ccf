import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { Repository } from '@/storage/createRepository';

export interface SettingsState {
  settings: Settings;
  unreadableRecordCount: number;
  /** `getChanges` receives the settings after every earlier update. */
  updateSettings: (getChanges: (current: Settings) => Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ repository }: { repository: Repository }): SettingsStore {
  return createStore<SettingsState>()((set) => ({
    settings: DEFAULT_SETTINGS,
    unreadableRecordCount: 0,
    updateSettings: async (getChanges) => {
      set({ settings: await repository.updateSettings(getChanges) });
    },
  }));
}

import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Services } from '@/services/Services';

import type { Stores, StoreStates } from './createStores';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no value: the component is outside <App>.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function createStoreHook<Name extends keyof StoreStates>(name: Name): StoreHook<StoreStates[Name]> {
  return function useNamedStore(selector) {
    const store: StoreApi<StoreStates[Name]> = useAppContext().stores[name];
    return useStore(store, selector);
  };
}

export const useDataStore = createStoreHook('data');
export const useEntitlementStore = createStoreHook('entitlement');
export const useJournalStore = createStoreHook('journal');
export const useNotificationStore = createStoreHook('notifications');
export const useProductStore = createStoreHook('products');
export const useRoutineSelectionStore = createStoreHook('routineSelection');
export const useRunnerStore = createStoreHook('runner');
export const useSettingsStore = createStoreHook('settings');
export const useToastStore = createStoreHook('toast');
export const useUpgradeStore = createStoreHook('upgrade');

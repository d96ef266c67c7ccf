import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasProAccess, type ProFeature } from '@/domain/entitlement/proAccess';

import type { BillingOutcome, EntitlementStore } from './entitlementStore';

export type Price =
  { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; formattedPrice: string };

type BillingAction = 'buy' | 'restore';

export interface UpgradeState {
  isSheetOpen: boolean;
  /** The locked feature that opened the sheet. */
  requestedFeature: ProFeature | null;
  price: Price;
  activeAction: BillingAction | null;
  /** The last action started since the sheet opened, and its result once it has ended. */
  lastAction: BillingAction | null;
  outcome: BillingOutcome | null;
  /** Calls `onUnlocked` at once, or opens the sheet and calls it when that closes with Pro. */
  requirePro: (feature: ProFeature, onUnlocked?: () => void) => void;
  openSheet: () => void;
  closeSheet: () => void;
  /** Resolves with `null`, and does nothing, while another action is active. */
  runAction: (action: BillingAction) => Promise<BillingOutcome | null>;
}

export type UpgradeStore = StoreApi<UpgradeState>;

interface Dependencies {
  entitlement: EntitlementStore;
}

export function createUpgradeStore({ entitlement }: Dependencies): UpgradeStore {
  let continuation: (() => void) | undefined;

  return createStore<UpgradeState>((set, get) => {
    function isUnlocked(): boolean {
      return hasProAccess(entitlement.getState().entitlement);
    }

    /** A loaded price stays visible during a reload. */
    async function loadPrice(): Promise<void> {
      if (get().price.status === 'unavailable') set({ price: { status: 'loading' } });
      const formattedPrice = await entitlement.getState().fetchPrice();
      const price: Price =
        formattedPrice === null ? { status: 'unavailable' } : { status: 'ready', formattedPrice };
      set({ price });
    }

    function showSheet(requestedFeature: ProFeature | null, onUnlocked?: () => void): void {
      continuation = onUnlocked;
      set({ isSheetOpen: true, requestedFeature, lastAction: null, outcome: null });
      void loadPrice();
    }

    return {
      isSheetOpen: false,
      requestedFeature: null,
      price: { status: 'loading' },
      activeAction: null,
      lastAction: null,
      outcome: null,

      requirePro: (feature, onUnlocked) => {
        if (isUnlocked()) onUnlocked?.();
        else showSheet(feature, onUnlocked);
      },

      openSheet: () => showSheet(null),

      closeSheet: () => {
        if (!get().isSheetOpen) return;
        set({ isSheetOpen: false });
        if (isUnlocked()) continuation?.();
      },

      runAction: async (action) => {
        if (get().activeAction !== null) return null;
        set({ activeAction: action, lastAction: action, outcome: null });
        if (get().price.status === 'unavailable') void loadPrice();

        const { buyPro, restorePurchase } = entitlement.getState();
        const outcome = await (action === 'buy' ? buyPro() : restorePurchase());
        set({ activeAction: null, outcome });
        return outcome;
      },
    };
  });
}

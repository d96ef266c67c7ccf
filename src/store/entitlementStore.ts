import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyOwnership } from '@/domain/entitlement/applyOwnership';
import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement/entitlement';
import type { Ownership } from '@/domain/entitlement/ownership';
import { type CheckoutResult, STORE_TIMEOUT_MS } from '@/services/billing/BillingService';
import type { Services } from '@/services/Services';
import { withTimeout } from '@/services/withTimeout';
import type { Repository } from '@/storage/createRepository';

export type BillingOutcome =
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'pending'
  | 'cancelled'
  | 'declined'
  | 'unreachable';

/** No action rejects: a store error keeps the cached entitlement. */
export interface EntitlementState {
  entitlement: Entitlement;
  isPurchasePending: boolean;
  /** Reads the cache only, so the store never delays the first screen. */
  loadEntitlement: () => Promise<void>;
  /** Asks the store without a prompt. */
  refreshEntitlement: () => Promise<void>;
  /** Resolves with `null` when the store is unreachable. */
  fetchPrice: () => Promise<string | null>;
  buyPro: () => Promise<BillingOutcome>;
  restorePurchase: () => Promise<BillingOutcome>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

interface Dependencies {
  repository: Pick<Repository, 'readEntitlement' | 'writeEntitlement'>;
  services: Pick<Services, 'billing'>;
}

const PURCHASE_OUTCOMES: Record<CheckoutResult['status'], BillingOutcome> = {
  owned: 'purchased',
  pending: 'pending',
  cancelled: 'cancelled',
  declined: 'declined',
  notOwned: 'declined',
  missing: 'unreachable',
  unknown: 'unreachable',
};

const RESTORE_OUTCOMES: Record<CheckoutResult['status'], BillingOutcome> = {
  ...PURCHASE_OUTCOMES,
  owned: 'restored',
  notOwned: 'nothingToRestore',
  missing: 'nothingToRestore',
};

export function createEntitlementStore({ repository, services }: Dependencies): EntitlementStore {
  const { billing } = services;
  let grantCount = 0;

  return createStore<EntitlementState>((set, get) => {
    async function saveOwnership(ownership: Ownership): Promise<void> {
      if (ownership.status === 'unknown') return;
      if (ownership.status === 'owned') grantCount += 1;

      // State changes before the write, because the app store holds the record: a failed write
      // must not withhold a paid feature. The next refresh repeats the write.
      const previousEntitlement = get().entitlement;
      const entitlement = applyOwnership(previousEntitlement, ownership, new Date());
      set({ entitlement, isPurchasePending: ownership.status === 'pending' });
      if (entitlement !== previousEntitlement) {
        await repository.writeEntitlement(entitlement).catch(() => undefined);
      }

      if (ownership.status === 'owned' && !ownership.isAcknowledged) {
        // After a failure the purchase is still unacknowledged, so the next refresh retries.
        billing.acknowledgePurchase(ownership.purchaseToken).catch(() => undefined);
      }
    }

    /** Saves the answer whenever it arrives, unless a later grant has made it obsolete. */
    async function requestOwnership(
      request: () => Promise<CheckoutResult>,
    ): Promise<CheckoutResult['status']> {
      const initialGrantCount = grantCount;
      const result = await request().catch((): Ownership => ({ status: 'unknown' }));
      const isObsolete = grantCount !== initialGrantCount && result.status !== 'owned';
      if (result.status !== 'cancelled' && result.status !== 'declined' && !isObsolete) {
        await saveOwnership(result);
      }
      return result.status;
    }

    return {
      entitlement: FREE_ENTITLEMENT,
      isPurchasePending: false,

      loadEntitlement: async () => {
        const entitlement = await repository.readEntitlement().catch(() => null);
        if (entitlement) set({ entitlement });
      },

      refreshEntitlement: async () => {
        await requestOwnership(billing.getEntitlement);
      },

      fetchPrice: () => withTimeout(billing.getPrice(), STORE_TIMEOUT_MS).catch(() => null),

      buyPro: async () => {
        // The price query carries the timeout, which cannot apply to the payment sheet.
        if ((await get().fetchPrice()) === null) return 'unreachable';
        return PURCHASE_OUTCOMES[await requestOwnership(billing.buyPro)];
      },

      restorePurchase: async () => {
        // The query carries the timeout, and avoids a sign-in prompt when it finds the purchase.
        const query = requestOwnership(billing.getEntitlement);
        const status = await withTimeout(query, STORE_TIMEOUT_MS).catch(() => null);
        if (status === null) return 'unreachable';
        if (status === 'owned') return 'restored';
        return RESTORE_OUTCOMES[await requestOwnership(billing.restore)];
      },
    };
  });
}

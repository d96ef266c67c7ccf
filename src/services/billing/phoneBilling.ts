import { Platform } from 'react-native';

import type { Ownership } from '@/domain/entitlement/ownership';

import { getStoreBillingModule, type StorePurchase } from '../../../modules/store-billing';
import { withTimeout } from '../withTimeout';
import { type BillingService, type CheckoutResult, STORE_TIMEOUT_MS } from './BillingService';

const PRO_PRODUCT_ID = 'dewlayer_pro';

/** Returns `null` for an empty list, whose meaning depends on the platform and the call. */
function findOwnership(purchases: StorePurchase[]): Ownership | null {
  if (purchases.length === 0) return null;

  const purchase = purchases.find(({ state }) => state === 'purchased');
  if (purchase) {
    const { token, isAcknowledged } = purchase;
    return { status: 'owned', purchaseToken: token, isAcknowledged };
  }
  if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
  if (purchases.every(({ state }) => state === 'revoked')) return { status: 'notOwned' };
  return { status: 'unknown' };
}

export function createPhoneBilling(): BillingService {
  const storeModule = getStoreBillingModule();

  async function queryOwnership(): Promise<Ownership | null> {
    const purchases = await storeModule.queryPurchases(PRO_PRODUCT_ID);
    // StoreKit redelivers a revoked transaction until it is finished. The next query retries.
    void Promise.allSettled(
      purchases
        .filter(({ state, isAcknowledged }) => state === 'revoked' && !isAcknowledged)
        .map(({ token }) => storeModule.acknowledgePurchase(token)),
    );
    return findOwnership(purchases);
  }

  async function getEntitlement(): Promise<Ownership> {
    const ownership = await queryOwnership();
    if (ownership) return ownership;

    // StoreKit reports a refund explicitly, so only Google Play's empty list is evidence of one.
    const isMissing = Platform.OS === 'android' && (await storeModule.isOnline());
    return { status: isMissing ? 'missing' : 'unknown' };
  }

  async function buyPro(): Promise<CheckoutResult> {
    const { outcome, purchases } = await storeModule.purchaseProduct(PRO_PRODUCT_ID);
    if (outcome === 'completed') return findOwnership(purchases) ?? { status: 'unknown' };
    if (outcome === 'alreadyOwned') return withTimeout(getEntitlement(), STORE_TIMEOUT_MS);
    return { status: outcome };
  }

  async function restore(): Promise<CheckoutResult> {
    // Google Play has no sync call: the query is its restore.
    if (Platform.OS === 'android') return withTimeout(getEntitlement(), STORE_TIMEOUT_MS);

    if ((await storeModule.syncPurchases()) === 'cancelled') return { status: 'cancelled' };
    return (await withTimeout(queryOwnership(), STORE_TIMEOUT_MS)) ?? { status: 'notOwned' };
  }

  return {
    getPrice: () => storeModule.loadProduct(PRO_PRODUCT_ID),
    buyPro,
    restore,
    getEntitlement,
    acknowledgePurchase: (purchaseToken) => storeModule.acknowledgePurchase(purchaseToken),
    addChangeListener: (listener) => {
      const subscription = storeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

import type { Entitlement } from '@/domain/entitlement/entitlement';
import { STORE_TIMEOUT_MS } from '@/services/billing/BillingService';
import { createRepository, type Repository } from '@/storage/createRepository';

import { FakeBilling } from '../../dev/FakeBilling';
import { FakeStorage } from '../../test/FakeStorage';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';

const NOW = '2027-01-10T09:00:00.000Z';
const CACHED_PRO: Entitlement = { isPro: true, purchaseToken: 'fake-token', verifiedAt: NOW };

let billing: FakeBilling;
let repository: Repository;
let store: EntitlementStore;

function isPro(): boolean {
  return store.getState().entitlement.isPro;
}

async function loadCachedPro(): Promise<void> {
  await repository.writeEntitlement(CACHED_PRO);
  await store.getState().loadEntitlement();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  billing = new FakeBilling();
  repository = createRepository(new FakeStorage());
  store = createEntitlementStore({ repository, services: { billing } });
});

afterEach(() => jest.useRealTimers());

describe('loadEntitlement', () => {
  it('reads the cache without waiting for the store', async () => {
    billing.delayMs = 60_000;
    await loadCachedPro();
    expect(store.getState().entitlement).toEqual(CACHED_PRO);
  });

  it('starts as free when the cache cannot be read', async () => {
    jest.spyOn(repository, 'readEntitlement').mockRejectedValue(new Error('read failed'));
    await store.getState().loadEntitlement();
    expect(isPro()).toBe(false);
  });
});

describe('refreshEntitlement', () => {
  it('keeps the cached entitlement when the store is unreachable', async () => {
    await loadCachedPro();
    billing.isUnreachable = true;
    await store.getState().refreshEntitlement();
    expect(store.getState().entitlement).toEqual(CACHED_PRO);
  });

  it('clears Pro in state and cache after a refund', async () => {
    await loadCachedPro();
    await store.getState().refreshEntitlement();
    expect(isPro()).toBe(false);
    expect(await repository.readEntitlement()).toEqual({ isPro: false, verifiedAt: NOW });
  });

  it('ignores a slow answer from before the purchase', async () => {
    billing.delayMs = 5_000;
    const refresh = store.getState().refreshEntitlement();
    billing.delayMs = 0;
    await store.getState().buyPro();

    await jest.advanceTimersByTimeAsync(5_000);
    await refresh;

    expect(isPro()).toBe(true);
  });

  it('retries a failed acknowledgement', async () => {
    jest.spyOn(billing, 'acknowledgePurchase').mockRejectedValueOnce(new Error('disconnected'));
    await store.getState().buyPro();
    expect(billing.isAcknowledged).toBe(false);

    await store.getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(0);

    expect(billing.isAcknowledged).toBe(true);
  });
});

describe('buyPro', () => {
  it('caches the purchase', async () => {
    expect(await store.getState().buyPro()).toBe('purchased');
    expect(await repository.readEntitlement()).toEqual(CACHED_PRO);
  });

  it('acknowledges the purchase after caching it', async () => {
    const write = jest.spyOn(repository, 'writeEntitlement');
    const acknowledge = jest.spyOn(billing, 'acknowledgePurchase');
    await store.getState().buyPro();
    expect(acknowledge).toHaveBeenCalledWith('fake-token');
    expect(write.mock.invocationCallOrder[0]).toBeLessThan(acknowledge.mock.invocationCallOrder[0]);
  });

  it('unlocks Pro when the cache cannot be written', async () => {
    jest.spyOn(repository, 'writeEntitlement').mockRejectedValue(new Error('disk full'));
    expect(await store.getState().buyPro()).toBe('purchased');
    expect(isPro()).toBe(true);
  });

  it('times out on a slow store', async () => {
    billing.delayMs = STORE_TIMEOUT_MS + 1;
    const outcome = store.getState().buyPro();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await outcome).toBe('unreachable');
  });

  it('opens no payment sheet when the store answers after the timeout', async () => {
    billing.delayMs = STORE_TIMEOUT_MS + 1;
    void store.getState().buyPro();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(billing.paymentSheetCount).toBe(0);
  });

  it('does not time out the payment sheet', async () => {
    billing.paymentDurationMs = 120_000;
    const outcome = store.getState().buyPro();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await outcome).toBe('purchased');
  });

  it.each(['cancelled', 'declined'] as const)('changes nothing when %s', async (paymentOutcome) => {
    billing.paymentOutcome = paymentOutcome;
    const initialState = store.getState();
    expect(await store.getState().buyPro()).toBe(paymentOutcome);
    expect(store.getState()).toBe(initialState);
  });

  it('neither grants nor acknowledges a pending payment', async () => {
    billing.paymentOutcome = 'pending';
    expect(await store.getState().buyPro()).toBe('pending');
    expect(store.getState()).toMatchObject({
      entitlement: { isPro: false },
      isPurchasePending: true,
    });
    expect(billing.isAcknowledged).toBe(false);
  });
});

describe('restorePurchase', () => {
  it('finds a purchase that needs a sync', async () => {
    billing.isOwned = true;
    billing.isSynced = false;
    expect(await store.getState().restorePurchase()).toBe('restored');
    expect(store.getState().entitlement).toEqual(CACHED_PRO);
  });

  it('skips the sign-in prompt when the query finds the purchase', async () => {
    billing.isOwned = true;
    const restore = jest.spyOn(billing, 'restore');
    expect(await store.getState().restorePurchase()).toBe('restored');
    expect(restore).not.toHaveBeenCalled();
  });

  it('reports that the account has no purchase', async () => {
    expect(await store.getState().restorePurchase()).toBe('nothingToRestore');
  });

  it('keeps the cached entitlement when the store is unreachable', async () => {
    await loadCachedPro();
    billing.isUnreachable = true;
    expect(await store.getState().restorePurchase()).toBe('unreachable');
    expect(isPro()).toBe(true);
  });

  it('applies an answer that arrives after the timeout', async () => {
    billing.isOwned = true;
    billing.delayMs = STORE_TIMEOUT_MS + 5_000;
    const outcome = store.getState().restorePurchase();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    expect(await outcome).toBe('unreachable');

    await jest.advanceTimersByTimeAsync(5_000);

    expect(isPro()).toBe(true);
  });
});

import { Platform } from 'react-native';

import {
  getStoreBillingModule,
  type StoreBillingModule,
  type StorePurchase,
} from '../../../modules/store-billing';
import { TimeoutError } from '../withTimeout';
import { type BillingService, STORE_TIMEOUT_MS } from './BillingService';
import { createPhoneBilling } from './phoneBilling';

jest.mock('../../../modules/store-billing');

const OWNED = { status: 'owned', purchaseToken: 'purchased-token', isAcknowledged: false };

let storeModule: jest.Mocked<StoreBillingModule>;
let billing: BillingService;

function createPurchases(...states: StorePurchase['state'][]): StorePurchase[] {
  return states.map((state) => ({ token: `${state}-token`, state, isAcknowledged: false }));
}

beforeEach(() => {
  jest.useFakeTimers();
  storeModule = {
    loadProduct: jest.fn().mockResolvedValue('9,99 €'),
    purchaseProduct: jest.fn(),
    queryPurchases: jest.fn().mockResolvedValue([]),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue('synced'),
    isOnline: jest.fn().mockResolvedValue(true),
    addListener: jest.fn(),
  };
  jest.mocked(getStoreBillingModule).mockReturnValue(storeModule);
  billing = createPhoneBilling();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('getPrice', () => {
  it('returns the formatted price of dewlayer_pro', async () => {
    await expect(billing.getPrice()).resolves.toBe('9,99 €');
    expect(storeModule.loadProduct).toHaveBeenCalledWith('dewlayer_pro');
  });
});

describe('buyPro', () => {
  it.each([
    ['purchased', OWNED],
    ['pending', { status: 'pending' }],
    ['unverified', { status: 'unknown' }],
  ] as const)('maps a completed flow with a %s purchase', async (state, expected) => {
    const purchases = createPurchases(state);
    storeModule.purchaseProduct.mockResolvedValue({ outcome: 'completed', purchases });
    await expect(billing.buyPro()).resolves.toEqual(expected);
  });

  it.each(['pending', 'cancelled', 'declined'] as const)('passes on %s', async (outcome) => {
    storeModule.purchaseProduct.mockResolvedValue({ outcome, purchases: [] });
    await expect(billing.buyPro()).resolves.toEqual({ status: outcome });
  });

  it('queries the purchase when it is already owned', async () => {
    storeModule.purchaseProduct.mockResolvedValue({ outcome: 'alreadyOwned', purchases: [] });
    storeModule.queryPurchases.mockResolvedValue(createPurchases('purchased'));
    await expect(billing.buyPro()).resolves.toEqual(OWNED);
  });

  it('rejects on a store error', async () => {
    storeModule.purchaseProduct.mockRejectedValue(new Error('responseCode=12'));
    await expect(billing.buyPro()).rejects.toThrow('responseCode=12');
  });
});

describe('getEntitlement', () => {
  it.each([
    [['purchased'], OWNED],
    [['revoked', 'purchased'], OWNED],
    [['pending'], { status: 'pending' }],
    [['revoked'], { status: 'notOwned' }],
    [['unverified'], { status: 'unknown' }],
    [['revoked', 'unverified'], { status: 'unknown' }],
  ] as const)('maps the purchases %j', async (states, expected) => {
    storeModule.queryPurchases.mockResolvedValue(createPurchases(...states));
    await expect(billing.getEntitlement()).resolves.toEqual(expected);
  });

  it('finishes a revoked transaction and no other', async () => {
    storeModule.queryPurchases.mockResolvedValue(createPurchases('revoked', 'purchased'));
    await billing.getEntitlement();
    expect(storeModule.acknowledgePurchase.mock.calls).toEqual([['revoked-token']]);
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('treats an empty list as unknown', async () => {
    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'unknown' });
  });

  it('does not prompt for a sign-in when it reads the entitlement', async () => {
    await billing.getEntitlement();
    expect(storeModule.syncPurchases).not.toHaveBeenCalled();
  });

  it('treats an empty list after a sync as definite', async () => {
    await expect(billing.restore()).resolves.toEqual({ status: 'notOwned' });
  });

  it('reports a dismissed sign-in prompt as cancelled', async () => {
    storeModule.syncPurchases.mockResolvedValue('cancelled');
    await expect(billing.restore()).resolves.toEqual({ status: 'cancelled' });
  });

  it('rejects when the sync fails', async () => {
    storeModule.syncPurchases.mockRejectedValue(new Error('networkError'));
    await expect(billing.restore()).rejects.toThrow('networkError');
  });

  it('does not time out the sign-in prompt', async () => {
    storeModule.syncPurchases.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve('synced'), 60_000)),
    );
    storeModule.queryPurchases.mockResolvedValue(createPurchases('purchased'));
    const result = billing.restore();
    await jest.advanceTimersByTimeAsync(60_000);
    await expect(result).resolves.toEqual(OWNED);
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('treats an empty list as missing while online', async () => {
    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'missing' });
  });

  it('treats an empty list as unknown while offline', async () => {
    storeModule.isOnline.mockResolvedValue(false);
    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'unknown' });
  });

  it('restores by querying', async () => {
    storeModule.queryPurchases.mockResolvedValue(createPurchases('purchased'));
    await expect(billing.restore()).resolves.toEqual(OWNED);
    expect(storeModule.syncPurchases).not.toHaveBeenCalled();
  });

  it('times out a restore that gets no answer', async () => {
    storeModule.queryPurchases.mockReturnValue(new Promise(() => undefined));
    const result = billing.restore();
    jest.advanceTimersByTime(STORE_TIMEOUT_MS);
    await expect(result).rejects.toBeInstanceOf(TimeoutError);
  });
});

describe('addChangeListener', () => {
  it('subscribes to the native event until it is removed', () => {
    const listener = jest.fn();
    const remove = jest.fn();
    storeModule.addListener.mockReturnValue({ remove });

    billing.addChangeListener(listener)();

    expect(storeModule.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

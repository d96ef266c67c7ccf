import { createRepository } from '@/storage/createRepository';

import { FakeBilling } from '../../dev/FakeBilling';
import { FakeStorage } from '../../test/FakeStorage';
import { createEntitlementStore } from './entitlementStore';
import { createUpgradeStore, type UpgradeStore } from './upgradeStore';

let billing: FakeBilling;
let store: UpgradeStore;
let onUnlocked: jest.Mock;

async function openSheet(): Promise<void> {
  store.getState().openSheet();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  billing = new FakeBilling();
  onUnlocked = jest.fn();
  const repository = createRepository(new FakeStorage());
  const entitlement = createEntitlementStore({ repository, services: { billing } });
  store = createUpgradeStore({ entitlement });
});

afterEach(() => jest.useRealTimers());

describe('requirePro', () => {
  it('continues at once with Pro', async () => {
    await store.getState().runAction('buy');
    store.getState().requirePro('runner', onUnlocked);
    expect(onUnlocked).toHaveBeenCalledTimes(1);
    expect(store.getState().isSheetOpen).toBe(false);
  });

  it('continues once when the sheet closes after a purchase', async () => {
    store.getState().requirePro('runner', onUnlocked);
    await store.getState().runAction('buy');
    store.getState().closeSheet();
    store.getState().closeSheet();
    expect(onUnlocked).toHaveBeenCalledTimes(1);
  });

  it('does not continue a dismissed request after a later purchase', async () => {
    store.getState().requirePro('runner', onUnlocked);
    store.getState().closeSheet();
    await openSheet();
    await store.getState().runAction('buy');
    store.getState().closeSheet();
    expect(onUnlocked).not.toHaveBeenCalled();
  });
});

describe('price', () => {
  it('reloads on Buy when it was unavailable', async () => {
    billing.isUnreachable = true;
    await openSheet();
    expect(store.getState().price).toEqual({ status: 'unavailable' });

    billing.isUnreachable = false;
    billing.paymentOutcome = 'cancelled';
    await store.getState().runAction('buy');

    expect(store.getState().price).toEqual({ status: 'ready', formattedPrice: '$9.99' });
  });

  it('becomes unavailable when a reload fails', async () => {
    await openSheet();
    billing.isUnreachable = true;
    await openSheet();
    expect(store.getState().price).toEqual({ status: 'unavailable' });
  });
});

describe('runAction', () => {
  it('opens one payment sheet for two concurrent calls', async () => {
    const { runAction } = store.getState();
    expect(await Promise.all([runAction('buy'), runAction('buy')])).toEqual(['purchased', null]);
    expect(billing.paymentSheetCount).toBe(1);
  });

  it('has its outcome cleared when the sheet reopens', async () => {
    await store.getState().runAction('restore');
    await openSheet();
    expect(store.getState().outcome).toBeNull();
  });
});

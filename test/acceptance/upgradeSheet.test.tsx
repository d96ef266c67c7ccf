import { fireEvent, screen } from '@testing-library/react-native';

import { STORE_TIMEOUT_MS } from '@/services/billing/BillingService';

import type { FakeBilling } from '../../dev/FakeBilling';
import { advanceTime, openTab, pressControl, renderApp } from '../renderApp';

const TIMEOUT_MESSAGE = "Couldn't reach the store. Try again";

async function openUpgradeSheet(storeBehavior: Partial<FakeBilling> = {}): Promise<FakeBilling> {
  const { billing } = await renderApp();
  Object.assign(billing, storeBehavior);
  await openTab('Settings');
  await pressControl('Upgrade');
  return billing;
}

/** Settings has a row of the same name, before the sheet in the tree. */
async function pressSheetRestore(): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name: 'Restore purchase' }).at(-1));
  await advanceTime(0);
}

describe('the price', () => {
  it('loads from the store', async () => {
    await openUpgradeSheet({ price: '8,49 €', delayMs: 1_000 });
    expect(screen.getByRole('button', { name: 'Buy · loading price…' })).toBeOnTheScreen();

    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: 'Buy for 8,49 €' })).toBeEnabled();
  });

  it('shows as unavailable when the store is unreachable', async () => {
    await openUpgradeSheet({ isUnreachable: true });
    expect(screen.getByText('Price unavailable')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  it('unlocks Pro', async () => {
    await openUpgradeSheet();
    await pressControl(/^Buy/);
    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();

    await pressControl('Continue');

    expect(screen.getByText('Everything is unlocked')).toBeOnTheScreen();
  });

  it('opens one payment sheet for a double tap', async () => {
    const billing = await openUpgradeSheet({ paymentDurationMs: 1_000 });
    const buyButton = screen.getByRole('button', { name: /^Buy/ });
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
    await advanceTime(1_000);
    expect(billing.paymentSheetCount).toBe(1);
  });

  it('is busy until it times out after 15 s', async () => {
    await openUpgradeSheet({ delayMs: 60_000 });
    await pressControl(/^Buy/);
    await advanceTime(14_999);
    expect(screen.getByRole('button', { name: /^Buy/ })).toBeBusy();

    await advanceTime(1);

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
  });

  it('unlocks Pro for a purchase that completes after the timeout', async () => {
    const billing = await openUpgradeSheet({ delayMs: 20_000 });
    await pressControl(/^Buy/);
    await advanceTime(STORE_TIMEOUT_MS);
    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();

    billing.completePurchase();
    await advanceTime(20_000);

    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
    expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
  });

  it('shows no timeout while the payment sheet is open', async () => {
    await openUpgradeSheet({ paymentDurationMs: 60_000 });
    await pressControl(/^Buy/);
    await advanceTime(59_000);
    expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();

    await advanceTime(1_000);

    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'You haven’t been charged.'],
    ['declined', 'The store declined the purchase'],
  ] as const)('can be tried again when the payment is %s', async (paymentOutcome, expectedText) => {
    await openUpgradeSheet({ paymentOutcome });
    await pressControl(/^Buy/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy for $9.99' })).toBeEnabled();
  });

  it('unlocks Pro when a pending payment completes after the sheet has closed', async () => {
    const billing = await openUpgradeSheet({ paymentOutcome: 'pending' });
    await pressControl(/^Buy/);
    expect(screen.getByText('Payment pending')).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByText('Pro payment pending')).toBeOnTheScreen();

    billing.completePurchase();
    await advanceTime(0);

    expect(screen.getByText('Everything is unlocked')).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  it('confirms a purchase that it finds', async () => {
    await openUpgradeSheet({ isOwned: true });
    await pressSheetRestore();
    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openUpgradeSheet();
    await pressSheetRestore();
    expect(screen.getByText('No purchase found')).toBeOnTheScreen();
  });
});

import { expect, type Page } from '@playwright/test';

import { openApp, openSettings, pressButton } from '../app';
import type { ScreenState } from './ScreenState';

async function openSheet(page: Page, ...controls: string[]) {
  await openSettings(page, controls);
  await pressButton(page, 'Upgrade');
}

async function pressBuy(page: Page, ...controls: string[]) {
  await openSheet(page, ...controls);
  await pressButton(page, /^Buy/);
}

async function pressSheetRestore(page: Page, ...controls: string[]) {
  await openSheet(page, ...controls);
  await page.getByRole('dialog').getByRole('button', { name: 'Restore purchase' }).click();
}

function createUpgradeState(
  name: string,
  expectedText: string,
  open: ScreenState['open'],
): ScreenState {
  return {
    name: `upgrade-${name}`,
    open: async (page) => {
      await open(page);
      await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    },
  };
}

export const upgradeStates: ScreenState[] = [
  createUpgradeState('offer', 'Buy for $9.99', async (page) => {
    await openApp(page, { controls: ['Load sample data'] });
    await pressButton(page, 'Start routine');
  }),
  createUpgradeState('price-loading', 'Buy · loading price…', (page) =>
    openSheet(page, 'Make the store slow'),
  ),
  createUpgradeState('price-unavailable', 'Price unavailable', (page) =>
    openSheet(page, 'Make the store fail'),
  ),
  createUpgradeState('buying', 'Buy for $9.99', async (page) => {
    await pressBuy(page, 'Make payments take 20 s');
    await expect(page.getByRole('button', { name: /^Buy/ })).toHaveAttribute('aria-busy', 'true');
  }),
  createUpgradeState('timed-out', "Couldn't reach the store. Try again", async (page) => {
    await pressBuy(page, 'Make the store slow');
    await page.clock.fastForward(15_000);
  }),
  createUpgradeState('cancelled', 'Cancelled', (page) => pressBuy(page, 'Cancel payments')),
  createUpgradeState('declined', 'The store declined the purchase', (page) =>
    pressBuy(page, 'Decline payments'),
  ),
  createUpgradeState('pending', 'Payment pending', (page) =>
    pressBuy(page, 'Leave payments pending'),
  ),
  createUpgradeState('success', 'Pro is unlocked', (page) => pressBuy(page)),
  createUpgradeState('restored', 'Purchase restored', (page) =>
    pressSheetRestore(page, 'Switch Pro on', 'Simulate a reinstall'),
  ),
  createUpgradeState('nothing-to-restore', 'No purchase found', (page) => pressSheetRestore(page)),
  createUpgradeState('status-over-limit', '8 products, limit 3', (page) =>
    openSettings(page, ['Load sample data', 'Switch Pro off']),
  ),
  createUpgradeState('status-pro', 'Everything is unlocked', (page) =>
    openSettings(page, ['Switch Pro on']),
  ),
  createUpgradeState('status-restoring', 'Checking with the store…', async (page) => {
    await openSettings(page, ['Make the store slow']);
    await pressButton(page, 'Restore purchase');
  }),
];

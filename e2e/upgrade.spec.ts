import { expect } from '@playwright/test';

import { openApp, openTab, pressButton, runDevControl, test } from './app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Upgrade');
  await pressButton(page, 'Buy for $9.99');
  await pressButton(page, 'Continue');
});

test('a purchase survives a reload', async ({ page }) => {
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByText('Everything is unlocked')).toBeVisible();
});

test('Restore purchase unlocks Pro after a reinstall', async ({ page }) => {
  await runDevControl(page, 'Simulate a reinstall');
  await openTab(page, 'Settings');
  await expect(page.getByText('Dewlayer Free')).toBeVisible();

  await pressButton(page, 'Restore purchase');

  await expect(page.getByText('Everything is unlocked')).toBeVisible();
});

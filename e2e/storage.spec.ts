import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { openApp, openTab, pressButton, runDevControl, test } from './app';
import { chooseBackupFile } from './chooseBackupFile';

const SAMPLE_PRODUCT_NAME = /Retinol/;

test('a backup brings the data back after "Delete all data"', async ({ page }) => {
  await openApp(page, { controls: ['Load sample data'] });
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Save a backup/);
  const backupBytes = await readFile(await (await download).path());
  await pressButton(page, 'Done');

  await pressButton(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('No backup yet')).toBeVisible();

  await chooseBackupFile(page, backupBytes);
  await pressButton(page, 'Replace my data');
  await expect(page.getByText('Backup restored')).toBeVisible();

  await page.reload();
  await openTab(page, 'Products');
  await expect(page.getByRole('button', { name: SAMPLE_PRODUCT_NAME })).toBeVisible();
});

test('the data is intact after a failed read and a retry', async ({ page }) => {
  await openApp(page, { controls: ['Load sample data', 'Make reads fail'] });
  await expect(page.getByRole('heading', { name: 'Couldn’t open your data' })).toBeVisible();

  await runDevControl(page, 'Stop these failures');
  await pressButton(page, 'Try again');

  await openTab(page, 'Products');
  await expect(page.getByRole('button', { name: SAMPLE_PRODUCT_NAME })).toBeVisible();
});

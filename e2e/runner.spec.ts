import { expect } from '@playwright/test';

import { openApp, openTab, pressButton, test } from './app';
import { pressButtonsSequentially, startRoutine } from './runnerActions';

test('a wait survives a reload and leads to the next step', async ({ page }) => {
  await startRoutine(page);
  await pressButtonsSequentially(page, ['Next']);
  await expect(page.getByRole('timer')).toContainText('of 45 s');

  await page.reload();
  await expect(page.getByRole('timer')).toContainText('of 45 s');
  await page.clock.fastForward(45_000);

  await expect(page.getByRole('heading', { name: 'Step 2 of 4' })).toBeVisible();
});

test('a double click on Next starts the wait and does not skip it', async ({ page }) => {
  await startRoutine(page);
  await page.clock.setFixedTime('2027-01-11T21:30:00Z');

  await page.getByRole('button', { name: 'Next' }).dblclick({ delay: 100 });

  await expect(page.getByRole('timer')).toContainText('of 45 s');
});

test('a reminder keeps its time after a reload', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /Evening reminder/);
  await page.getByRole('textbox', { name: 'Time' }).fill('22:15');
  await pressButton(page, 'Save reminder');
  await expect(page.getByRole('button', { name: /Evening reminder/ })).toContainText('22:15');

  await page.reload();
  await openTab(page, 'Settings');

  await expect(page.getByRole('button', { name: /Evening reminder/ })).toContainText('22:15');
});

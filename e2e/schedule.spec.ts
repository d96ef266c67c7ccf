import { expect } from '@playwright/test';

import { pressButton, test } from './app';
import { openSchedulePreview, toggleDay } from './scheduleActions';

test('an edited plan removes the warning, and it stays removed after a reload', async ({
  page,
}) => {
  await openSchedulePreview(page, 'Load sample data');

  await toggleDay(page, 'Monday', 'Glycolic 7% Toner');
  await expect(page.getByText('1 pair left to avoid')).toBeVisible();
  await toggleDay(page, 'Monday', 'Retinol 0.3%');
  await expect(page.getByText('Nothing left to avoid')).toBeVisible();
  await pressButton(page, 'Use this plan');
  await expect(page.getByText('Your week is updated')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: /Glycolic 7% Toner/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Retinol 0.3%/ })).toBeHidden();
});

test('Undo brings the warning back', async ({ page }) => {
  const avoidBanner = page.getByRole('button', { name: /1 Avoid/ });
  await openSchedulePreview(page, 'Load sample data');
  await pressButton(page, 'Use this plan');
  await expect(page.getByRole('tab', { name: 'Routine' })).toBeVisible();
  await expect(avoidBanner).toBeHidden();

  await pressButton(page, 'Undo');

  await expect(avoidBanner).toBeVisible();
});

import { expect } from '@playwright/test';

import { openTab, pressButton, test } from './app';
import { getTrendChart, openInsights, openJournal, openTodaysEntry } from './journalActions';

test('an entry survives a reload', async ({ page }) => {
  await openTodaysEntry(page);
  await page.getByRole('radio', { name: 'Great' }).click();
  await pressButton(page, 'Save');
  await expect(getTrendChart(page)).toBeVisible();

  await page.reload();
  await openTab(page, 'Journal');

  await expect(page.getByRole('button', { name: 'Today, Great' })).toBeVisible();
});

test('a day chosen in the calendar is logged', async ({ page }) => {
  await openTodaysEntry(page);
  await pressButton(page, 'Today, change date');
  await pressButton(page, 'Previous month');
  await page.getByRole('radio', { name: 'Thursday 31 December 2026' }).click();
  await page.getByRole('radio', { name: 'Poor' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Thu 31 Dec, Poor' })).toBeVisible();
});

test('a pasted note over the limit is kept whole', async ({ page }) => {
  await openTodaysEntry(page);

  await page.getByLabel('Note (optional)').fill('a'.repeat(600));

  await expect(page.getByText('600 / 500')).toBeVisible();
});

test("dragging across the chart shows a day's value", async ({ page }) => {
  await openJournal(page, 'Load sample data');
  const chart = getTrendChart(page);

  await chart.dragTo(chart, { targetPosition: { x: 10, y: 80 }, steps: 10 });

  await expect(page.getByText('7-day average · Sun 13 Dec')).toBeVisible();
});

test('scrolling loads older months', async ({ page }) => {
  await openJournal(page, 'Load 3,650 entries');
  await getTrendChart(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('button', { name: /^\w+ \d+ Aug, / }).first()).toBeAttached({
      timeout: 500,
    });
  }).toPass({ intervals: [0] });
});

test('the sample data ranks the acid toner under worse days', async ({ page }) => {
  await openInsights(page, 'Load sample data');

  await expect(page.getByRole('heading', { name: 'Worse days' })).toBeVisible();
  await expect(page.getByText(/^Glycolic 7% Toner.*−\d\.\d$/s).last()).toBeVisible();
});

import { expect, type Page } from '@playwright/test';

import { MONDAY_EVENING, openApp, pressButton } from './app';

/** Runs the dev `controls`, then goes from Monday evening's banner to "Fix my week". */
export async function openSchedulePreview(page: Page, ...controls: string[]) {
  await openApp(page, { time: MONDAY_EVENING, controls });
  await pressFixMyWeek(page);
}

/** Starts on the Routine tab, which must show an avoid finding. */
export async function pressFixMyWeek(page: Page) {
  await pressButton(page, /\d Avoid/);
  await page
    .getByRole('button', { name: /^Fix my week/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Fix my week' })).toBeVisible();
}

export async function toggleDay(page: Page, weekdayName: string, productName: string) {
  await page.getByRole('checkbox', { name: `${weekdayName}, ${productName}` }).click();
}

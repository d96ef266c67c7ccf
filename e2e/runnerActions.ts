import { expect, type Page } from '@playwright/test';

import { MONDAY_EVENING, openApp, pressButton } from './app';

export async function startRoutine(
  page: Page,
  { time = MONDAY_EVENING, controls = ['Load sample data'] } = {},
) {
  await openApp(page, { time, controls: [...controls, 'Switch Pro on'] });
  await pressButton(page, 'Start routine');
  await expect(page.getByRole('heading', { name: /^Step 1 of/ })).toBeVisible();
}

/** Presses each runner button late enough after the previous one not to be a double tap. */
export async function pressButtonsSequentially(page: Page, names: string[]) {
  for (const name of names) {
    await page.clock.fastForward(500);
    await pressButton(page, name);
  }
}

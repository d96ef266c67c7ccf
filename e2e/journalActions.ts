import { expect, type Locator, type Page } from '@playwright/test';

import { openApp, openTab, pressButton } from './app';

/** Opens the Journal tab with Pro, after running each dev control in `controls`. */
export async function openJournal(page: Page, ...controls: string[]) {
  await openApp(page, { controls: ['Switch Pro on', ...controls] });
  await openTab(page, 'Journal');
}

export async function openTodaysEntry(page: Page, ...controls: string[]) {
  await openJournal(page, ...controls);
  await pressButton(page, /^(Log|Edit) today$/);
  await expect(page.getByRole('heading', { name: 'How is your skin?' })).toBeVisible();
}

export async function openInsights(page: Page, ...controls: string[]) {
  await openJournal(page, ...controls);
  await pressButton(page, /^Insights, /);
  await expect(page.getByRole('radio', { name: 'Next day' })).toBeVisible();
}

export function getTrendChart(page: Page): Locator {
  return page.getByRole('img', { name: /^Skin trend/ });
}

import { expect, type Page, test as baseTest } from '@playwright/test';

/** Monday 11 January 2027 in the browser's time zone. */
export const MONDAY_MORNING = '2027-01-11T08:00:00Z';
export const MONDAY_EVENING = '2027-01-11T21:00:00Z';

/** Fails any test in which the page throws or requests anything outside its own origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) violations.push(`Request: ${request.url()}`);
    });
    // Keeps Fast Refresh from reloading the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

/** Opens a fresh install at `time`, with a running clock, then runs each dev control in turn. */
export async function openApp(
  page: Page,
  { time = MONDAY_MORNING, controls = [] as string[] } = {},
) {
  await page.clock.install({ time });
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Routine' })).toBeVisible({ timeout: 60_000 });
  for (const label of controls) await runDevControl(page, label);
}

/** Needs every dialog and sheet to be closed. */
export async function runDevControl(page: Page, label: string) {
  await pressButton(page, 'Developer controls');
  await pressButton(page, label);
  await expect(page.getByRole('heading', { name: 'Developer controls' })).toBeHidden();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: 'Routine' | 'Products' | 'Journal' | 'Settings') {
  await page.getByRole('tab', { name }).click();
}

export async function openSettings(page: Page, controls: string[] = []) {
  await openApp(page, { controls });
  await openTab(page, 'Settings');
}

/** Switches the system appearance and waits for any running animation to end. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(500);
}

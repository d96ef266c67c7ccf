import { expect, type Page } from '@playwright/test';

import { openApp, openTab, pressButton } from './app';

/** Opens the scanner from a new product's form, as a Pro user, after running `controls`. */
export async function openScanner(page: Page, controls: string[] = []) {
  await openApp(page, { controls: ['Switch Pro on', ...controls] });
  await openTab(page, 'Products');
  await pressButton(page, 'Add');
  await pressButton(page, 'Scan label');
}

export async function waitForCamera(page: Page) {
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  // In a browser, expo-camera reports readiness before the video has a frame to capture.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhoto(page: Page) {
  await waitForCamera(page);
  await pressButton(page, 'Take photo');
}

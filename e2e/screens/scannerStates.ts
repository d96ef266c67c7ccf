import { expect, type Page } from '@playwright/test';

import { pressButton, runDevControl } from '../app';
import { openScanner, takePhoto, waitForCamera } from '../scannerActions';
import type { ScreenState } from './ScreenState';

/** A state that `control` produces as soon as the scanner opens. */
function createCameraState(name: string, control: string, expectedText: string): ScreenState {
  return {
    name,
    open: async (page) => {
      await openScanner(page, [control]);
      await expect(page.getByText(expectedText)).toBeVisible();
    },
  };
}

/** A state that `control` produces after a photo. */
function createScanState(name: string, control: string, expectedText: string): ScreenState {
  return {
    name,
    open: async (page) => {
      await openScanner(page, [control]);
      await takePhoto(page);
      await expect(page.getByText(expectedText)).toBeVisible();
    },
  };
}

const readingState = createScanState('scanner-reading', 'Scan times out', 'Reading the label…');
const reviewState = createScanState('scanner-review', 'Scan reads the first half', 'Scanned label');

async function scanMore(page: Page, control: string) {
  await reviewState.open(page);
  await runDevControl(page, control);
  await pressButton(page, 'Scan the rest of the label');
}

export const scannerStates: ScreenState[] = [
  createCameraState('scanner-not-asked', 'Camera permission not asked', 'Let the camera do'),
  createCameraState('scanner-denied', 'Camera permission denied', 'Ask me again'),
  createCameraState('scanner-blocked', 'Camera permission blocked', 'Open settings'),
  createCameraState('scanner-camera-failed', 'Camera fails to start', 'isn’t responding'),
  createCameraState('scanner-camera', 'Camera works', 'Fit the ingredient list'),
  readingState,
  createScanState('scanner-no-ingredients', 'Scan reads nothing', 'No ingredients found'),
  createScanState('scanner-too-much-text', 'Scan reads too much text', 'too much text for'),
  {
    name: 'scanner-timed-out',
    open: async (page) => {
      await readingState.open(page);
      await page.clock.fastForward(30_000);
      await expect(page.getByText('Reading took too long')).toBeVisible();
    },
  },
  reviewState,
  {
    name: 'scanner-edit',
    open: async (page) => {
      await reviewState.open(page);
      await pressButton(page, 'Edit Ceramide NP');
      await expect(page.getByRole('heading', { name: 'Edit ingredient' })).toBeVisible();
    },
  },
  {
    name: 'scanner-second-capture',
    open: async (page) => {
      await scanMore(page, 'Scan reads the second half');
      await waitForCamera(page);
      await page.getByRole('switch', { name: 'Torch' }).click();
    },
  },
  {
    name: 'scanner-review-notes',
    open: async (page) => {
      await scanMore(page, 'Scan reads an unrelated part');
      await takePhoto(page);
      await page.getByRole('switch', { name: 'Keep Niacinamide' }).click();
      await expect(page.getByText('order is unknown')).toBeVisible();
    },
  },
  createScanState('scanner-longest-names', 'Scan reads an unrelated part', 'Scanned label'),
];

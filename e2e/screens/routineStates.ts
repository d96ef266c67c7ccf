import { expect, type Page } from '@playwright/test';

import { MONDAY_EVENING, openApp, openTab, pressButton } from '../app';
import { addProduct } from '../productActions';
import type { ScreenState } from './ScreenState';

const SAMPLE = ['Load sample data'];
const LONG_NAMES = ['Load the longest names'];

async function openReport(page: Page, bannerName: RegExp) {
  await pressButton(page, bannerName);
  await expect(page.getByRole('heading', { name: 'Conflict report' })).toBeVisible();
}

async function openUncheckedRoutine(page: Page) {
  await openApp(page);
  await addProduct(page, 'Mystery Cream', '');
  await addProduct(page, 'Blemish Gel', 'Benzoyl Peroxide 2.5%, Aqua, Carbomer');
  await openTab(page, 'Routine');
}

export const routineStates: ScreenState[] = [
  { name: 'routine-empty', open: (page) => openApp(page) },
  { name: 'routine-morning', open: (page) => openApp(page, { controls: SAMPLE }) },
  {
    name: 'routine-evening',
    open: (page) => openApp(page, { time: MONDAY_EVENING, controls: SAMPLE }),
  },
  {
    name: 'routine-long-names',
    open: (page) => openApp(page, { time: MONDAY_EVENING, controls: LONG_NAMES }),
  },
  { name: 'routine-not-checked', open: openUncheckedRoutine },
  {
    name: 'routine-nothing-planned',
    open: async (page) => {
      await openApp(page);
      await addProduct(page, 'Night Serum', 'Squalane, Retinol');
      await openTab(page, 'Routine');
      await page.getByRole('radio', { name: /^Wednesday/ }).click();
    },
  },
  {
    name: 'report-conflicts',
    open: async (page) => {
      await openApp(page, { time: MONDAY_EVENING, controls: [...SAMPLE, 'Switch Pro on'] });
      await openReport(page, /1 Avoid/);
    },
  },
  {
    name: 'report-trace-amounts',
    open: async (page) => {
      await openApp(page, { time: MONDAY_EVENING, controls: SAMPLE });
      await openReport(page, /1 Avoid/);
      await page.getByText(/^This is general information/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'report-clear',
    open: async (page) => {
      await openApp(page, { controls: SAMPLE });
      await openReport(page, /No conflicts/);
    },
  },
  {
    name: 'report-not-checked',
    open: async (page) => {
      await openUncheckedRoutine(page);
      await openReport(page, /1 product not checked/);
    },
  },
  {
    name: 'report-long-names',
    open: async (page) => {
      await openApp(page, { time: MONDAY_EVENING, controls: LONG_NAMES });
      await openReport(page, /1 Avoid/);
    },
  },
];

import { expect, type Page } from '@playwright/test';

import { MONDAY_EVENING, MONDAY_MORNING, openApp, pressButton } from '../app';
import { pressButtonsSequentially, startRoutine } from '../runnerActions';
import type { ScreenState } from './ScreenState';

const THURSDAY_EVENING = '2027-01-14T21:00:00Z';
const TO_SERUM_WAIT = ['Skip', 'Skip', 'Next'];

async function openWait(page: Page, options?: Parameters<typeof startRoutine>[1]) {
  await startRoutine(page, options);
  await pressButtonsSequentially(page, TO_SERUM_WAIT);
  await expect(page.getByText('of 60 s')).toBeVisible();
  await page.clock.fastForward(17_000);
}

function createWaitState(name: string, controls: string[], time = MONDAY_EVENING): ScreenState {
  return { name, open: (page) => openWait(page, { time, controls }) };
}

export const runnerStates: ScreenState[] = [
  { name: 'runner-running-pm', open: (page) => startRoutine(page) },
  { name: 'runner-running-am', open: (page) => startRoutine(page, { time: MONDAY_MORNING }) },
  {
    name: 'runner-avoid',
    open: async (page) => {
      await startRoutine(page);
      await pressButtonsSequentially(page, ['Skip']);
      await expect(page.getByText('Avoid with Retinol 0.3%')).toBeVisible();
    },
  },
  {
    name: 'runner-avoid-longest-names',
    open: async (page) => {
      await startRoutine(page, { controls: ['Load the longest names'] });
      await pressButtonsSequentially(page, ['Skip']);
      await expect(page.getByText(/^Avoid with Retinol/)).toBeVisible();
    },
  },
  {
    name: 'runner-waiting-rinse-off',
    open: async (page) => {
      await startRoutine(page);
      await pressButtonsSequentially(page, ['Next']);
      await expect(page.getByText(/^Let your skin dry/)).toBeVisible();
    },
  },
  createWaitState('runner-waiting-pm', ['Load sample data']),
  createWaitState('runner-waiting-am', ['Load sample data'], MONDAY_MORNING),
  createWaitState('runner-longest-names', ['Load the longest names']),
  createWaitState('runner-permission', ['Load sample data', 'Reset the notification permission']),
  createWaitState('runner-denied', ['Load sample data', 'Deny the notification permission']),
  createWaitState('runner-inexact', ['Load sample data', 'Deny exact alarms'], MONDAY_MORNING),
  {
    name: 'runner-finished',
    open: async (page) => {
      await startRoutine(page);
      await pressButtonsSequentially(page, [
        'Next',
        'Skip wait',
        'Skip',
        'Next',
        'Skip wait',
        'Finish',
      ]);
      await expect(page.getByRole('heading', { name: 'Evening routine done' })).toBeVisible();
    },
  },
  {
    name: 'runner-finished-earlier-day',
    open: async (page) => {
      await openApp(page, {
        time: THURSDAY_EVENING,
        controls: ['Load sample data', 'Switch Pro on'],
      });
      await page.getByRole('radio', { name: /^Wednesday/ }).click();
      await pressButton(page, 'Start routine');
      await pressButtonsSequentially(page, ['Skip', 'Skip', 'Skip', 'Finish']);
      await expect(page.getByRole('button', { name: 'Log Wednesday in journal' })).toBeVisible();
    },
  },
  {
    name: 'runner-expired',
    open: async (page) => {
      await startRoutine(page);
      await page.clock.fastForward('03:01:00');
      await expect(page.getByRole('heading', { name: 'This routine has ended' })).toBeVisible();
    },
  },
];

import { expect, type Page } from '@playwright/test';

import { createNightlyRecord } from '../../test/createNightlyRecord';
import { stringifyBackup } from '../../test/stringifyBackup';
import { MONDAY_EVENING, openApp, openTab, pressButton } from '../app';
import { chooseBackupFile } from '../chooseBackupFile';
import { openSchedulePreview, pressFixMyWeek, toggleDay } from '../scheduleActions';
import type { ScreenState } from './ScreenState';

const SAMPLE_DATA = 'Load sample data';
const ACID_NAME = 'Glycolic 7% Toner';

const ANTIBIOTIC_PRODUCTS = [
  createNightlyRecord('Clindamycin, Benzoyl Peroxide', { name: 'Acne Gel' }),
  createNightlyRecord('Erythromycin'),
  createNightlyRecord('Tretinoin', { isScheduleLocked: true }),
];

function createScheduleState(
  name: string,
  controls: string[],
  expectedText: string,
  interact?: (page: Page) => Promise<void>,
): ScreenState {
  return {
    name: `schedule-${name}`,
    open: async (page) => {
      await openSchedulePreview(page, ...controls);
      await interact?.(page);
      await expect(page.getByText(expectedText)).toBeVisible();
    },
  };
}

export const scheduleStates: ScreenState[] = [
  createScheduleState('plan', [SAMPLE_DATA], 'Nothing left to avoid'),
  createScheduleState('longest-names', ['Load the longest names'], 'Nothing left to avoid'),
  createScheduleState(
    'prescription',
    ['Load a week with a prescription'],
    'Your mornings',
    (page) => page.getByText('Planned around 1 product').scrollIntoViewIfNeeded(),
  ),
  createScheduleState('edit-conflict', [SAMPLE_DATA], 'The days you picked overlap', (page) =>
    toggleDay(page, 'Monday', ACID_NAME),
  ),
  createScheduleState('no-days', [SAMPLE_DATA], 'Choose at least one day.', async (page) => {
    while ((await listCheckedAcidDays(page).count()) > 0) {
      await listCheckedAcidDays(page).first().click();
    }
  }),
  createScheduleState('partly-fixable', ['Load a partly fixable week'], 'to fix the rest'),
  createScheduleState('unfixable', ['Load an unfixable week'], 'New days alone'),
  {
    name: 'schedule-antibiotics',
    open: async (page) => {
      await openApp(page, { time: MONDAY_EVENING });
      await openTab(page, 'Settings');
      await chooseBackupFile(page, stringifyBackup({ products: ANTIBIOTIC_PRODUCTS }));
      await pressButton(page, 'Replace my data');
      await expect(page.getByText('Backup restored')).toBeVisible();
      await page.clock.fastForward(15_000);
      await openTab(page, 'Routine');
      await pressFixMyWeek(page);
      await page.getByText('Ask your prescriber about the antibiotics').scrollIntoViewIfNeeded();
    },
  },
  createScheduleState(
    'nothing-to-fix',
    ['Load an unfixable week'],
    'Nothing to fix',
    async (page) => {
      await pressButton(page, `Edit ${ACID_NAME}`);
      await pressButton(page, 'Delete product');
      await pressButton(page, 'Delete');
    },
  ),
  createScheduleState('save-failed', [SAMPLE_DATA, 'Make writes fail'], "Couldn't save", (page) =>
    pressButton(page, 'Use this plan'),
  ),
  createScheduleState('applied', [SAMPLE_DATA], 'Your week is updated', (page) =>
    pressButton(page, 'Use this plan'),
  ),
];

function listCheckedAcidDays(page: Page) {
  return page.getByRole('checkbox', { name: ACID_NAME, checked: true });
}

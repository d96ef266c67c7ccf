import { expect, type Page } from '@playwright/test';

import { pressButton } from '../app';
import { openSchedulePreview, toggleDay } from '../scheduleActions';
import type { ScreenState } from './ScreenState';

const SAMPLE_DATA = 'Load sample data';
const ACID_NAME = 'Glycolic 7% Toner';

function createState(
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
  createState('plan', [SAMPLE_DATA], 'Nothing left to avoid'),
  createState('longest-names', ['Load the longest names'], 'Nothing left to avoid'),
  createState('prescription', ['Load a week with a prescription'], 'Your mornings', (page) =>
    page.getByText('Planned around 1 product').scrollIntoViewIfNeeded(),
  ),
  createState('edit-conflict', [SAMPLE_DATA], 'The days you picked overlap', (page) =>
    toggleDay(page, 'Monday', ACID_NAME),
  ),
  createState('no-days', [SAMPLE_DATA], 'Choose at least one day.', async (page) => {
    while ((await listCheckedAcidDays(page).count()) > 0) {
      await listCheckedAcidDays(page).first().click();
    }
  }),
  createState('partly-fixable', ['Load a partly fixable week'], 'to fix the rest'),
  createState('unfixable', ['Load an unfixable week'], 'New days alone'),
  createState('nothing-to-fix', ['Load an unfixable week'], 'Nothing to fix', async (page) => {
    await pressButton(page, `Edit ${ACID_NAME}`);
    await pressButton(page, 'Delete product');
    await pressButton(page, 'Delete');
  }),
  createState('save-failed', [SAMPLE_DATA, 'Make writes fail'], "Couldn't save", (page) =>
    pressButton(page, 'Use this plan'),
  ),
  createState('applied', [SAMPLE_DATA], 'Your week is updated', (page) =>
    pressButton(page, 'Use this plan'),
  ),
];

function listCheckedAcidDays(page: Page) {
  return page.getByRole('checkbox', { name: ACID_NAME, checked: true });
}

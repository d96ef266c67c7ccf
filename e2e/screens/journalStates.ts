import { expect, type Page } from '@playwright/test';

import { openApp, openTab, pressButton } from '../app';
import { getTrendChart, openInsights, openJournal, openTodaysEntry } from '../journalActions';
import type { ScreenState } from './ScreenState';

const THURSDAY_AFTER_MIDNIGHT = '2027-01-14T00:20:00Z';

async function waitForHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

function createTabState(name: string, control: string): ScreenState {
  return {
    name,
    open: async (page) => {
      await openJournal(page, control);
      await expect(getTrendChart(page)).toBeVisible();
    },
  };
}

const tabStates: ScreenState[] = [
  {
    name: 'journal-locked',
    open: async (page) => {
      await openApp(page);
      await openTab(page, 'Journal');
      await pressButton(page, 'Close');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  },
  {
    name: 'journal-empty',
    open: async (page) => {
      await openJournal(page);
      await waitForHeading(page, 'Start your skin journal');
    },
  },
  {
    name: 'journal-read-failed',
    open: async (page) => {
      await openJournal(page, 'Make opening the journal fail');
      await waitForHeading(page, 'Couldn’t open your journal');
    },
  },
  createTabState('journal-one-entry', 'Load 1 entry'),
  createTabState('journal-three-entries', 'Load 3 entries'),
  createTabState('journal-full', 'Load sample data'),
  createTabState('journal-gap', 'Load entries with a long gap'),
  createTabState('journal-no-recent-entries', 'Load entries from last season'),
  {
    name: 'journal-after-midnight',
    open: async (page) => {
      const controls = ['Switch Pro on', 'Load sample data'];
      await openApp(page, { controls });
      await page.clock.setSystemTime(THURSDAY_AFTER_MIDNIGHT);
      await openTab(page, 'Journal');
      await expect(page.getByRole('button', { name: 'Log Wednesday' })).toBeVisible();
    },
  },
  {
    name: 'journal-empty-after-midnight',
    open: async (page) => {
      await openApp(page, { time: THURSDAY_AFTER_MIDNIGHT, controls: ['Switch Pro on'] });
      await openTab(page, 'Journal');
      await expect(page.getByRole('button', { name: 'Log Wednesday' })).toBeVisible();
    },
  },
  {
    name: 'journal-day-selected',
    open: async (page) => {
      await openJournal(page, 'Load sample data');
      await getTrendChart(page).click();
      await expect(page.getByText(/that day$/)).toBeVisible();
    },
  },
  {
    name: 'journal-ten-years',
    open: async (page) => {
      await openJournal(page, 'Load 3,650 entries');
      await getTrendChart(page).hover();
      await page.mouse.wheel(0, 1200);
      await expect(page.getByRole('heading', { name: 'December 2026' })).toBeInViewport();
    },
  },
];

const entryStates: ScreenState[] = [
  { name: 'journal-entry-without-products', open: (page) => openTodaysEntry(page) },
  {
    name: 'journal-entry-filled',
    open: async (page) => {
      await openTodaysEntry(page, 'Load sample data');
      await page.getByRole('checkbox', { name: 'Dryness' }).click();
      await page.getByLabel('Note (optional)').fill('A little tight around the nose.');
      await page.getByRole('radio', { name: 'Good' }).click();
    },
  },
  {
    name: 'journal-entry-longest-names',
    open: async (page) => {
      await openJournal(page, 'Load the longest names');
      await pressButton(page, /^Yesterday, /);
      await page.getByRole('button', { name: 'Delete entry' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'journal-entry-calendar',
    open: async (page) => {
      await openTodaysEntry(page, 'Load sample data');
      await pressButton(page, 'Today, change date');
      await waitForHeading(page, 'Choose a day');
    },
  },
  {
    name: 'journal-entry-rating-missing',
    open: async (page) => {
      await openTodaysEntry(page, 'Load sample data');
      await pressButton(page, 'Save');
      await expect(page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'journal-entry-note-too-long',
    open: async (page) => {
      await openTodaysEntry(page, 'Load sample data');
      await page.getByRole('radio', { name: 'Okay' }).click();
      await page.getByLabel('Note (optional)').fill('Tight and flaky. '.repeat(32));
      await pressButton(page, 'Save');
      await expect(page.getByText('Shorten the note, then save.')).toBeVisible();
    },
  },
  {
    name: 'journal-entry-save-failed',
    open: async (page) => {
      await openTodaysEntry(page, 'Load sample data', 'Make writes fail');
      await page.getByRole('radio', { name: 'Okay' }).click();
      await pressButton(page, 'Save');
      await expect(page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'journal-entry-overwrite',
    open: async (page) => {
      await openTodaysEntry(page, 'Load 3 entries');
      await pressButton(page, 'Save');
      await waitForHeading(page, 'Overwrite this day’s entry?');
    },
  },
  {
    name: 'journal-entry-delete',
    open: async (page) => {
      await openTodaysEntry(page, 'Load 3 entries');
      await pressButton(page, 'Delete entry');
      await waitForHeading(page, 'Delete this entry?');
    },
  },
];

const insightStates: ScreenState[] = [
  { name: 'insights-ranked', open: (page) => openInsights(page, 'Load sample data') },
  {
    name: 'insights-next-day-longest-names',
    open: async (page) => {
      await openInsights(page, 'Load the longest names');
      await page.getByRole('radio', { name: 'Next day' }).click();
    },
  },
  { name: 'insights-few-days', open: (page) => openInsights(page, 'Load 3 entries') },
  {
    name: 'insights-same-products',
    open: (page) => openInsights(page, 'Load entries with the same products'),
  },
  {
    name: 'insights-sun-protection',
    open: async (page) => {
      await openInsights(page, 'Load entries with the same products');
      await page.getByText('Keep using as directed').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'insights-without-products',
    open: async (page) => {
      await openTodaysEntry(page);
      await page.getByRole('radio', { name: 'Good' }).click();
      await pressButton(page, 'Save');
      await pressButton(page, /^Insights, /);
      await waitForHeading(page, 'No products to compare');
    },
  },
];

export const journalStates: ScreenState[] = [...tabStates, ...entryStates, ...insightStates];

import { expect } from '@playwright/test';

import { openSettings, pressButton } from '../app';
import type { ScreenState } from './ScreenState';

export const settingsStates: ScreenState[] = [
  { name: 'settings-free', open: (page) => openSettings(page) },
  {
    name: 'settings-notifications-denied',
    open: (page) => openSettings(page, ['Deny the notification permission', 'Switch Pro on']),
  },
  {
    name: 'settings-about',
    open: async (page) => {
      await openSettings(page);
      await page.getByText('Version').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-reminder',
    open: async (page) => {
      await openSettings(page);
      await pressButton(page, /Morning reminder/);
      await pressButton(page, 'Save reminder');
      await pressButton(page, /Morning reminder/);
      await expect(page.getByRole('button', { name: 'Turn off' })).toBeVisible();
    },
  },
  {
    name: 'settings-wait-times',
    open: async (page) => {
      await openSettings(page);
      await pressButton(page, 'Wait times');
      await pressButton(page, 'Longer wait for Serum');
      await expect(page.getByText('Default 60 s')).toBeVisible();
    },
  },
];

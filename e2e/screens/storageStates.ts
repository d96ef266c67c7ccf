import { expect, type Page } from '@playwright/test';

import backup from '../../test/fixtures/backup-v1.json';
import { stringifyBackup } from '../../test/stringifyBackup';
import { openApp, openSettings, pressButton } from '../app';
import { chooseBackupFile } from '../chooseBackupFile';
import type { ScreenState } from './ScreenState';

const BACKUP_TEXT = JSON.stringify(backup);

async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

function createBackupState(name: string, controls: string[], expectedText: string): ScreenState {
  return {
    name,
    open: async (page) => {
      await openSettings(page, controls);
      await pressButton(page, /^Save a backup/);
      await waitForText(page, expectedText);
    },
  };
}

function createRestoreState(name: string, fileText: string, expectedText: string): ScreenState {
  return {
    name,
    open: async (page) => {
      await openSettings(page);
      await chooseBackupFile(page, fileText);
      await waitForText(page, expectedText);
    },
  };
}

function createLaunchState(name: string, control: string, expectedText: string): ScreenState {
  return {
    name,
    open: async (page) => {
      await openApp(page, { controls: ['Load sample data', control] });
      await waitForText(page, expectedText);
    },
  };
}

export const storageStates: ScreenState[] = [
  createBackupState(
    'storage-backup-created',
    ['Load sample data', 'Damage a product'],
    'Backup created',
  ),
  createBackupState(
    'storage-backup-oversized',
    ['Load a journal over 30 MB'],
    'so this version of Dewlayer',
  ),
  createBackupState(
    'storage-backup-failed',
    ['Make reads fail without a restart'],
    'Couldn’t make a backup',
  ),
  createBackupState(
    'storage-progress-backup',
    ['Load sample data', 'Make reads slow'],
    'Preparing…',
  ),
  {
    name: 'storage-progress-restore',
    open: async (page) => {
      await openSettings(page, ['Make reads slow']);
      await chooseBackupFile(page, BACKUP_TEXT);
      await pressButton(page, 'Replace my data');
      await waitForText(page, 'Restoring your backup');
    },
  },
  {
    name: 'storage-last-backup',
    open: async (page) => {
      await openSettings(page);
      await pressButton(page, /^Save a backup/);
      await pressButton(page, 'Done');
      await expect(page.getByRole('dialog')).toBeHidden();
      await page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded();
    },
  },
  createRestoreState('storage-restore-confirm', BACKUP_TEXT, 'Restore this backup?'),
  createRestoreState('storage-restore-damaged', BACKUP_TEXT.slice(0, 200), 'is damaged'),
  createRestoreState(
    'storage-restore-too-many-items',
    `{"app":"dewlayer","a":[${'[],'.repeat(2e6)}[]]}`,
    'This file holds too many items',
  ),
  createRestoreState(
    'storage-restore-newer',
    stringifyBackup({ formatVersion: 2 }),
    'Update Dewlayer to open this backup',
  ),
  createRestoreState(
    'storage-restore-duplicate',
    stringifyBackup({ deletedProducts: backup.products }),
    'This backup lists an item twice',
  ),
  {
    name: 'storage-restore-failed',
    open: async (page) => {
      await openSettings(page, ['Make writes fail']);
      await chooseBackupFile(page, BACKUP_TEXT);
      await pressButton(page, 'Replace my data');
      await waitForText(page, 'Couldn’t restore');
    },
  },
  {
    name: 'storage-delete-all',
    open: async (page) => {
      await openSettings(page);
      await pressButton(page, 'Delete all data');
      await waitForText(page, 'Delete all data?');
    },
  },
  {
    name: 'storage-delete-all-failed',
    open: async (page) => {
      await openSettings(page, ['Make writes fail']);
      await pressButton(page, 'Delete all data');
      await page.getByLabel('Type DELETE to confirm').fill('DELETE');
      await pressButton(page, 'Delete everything');
      await waitForText(page, 'Couldn’t delete');
    },
  },
  {
    name: 'storage-read-failed',
    open: async (page) => {
      await openApp(page, { controls: ['Make reads fail'] });
      await pressButton(page, 'Try again');
      await waitForText(page, 'Still couldn’t open it');
    },
  },
  createLaunchState('storage-newer-format', 'Mark the data as newer', 'Update Dewlayer'),
  createLaunchState('storage-root-missing', 'Remove the root key', 'Recover my data'),
  createLaunchState('storage-unreadable-notice', 'Damage a product', 'couldn’t be read'),
  {
    name: 'storage-unreadable-details',
    open: async (page) => {
      await openApp(page, { controls: ['Load sample data', 'Damage a product'] });
      await pressButton(page, /couldn’t be read/);
      await waitForText(page, 'Hide this notice');
    },
  },
  {
    name: 'storage-render-error',
    open: async (page) => {
      await openSettings(page, ['Make the Settings tab crash']);
      await waitForText(page, 'Something went wrong');
    },
  },
];

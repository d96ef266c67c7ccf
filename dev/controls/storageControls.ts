import { phoneDevice } from '@/services/device/phoneDevice';
import { ROOT_KEY } from '@/storage/storageKeys';

import { createOversizedJournal } from '../../test/createOversizedJournal';
import { seedUserData } from '../seedUserData';
import type { DevControlGroup } from './DevControl';

const SLOW_READ_DELAY_MS = 3000;

export const storageControls: DevControlGroup = {
  title: 'Storage and recovery',
  controls: [
    {
      label: 'Make writes fail',
      run: ({ services }) => {
        services.storage.shouldFailWrites = true;
      },
    },
    {
      label: 'Make reads fail',
      run: ({ services, restartApp }) => {
        services.storage.shouldFailReads = true;
        restartApp();
      },
    },
    {
      label: 'Make reads fail without a restart',
      run: ({ services }) => {
        services.storage.shouldFailReads = true;
      },
    },
    {
      label: 'Make reads slow',
      run: ({ services }) => {
        services.storage.readDelayMs = SLOW_READ_DELAY_MS;
      },
    },
    {
      label: 'Make the Settings tab crash',
      run: ({ services, restartApp }) => {
        const getAppVersion = (): never => {
          throw new Error('Simulated render error.');
        };
        services.device = { ...services.device, getAppVersion };
        restartApp();
      },
    },
    {
      label: 'Stop these failures',
      run: ({ services }) => {
        services.storage.shouldFailReads = false;
        services.storage.shouldFailWrites = false;
        services.storage.readDelayMs = 0;
        services.device = { ...services.device, getAppVersion: phoneDevice.getAppVersion };
      },
    },
    {
      label: 'Load a journal over 30 MB',
      run: async ({ services: { storage }, restartApp }) => {
        storage.switchToMemory();
        await seedUserData(storage, { journalEntries: createOversizedJournal() });
        restartApp();
      },
    },
    {
      label: 'Damage a product',
      run: async ({ services: { storage }, restartApp }) => {
        const productKey = (await storage.getAllKeys()).find((key) => key.includes(':product:'));
        if (productKey) await storage.setItem(productKey, '{"isDeleted":fa');
        restartApp();
      },
    },
    {
      label: 'Remove the root key',
      run: async ({ services, restartApp }) => {
        await services.storage.multiRemove([ROOT_KEY]);
        restartApp();
      },
    },
    {
      label: 'Mark the data as newer',
      run: async ({ services, restartApp }) => {
        await services.storage.setItem(ROOT_KEY, JSON.stringify({ formatVersion: 2 }));
        restartApp();
      },
    },
  ],
};

import { journalStates } from './journalStates';
import { productStates } from './productStates';
import { routineStates } from './routineStates';
import { runnerStates } from './runnerStates';
import { scannerStates } from './scannerStates';
import { scheduleStates } from './scheduleStates';
import { settingsStates } from './settingsStates';
import { storageStates } from './storageStates';
import { upgradeStates } from './upgradeStates';

export const SCREEN_STATES = [
  journalStates,
  productStates,
  routineStates,
  runnerStates,
  scannerStates,
  scheduleStates,
  settingsStates,
  storageStates,
  upgradeStates,
].flat();

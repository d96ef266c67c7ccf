import { Platform } from 'react-native';

import { phoneBackupFiles } from '@/services/backupFiles/phoneBackupFiles';
import type { DeviceService } from '@/services/device/DeviceService';
import { phoneDevice } from '@/services/device/phoneDevice';
import { phoneStorage } from '@/services/keyValueStorage/phoneStorage';
import type { Services } from '@/services/Services';
import { PhoneTimePicker } from '@/services/timePicker/PhoneTimePicker';

import { FakeRecognizer } from '../test/FakeRecognizer';
import { browserBackupFiles } from './browserBackupFiles';
import { createDevBilling } from './createDevBilling';
import { DevCamera } from './DevCamera';
import { DevStorage } from './DevStorage';
import type { FakeBilling } from './FakeBilling';
import { FakeNotifications } from './FakeNotifications';
import { FakeTimePicker } from './FakeTimePicker';

export interface DevServices extends Services {
  billing: FakeBilling;
  camera: DevCamera;
  notifications: FakeNotifications;
  storage: DevStorage;
  textRecognizer: FakeRecognizer;
}

const browserDevice: DeviceService = {
  ...phoneDevice,
  getFirstWeekday: () => 1,
  keepScreenAwake: () => () => undefined,
  openSystemSettings: () => window.alert('On a phone this opens the system settings.'),
  playSuccessHaptic: () => undefined,
};

export async function createDevServices(): Promise<DevServices> {
  const isBrowser = Platform.OS === 'web';
  return {
    backupFiles: isBrowser ? browserBackupFiles : phoneBackupFiles,
    billing: await createDevBilling(),
    camera: new DevCamera(),
    device: isBrowser ? browserDevice : phoneDevice,
    notifications: new FakeNotifications(),
    storage: new DevStorage(phoneStorage),
    textRecognizer: new FakeRecognizer(),
    TimePicker: isBrowser ? FakeTimePicker : PhoneTimePicker,
  };
}

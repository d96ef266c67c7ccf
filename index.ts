import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { phoneBackupFiles } from '@/services/backupFiles/phoneBackupFiles';
import { createPhoneBilling } from '@/services/billing/phoneBilling';
import { phoneCamera } from '@/services/camera/phoneCamera';
import { phoneDevice } from '@/services/device/phoneDevice';
import { phoneStorage } from '@/services/keyValueStorage/phoneStorage';
import { createPhoneNotifications } from '@/services/notifications/phoneNotifications';
import type { Services } from '@/services/Services';
import { phoneTextRecognizer } from '@/services/textRecognition/phoneTextRecognizer';
import { PhoneTimePicker } from '@/services/timePicker/PhoneTimePicker';

const services: Services = {
  backupFiles: phoneBackupFiles,
  billing: createPhoneBilling(),
  camera: phoneCamera,
  device: phoneDevice,
  notifications: createPhoneNotifications(),
  storage: phoneStorage,
  textRecognizer: phoneTextRecognizer,
  TimePicker: PhoneTimePicker,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));

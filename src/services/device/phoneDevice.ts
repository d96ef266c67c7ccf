import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars } from 'expo-localization';

import type { Weekday } from '@/domain/calendar/weekday';

import type { DeviceService } from './DeviceService';

export const phoneDevice: DeviceService = {
  createId: randomUUID,
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  // expo-localization numbers the weekdays from 1 (Sunday) to 7.
  getFirstWeekday: () => ((getCalendars()[0].firstWeekday ?? 1) - 1) as Weekday,
  keepScreenAwake: () => {
    void activateKeepAwakeAsync();
    return () => void deactivateKeepAwake();
  },
  openSystemSettings: () => void openSettings(),
  playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
};

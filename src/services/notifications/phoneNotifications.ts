import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { TimeOfDay } from '@/domain/settings/timeOfDay';

import { exactAlarmModule } from '../../../modules/exact-alarm';
import { createSerialQueue } from '../createSerialQueue';
import type {
  NotificationAccess,
  NotificationId,
  NotificationService,
} from './NotificationService';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

interface NotificationText {
  title: string;
  body: string;
}

const WAIT_CHANNEL_ID = 'wait-timer';
const REMINDER_CHANNEL_ID = 'reminders';

/** Android 13+ shows the permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(WAIT_CHANNEL_ID, {
    name: 'Wait timer',
    importance: AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<NotificationAccess['permission']> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return 'granted';
  // Android 13+ reports status "denied" before the first request, so canAskAgain decides.
  return canAskAgain ? 'requestable' : 'denied';
}

async function scheduleRequest(
  identifier: NotificationId,
  content: NotificationText,
  trigger: Notifications.SchedulableNotificationTriggerInput,
): Promise<boolean> {
  if ((await getPermission()) !== 'granted') return false;
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { ...content, sound: true },
    trigger,
  });
  return true;
}

async function scheduleOnce(
  id: NotificationId,
  content: NotificationText,
  fireAt: Date,
): Promise<boolean> {
  // Android drops a past date silently, and iOS rejects it.
  if (fireAt.getTime() <= Date.now()) return false;
  return scheduleRequest(id, content, {
    type: SchedulableTriggerInputTypes.DATE,
    // iOS truncates the date to seconds, which would fire before the countdown reaches zero.
    date: Math.ceil(fireAt.getTime() / 1000) * 1000,
    channelId: WAIT_CHANNEL_ID,
  });
}

function scheduleDaily(
  id: NotificationId,
  content: NotificationText,
  { hour, minute }: TimeOfDay,
): Promise<boolean> {
  return scheduleRequest(id, content, {
    type: SchedulableTriggerInputTypes.DAILY,
    hour,
    minute,
    channelId: REMINDER_CHANNEL_ID,
  });
}

function subscribeToTaps(onTap: () => void): () => void {
  function handleResponse(): void {
    // Clearing the response keeps a later subscriber from receiving the same tap.
    Notifications.clearLastNotificationResponse();
    onTap();
  }

  if (Notifications.getLastNotificationResponse()) handleResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPhoneNotifications(): NotificationService {
  // Without a handler nothing is shown in the foreground. Android's banner needs the sound.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Scheduling takes several native calls, so an unqueued cancel could complete before it.
  const enqueueTask = createSerialQueue();

  return {
    getAccess: async () => ({
      permission: await getPermission(),
      canScheduleExactly: exactAlarmModule?.canScheduleExactAlarms() ?? true,
    }),
    requestPermission: async () => {
      await createChannels();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openExactAlarmSettings: () => exactAlarmModule?.openSettings(),
    schedule: (id, fireAt, title, body) =>
      enqueueTask(() => scheduleOnce(id, { title, body }, fireAt)),
    scheduleDailyReminder: (id, time, title, body) =>
      enqueueTask(() => scheduleDaily(id, { title, body }, time)),
    cancel: (id) =>
      enqueueTask(async () => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),
    cancelAll: () =>
      enqueueTask(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
    subscribeToTaps,
  };
}

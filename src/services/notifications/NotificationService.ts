import type { TimeOfDay } from '@/domain/settings/timeOfDay';

/** Scheduling an id again replaces the pending notification with that id. */
export type NotificationId = 'wait-ended' | 'reminder-am' | 'reminder-pm';

export interface NotificationAccess {
  /** 'requestable' means that the system prompt can still be shown. */
  permission: 'granted' | 'requestable' | 'denied';
  /** False when Android may delay notifications because exact alarms are not allowed. */
  canScheduleExactly: boolean;
}

/** Local notifications. Both schedule calls resolve to false when nothing was scheduled. */
export interface NotificationService {
  getAccess: () => Promise<NotificationAccess>;
  requestPermission: () => Promise<void>;
  openExactAlarmSettings: () => void;
  schedule: (id: NotificationId, fireAt: Date, title: string, body: string) => Promise<boolean>;
  /** Repeats every day at `time` in the phone's time zone. */
  scheduleDailyReminder: (
    id: NotificationId,
    time: TimeOfDay,
    title: string,
    body: string,
  ) => Promise<boolean>;
  /** Removes the notification, whether it is pending or delivered. */
  cancel: (id: NotificationId) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (onTap: () => void) => () => void;
}

import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type {
  NotificationAccess,
  NotificationId,
  NotificationService,
} from '@/services/notifications/NotificationService';

interface FakeNotification {
  id: NotificationId;
  fireAt: Date;
  title: string;
  body: string;
  isDaily: boolean;
}

/** Fires on `setTimeout`, so a test delivers a notification by advancing its fake clock. */
export class FakeNotifications implements NotificationService {
  permission: NotificationAccess['permission'] = 'granted';
  /** The value of `permission` after the system prompt. */
  promptResult: NotificationAccess['permission'] = 'granted';
  promptCount = 0;
  canScheduleExactly = true;
  exactAlarmSettingsOpenCount = 0;
  scheduled: FakeNotification[] = [];
  delivered: FakeNotification[] = [];
  private timers = new Map<NotificationId, ReturnType<typeof setTimeout>>();
  private tapListeners = new Set<() => void>();

  getAccess = (): Promise<NotificationAccess> =>
    Promise.resolve({ permission: this.permission, canScheduleExactly: this.canScheduleExactly });

  requestPermission = (): Promise<void> => {
    if (this.permission === 'requestable') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return Promise.resolve();
  };

  openExactAlarmSettings = (): void => {
    this.exactAlarmSettingsOpenCount += 1;
  };

  schedule: NotificationService['schedule'] = (id, fireAt, title, body) =>
    Promise.resolve(this.addNotification({ id, fireAt, title, body, isDaily: false }));

  scheduleDailyReminder: NotificationService['scheduleDailyReminder'] = (id, time, title, body) => {
    const now = new Date();
    const today = set(now, { hours: time.hour, minutes: time.minute, seconds: 0, milliseconds: 0 });
    const fireAt = today > now ? today : addDays(today, 1);
    return Promise.resolve(this.addNotification({ id, fireAt, title, body, isDaily: true }));
  };

  cancel = (id: NotificationId): Promise<void> => {
    this.removeScheduled(id);
    this.delivered = this.delivered.filter((notification) => notification.id !== id);
    return Promise.resolve();
  };

  cancelAll = (): Promise<void> => {
    this.scheduled.forEach(({ id }) => this.removeScheduled(id));
    this.delivered = [];
    return Promise.resolve();
  };

  subscribeToTaps = (onTap: () => void): (() => void) => {
    this.tapListeners.add(onTap);
    return () => this.tapListeners.delete(onTap);
  };

  /** Simulates a tap on the most recently delivered notification, if there is one. */
  tapLastDelivered(): void {
    if (this.delivered.pop()) this.tapListeners.forEach((onTap) => onTap());
  }

  private addNotification(notification: FakeNotification): boolean {
    const delayMs = notification.fireAt.getTime() - Date.now();
    if (this.permission !== 'granted' || delayMs <= 0) return false;
    this.removeScheduled(notification.id);
    this.scheduled.push(notification);
    const timer = setTimeout(() => this.deliverNotification(notification), delayMs);
    this.timers.set(notification.id, timer);
    return true;
  }

  private deliverNotification(notification: FakeNotification): void {
    this.removeScheduled(notification.id);
    this.delivered.push(notification);
    if (notification.isDaily) {
      this.addNotification({ ...notification, fireAt: addDays(notification.fireAt, 1) });
    }
  }

  private removeScheduled(id: NotificationId): void {
    clearTimeout(this.timers.get(id));
    this.scheduled = this.scheduled.filter((notification) => notification.id !== id);
  }
}

import type { ReactElement } from 'react';

import { Banner } from '@/components/base/Banner';
import { useNotificationStore, useServices, useSettingsStore } from '@/store/appContext';

interface NotificationNoticeProps {
  /** False while nothing would send a notification. Only a denied permission is then shown. */
  isNeeded: boolean;
}

/** Says why notifications will be missing or late, and leads to the fix. */
export function NotificationNotice({ isNeeded }: NotificationNoticeProps): ReactElement | null {
  const { device, notifications } = useServices();
  const access = useNotificationStore((state) => state.access);
  const requestPermission = useNotificationStore((state) => state.requestPermission);
  const isEnabled = useSettingsStore(({ settings }) => settings.areNotificationsEnabled);

  if (!access || !isEnabled) return null;
  if (access.permission === 'denied') {
    return (
      <Banner
        tone="caution"
        icon="notifications-off"
        title="Notifications are blocked"
        message="Allow them in your phone’s settings."
        onPress={device.openSystemSettings}
      />
    );
  }
  if (!isNeeded) return null;
  if (access.permission === 'requestable') {
    return (
      <Banner
        tone="caution"
        icon="notifications"
        title="Notifications need your OK"
        message="Allow them for wait timers and reminders."
        onPress={() => void requestPermission()}
      />
    );
  }
  if (access.canScheduleExactly) return null;
  return (
    <Banner
      tone="caution"
      icon="alarm"
      title="Notifications may be late"
      message="Allow “Alarms & reminders” to fix this."
      onPress={notifications.openExactAlarmSettings}
    />
  );
}

import { useEffect } from 'react';

import { SLOTS, type Slot } from '@/domain/products/product';
import { useNotificationStore, useServices, useSettingsStore } from '@/store/appContext';
import { useOnForeground } from '@/store/useOnForeground';

const REMINDER_TEXT: Record<Slot, { title: string; body: string }> = {
  am: { title: 'Good morning', body: 'Your morning routine is ready.' },
  pm: { title: 'Time to wind down', body: 'Your evening routine is ready.' },
};

/**
 * Keeps the notification permission current and the scheduled reminders equal to the settings.
 * Each return to the foreground schedules them again, because Android stores the next occurrence
 * as an absolute time, which a change of time zone makes wrong.
 */
export function useReminderSync(): void {
  const { notifications } = useServices();
  const access = useNotificationStore((state) => state.access);
  const refreshAccess = useNotificationStore((state) => state.refreshAccess);
  const reminders = useSettingsStore((state) => state.settings.reminders);
  const isEnabled = useSettingsStore((state) => state.settings.areNotificationsEnabled);

  useEffect(() => void refreshAccess(), [refreshAccess]);
  useOnForeground(() => void refreshAccess());

  useEffect(() => {
    if (!access) return;
    for (const slot of SLOTS) {
      const id = `reminder-${slot}` as const;
      const { title, body } = REMINDER_TEXT[slot];
      const request =
        isEnabled && reminders[slot].isEnabled
          ? notifications.scheduleDailyReminder(id, reminders[slot], title, body)
          : notifications.cancel(id);
      // The next return to the foreground repeats a failed request.
      request.catch(() => undefined);
    }
  }, [access, isEnabled, notifications, reminders]);
}

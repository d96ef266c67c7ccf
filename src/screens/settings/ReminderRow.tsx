import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import type { IconName } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';
import { Sheet } from '@/components/base/Sheet';
import { ErrorBanner } from '@/components/state/ErrorBanner';
import { SAVE_FAILED_MESSAGE } from '@/components/state/writeMessages';
import type { Slot } from '@/domain/products/product';
import type { Reminder } from '@/domain/settings/settings';
import { formatTimeOfDay, type TimeOfDay } from '@/domain/settings/timeOfDay';
import { useNotificationStore, useServices, useSettingsStore } from '@/store/appContext';

const REMINDER_LABELS: Record<Slot, { title: string; icon: IconName }> = {
  am: { title: 'Morning reminder', icon: 'sunny-outline' },
  pm: { title: 'Evening reminder', icon: 'moon-outline' },
};

function formatReminder(reminder: Reminder, areNotificationsEnabled: boolean): string {
  if (!reminder.isEnabled) return 'Off';
  return areNotificationsEnabled ? formatTimeOfDay(reminder) : 'Paused';
}

/** The Settings row of one reminder, with the sheet that edits it. */
export function ReminderRow({ slot }: { slot: Slot }): ReactElement {
  const { TimePicker } = useServices();
  const { reminders, areNotificationsEnabled } = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const requestPermission = useNotificationStore((state) => state.requestPermission);
  const reminder = reminders[slot];
  const { title, icon } = REMINDER_LABELS[slot];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [time, setTime] = useState<TimeOfDay>(reminder);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function openSheet(): void {
    setTime(reminder);
    setHasSaveFailed(false);
    setIsSheetVisible(true);
  }

  async function saveReminder(isEnabled: boolean): Promise<void> {
    try {
      await updateSettings((current) => ({
        reminders: { ...current.reminders, [slot]: { ...time, isEnabled } },
        areNotificationsEnabled: isEnabled || current.areNotificationsEnabled,
      }));
    } catch {
      setHasSaveFailed(true);
      return;
    }
    setIsSheetVisible(false);
    if (isEnabled) await requestPermission();
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatReminder(reminder, areNotificationsEnabled)}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        footer={
          <>
            <Button label="Save reminder" onPress={() => void saveReminder(true)} />
            {reminder.isEnabled && (
              <Button label="Turn off" variant="text" onPress={() => void saveReminder(false)} />
            )}
          </>
        }
      >
        <AppText color="textSecondary">
          Get a notification at this time every day. Your phone may ask you to allow it.
        </AppText>
        <TimePicker
          time={time}
          onChange={setTime}
          renderTrigger={(openDialog) => (
            <Button
              label={formatTimeOfDay(time)}
              accessibilityLabel={`Change time, ${formatTimeOfDay(time)}`}
              icon="time-outline"
              variant="secondary"
              onPress={openDialog}
            />
          )}
        />
        {hasSaveFailed && <ErrorBanner message={SAVE_FAILED_MESSAGE} />}
      </Sheet>
    </>
  );
}

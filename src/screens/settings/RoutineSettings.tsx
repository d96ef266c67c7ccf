import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StackNavigation } from '@/app/routes';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { ListRow } from '@/components/base/ListRow';
import { Toggle } from '@/components/base/Toggle';
import { hasProAccess } from '@/domain/entitlement/proAccess';
import { useSaveFailureToast } from '@/screens/useSaveFailureToast';
import { useEntitlementStore, useNotificationStore, useSettingsStore } from '@/store/appContext';

import { NotificationNotice } from './NotificationNotice';
import { ReminderRow } from './ReminderRow';

export function RoutineSettings(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { areNotificationsEnabled, reminders } = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const requestPermission = useNotificationStore((state) => state.requestPermission);
  const hasRunner = useEntitlementStore((state) => hasProAccess(state.entitlement));
  const showSaveFailure = useSaveFailureToast();

  async function setNotificationsEnabled(isEnabled: boolean): Promise<void> {
    await updateSettings(() => ({ areNotificationsEnabled: isEnabled }));
    if (isEnabled) await requestPermission();
  }

  return (
    <>
      <Card variant="list">
        <ListRow
          icon="timer-outline"
          title="Wait times"
          onPress={() => navigation.navigate('WaitTimes')}
        />
        <Divider />
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          subtitle="Wait timer and reminders"
          trailing={
            <Toggle
              label="Notifications"
              isOn={areNotificationsEnabled}
              onChange={(isOn) => void setNotificationsEnabled(isOn).catch(showSaveFailure)}
            />
          }
        />
        <Divider />
        <ReminderRow slot="am" />
        <Divider />
        <ReminderRow slot="pm" />
      </Card>
      <NotificationNotice
        isNeeded={hasRunner || reminders.am.isEnabled || reminders.pm.isEnabled}
      />
    </>
  );
}

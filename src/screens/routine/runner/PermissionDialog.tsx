import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/base/Dialog';
import { useNotificationStore, useSettingsStore } from '@/store/appContext';

/** Gives the reason before the system prompt, at the first wait that needs a notification. */
export function PermissionDialog({ isWaiting }: { isWaiting: boolean }): ReactElement {
  const isRequestable = useNotificationStore(({ access }) => access?.permission === 'requestable');
  const requestPermission = useNotificationStore((state) => state.requestPermission);
  const isEnabled = useSettingsStore(({ settings }) => settings.areNotificationsEnabled);
  const [isAnswered, setIsAnswered] = useState(false);

  function closeDialog(): void {
    setIsAnswered(true);
  }

  function allowNotifications(): void {
    closeDialog();
    void requestPermission();
  }

  return (
    <Dialog
      isVisible={isWaiting && isEnabled && isRequestable && !isAnswered}
      onClose={closeDialog}
      icon="notifications-outline"
      title="Know when the wait is over"
      message="Put your phone down while each layer sinks in. Dewlayer sends a notification when it’s time for the next one."
      actions={[
        { label: 'Allow notifications', onPress: allowNotifications },
        { label: 'Not now', variant: 'text', onPress: closeDialog },
      ]}
    />
  );
}

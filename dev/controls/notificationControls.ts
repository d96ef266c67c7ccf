import type { DevControlGroup } from './DevControl';

/** The app reads the permission at launch and on return to the foreground, hence the restarts. */
export const notificationControls: DevControlGroup = {
  title: 'Notifications',
  controls: [
    {
      label: 'Allow notifications from the start',
      run: ({ services, restartApp }) => {
        services.notifications.permission = 'granted';
        services.notifications.canScheduleExactly = true;
        restartApp();
      },
    },
    {
      label: 'Reset the notification permission',
      run: ({ services, restartApp }) => {
        services.notifications.permission = 'requestable';
        restartApp();
      },
    },
    {
      label: 'Deny the notification permission',
      run: ({ services, restartApp }) => {
        services.notifications.permission = 'denied';
        restartApp();
      },
    },
    {
      label: 'Deny exact alarms',
      run: ({ services, restartApp }) => {
        services.notifications.canScheduleExactly = false;
        restartApp();
      },
    },
    {
      label: 'Tap the last notification',
      run: ({ services }) => services.notifications.tapLastDelivered(),
    },
  ],
};

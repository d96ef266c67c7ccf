import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { exactAlarmModule } from '../../../modules/exact-alarm';
import { createPhoneNotifications } from './phoneNotifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('../../../modules/exact-alarm', () => ({
  exactAlarmModule:
    jest.requireActual('react-native').Platform.OS === 'android'
      ? { canScheduleExactAlarms: jest.fn(), openSettings: jest.fn() }
      : null,
}));

const library = jest.mocked(Notifications);
const NOW = new Date('2027-01-11T21:00:00.000Z');
const IN_ONE_MINUTE = new Date('2027-01-11T21:01:00.000Z');
const removeListener = jest.fn();

function mockPermission(status: string, canAskAgain: boolean): void {
  library.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
    granted: status === 'granted',
    expires: 'never',
  } as Notifications.NotificationPermissionsStatus);
}

function createResponse(identifier: string): Notifications.NotificationResponse {
  return { notification: { request: { identifier } } } as Notifications.NotificationResponse;
}

function getFirstCallOrder(mock: { mock: { invocationCallOrder: number[] } }): number {
  return mock.mock.invocationCallOrder[0] ?? NaN;
}

function scheduleWait(fireAt = IN_ONE_MINUTE): Promise<boolean> {
  return createPhoneNotifications().schedule('wait-ended', fireAt, 'Title', 'Body');
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  mockPermission('granted', true);
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

describe('permission', () => {
  it.each([
    ['a granted permission', 'granted', true, 'granted'],
    ['iOS before the first request', 'undetermined', true, 'requestable'],
    ['Android 13+ before the first request', 'denied', true, 'requestable'],
    ['a final refusal', 'denied', false, 'denied'],
  ])('maps %s', async (_name, status, canAskAgain, expected) => {
    mockPermission(status, canAskAgain);

    expect((await createPhoneNotifications().getAccess()).permission).toBe(expected);
  });

  it('requests alerts and sound, and no badge', async () => {
    await createPhoneNotifications().requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('scheduling', () => {
  it('schedules a date trigger with sound under the given id', async () => {
    await expect(scheduleWait()).resolves.toBe(true);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'wait-ended',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: IN_ONE_MINUTE.getTime(), channelId: 'wait-timer' },
    });
  });

  it('rounds the date up to a whole second', async () => {
    await scheduleWait(new Date('2027-01-11T21:00:59.100Z'));

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toMatchObject({
      date: IN_ONE_MINUTE.getTime(),
    });
  });

  it('returns false for a date that has passed', async () => {
    await expect(scheduleWait(NOW)).resolves.toBe(false);
    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('returns false without permission', async () => {
    mockPermission('denied', false);

    await expect(scheduleWait()).resolves.toBe(false);
    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('schedules a reminder by hour and minute, so that it follows the time zone', async () => {
    const time = { hour: 21, minute: 30 };

    await createPhoneNotifications().scheduleDailyReminder('reminder-pm', time, 'Title', 'Body');

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
      type: 'daily',
      ...time,
      channelId: 'reminders',
    });
  });

  it('still schedules after a native rejection', async () => {
    const service = createPhoneNotifications();
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule.'));

    await expect(service.schedule('wait-ended', IN_ONE_MINUTE, '', '')).rejects.toThrow('Failed');
    await expect(service.schedule('wait-ended', IN_ONE_MINUTE, '', '')).resolves.toBe(true);
  });

  it('shows a banner with sound in the foreground', async () => {
    createPhoneNotifications();
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification(createResponse('wait-ended').notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describe('cancelling', () => {
  it('removes the pending and the delivered notification', async () => {
    await createPhoneNotifications().cancel('wait-ended');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('wait-ended');
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('wait-ended');
  });

  it('cancels after a schedule call that is still in progress', async () => {
    const service = createPhoneNotifications();

    void service.schedule('wait-ended', IN_ONE_MINUTE, 'Title', 'Body');
    await service.cancel('wait-ended');

    expect(getFirstCallOrder(library.scheduleNotificationAsync)).toBeLessThan(
      getFirstCallOrder(library.cancelScheduledNotificationAsync),
    );
  });

  it('removes every pending and delivered notification', async () => {
    await createPhoneNotifications().cancelAll();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  it('reports and clears the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse('wait-ended'));
    const onTap = jest.fn();

    createPhoneNotifications().subscribeToTaps(onTap);

    expect(onTap).toHaveBeenCalledTimes(1);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a later tap', () => {
    const onTap = jest.fn();
    createPhoneNotifications().subscribeToTaps(onTap);

    library.addNotificationResponseReceivedListener.mock.lastCall?.[0](
      createResponse('reminder-am'),
    );

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  it('removes the listener on unsubscribe', () => {
    createPhoneNotifications().subscribeToTaps(jest.fn())();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  describe('Android', () => {
    const nativeModule = jest.mocked(exactAlarmModule);

    it('creates a channel before the permission request', async () => {
      await createPhoneNotifications().requestPermission();

      expect(getFirstCallOrder(library.setNotificationChannelAsync)).toBeLessThan(
        getFirstCallOrder(library.requestPermissionsAsync),
      );
    });

    it('gives the wait channel the importance that shows a banner', async () => {
      await scheduleWait();

      expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
        'wait-timer',
        expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH }),
      );
    });

    it.each([true, false])('reports canScheduleExactAlarms() = %s', async (expected) => {
      nativeModule?.canScheduleExactAlarms.mockReturnValue(expected);

      expect((await createPhoneNotifications().getAccess()).canScheduleExactly).toBe(expected);
    });

    it('opens the exact-alarm settings', () => {
      createPhoneNotifications().openExactAlarmSettings();

      expect(nativeModule?.openSettings).toHaveBeenCalledTimes(1);
    });
  });
} else {
  it('needs no exact-alarm permission on iOS', async () => {
    expect((await createPhoneNotifications().getAccess()).canScheduleExactly).toBe(true);
  });
}

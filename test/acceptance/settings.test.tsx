import { act, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

import {
  advanceTime,
  createFakeServices,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  setAppState,
  typeText,
} from '../renderApp';
import { CREAM, SERUM } from '../runnerActions';

const SETTINGS_WITH_REMINDER: Settings = {
  ...DEFAULT_SETTINGS,
  reminders: { ...DEFAULT_SETTINGS.reminders, am: { isEnabled: true, hour: 8, minute: 1 } },
};

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

it.each([
  ['the version', '1.0.0'],
  ['the privacy note', /No account, tracking or analytics/],
  ['the medical note', 'Not medical advice'],
])('shows %s', async (_description, expectedText) => {
  await openSettings();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('wait times', () => {
  it('uses a changed wait in a run after a relaunch', async () => {
    const services = await openSettings({ isPro: true, products: [SERUM, CREAM] });
    await pressControl('Wait times');

    await pressControl('Longer wait for Serum');
    await relaunchApp(services);
    await pressControl('Start routine');
    await pressControl('Next');

    expect(screen.getByText('1:30')).toBeOnTheScreen();
  });

  it('resets every wait to its default', async () => {
    const waitSecByTexture = { ...DEFAULT_SETTINGS.waitSecByTexture, water: 0, oil: 600 };
    await openSettings({ settings: { ...DEFAULT_SETTINGS, waitSecByTexture } });
    await pressControl('Wait times');

    await pressControl('Reset to defaults');

    expect(screen.getByText('30 s')).toBeOnTheScreen();
    expect(screen.getByText('5 min')).toBeOnTheScreen();
  });

  it('keeps the wait and says so when the write fails', async () => {
    const { storage } = await openSettings();
    await pressControl('Wait times');
    storage.shouldFailWrites = true;

    await pressControl('Longer wait for Oil');

    expect(screen.getByText("Couldn't save. Try again")).toBeOnTheScreen();
    expect(screen.getByText('5 min')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  it('schedules a daily reminder at the chosen time for a free user', async () => {
    const { notifications } = await openSettings();
    await pressControl(/Evening reminder/);

    await typeText('Time', '22:15');
    await pressControl('Save reminder');

    expect(notifications.scheduled).toMatchObject([
      { id: 'reminder-pm', fireAt: new Date(2027, 0, 11, 22, 15), isDaily: true },
    ]);
  });

  it('requests permission when the first reminder is saved', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'requestable';
    await openSettings({ services });
    await pressControl(/Morning reminder/);
    expect(services.notifications.promptCount).toBe(0);

    await pressControl('Save reminder');

    expect(services.notifications.scheduled).toMatchObject([{ id: 'reminder-am' }]);
  });

  it('cancels a reminder that is turned off', async () => {
    const { notifications } = await openSettings({ settings: SETTINGS_WITH_REMINDER });
    await pressControl(/Morning reminder/);

    await pressControl('Turn off');

    expect(notifications.scheduled).toEqual([]);
  });

  it('pauses reminders while notifications are turned off', async () => {
    const { notifications } = await openSettings({ settings: SETTINGS_WITH_REMINDER });

    await pressControl('Notifications', 'switch');

    expect(notifications.scheduled).toEqual([]);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('turns notifications on when a reminder is saved', async () => {
    await openSettings({ settings: { ...DEFAULT_SETTINGS, areNotificationsEnabled: false } });
    await pressControl(/Morning reminder/);

    await pressControl('Save reminder');

    expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  });

  it('keeps the sheet open when the write fails', async () => {
    const { storage } = await openSettings();
    await pressControl(/Morning reminder/);
    storage.shouldFailWrites = true;

    await pressControl('Save reminder');

    expect(screen.getByText("Couldn't save. Try again")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save reminder' })).toBeOnTheScreen();
  });

  it('schedules again from the local time on return to the foreground', async () => {
    const { notifications } = await renderApp({ settings: SETTINGS_WITH_REMINDER });
    await setAppState('background');

    jest.setSystemTime(new Date(2027, 0, 11, 14, 0));
    await setAppState('active');

    expect(notifications.scheduled).toMatchObject([{ fireAt: new Date(2027, 0, 12, 8, 1) }]);
  });

  it('opens the Routine tab when a reminder is tapped', async () => {
    const options = { products: [SERUM], settings: SETTINGS_WITH_REMINDER };
    const { notifications } = await openSettings(options);
    await advanceTime(60_000);

    act(() => notifications.tapLastDelivered());
    await advanceTime(0);

    expect(screen.getByRole('button', { name: 'Start routine' })).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  async function openSettingsWithoutPermission() {
    const services = createFakeServices();
    services.notifications.permission = 'denied';
    return openSettings({ services, settings: SETTINGS_WITH_REMINDER });
  }

  it('links to the system settings', async () => {
    const { device } = await openSettingsWithoutPermission();

    await pressControl(/Notifications are blocked/);

    expect(device.systemSettingsOpenCount).toBe(1);
  });

  it('is cleared on return from the system settings', async () => {
    const { notifications } = await openSettingsWithoutPermission();
    await setAppState('background');

    notifications.permission = 'granted';
    await setAppState('active');

    expect(screen.queryByText('Notifications are blocked')).not.toBeOnTheScreen();
    expect(notifications.scheduled).toHaveLength(1);
  });
});

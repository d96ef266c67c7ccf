import { act, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import type { FakeNotifications } from '../../dev/FakeNotifications';
import { advanceTime, createFakeServices, openTab, pressControl, setAppState } from '../renderApp';
import { leaveRunner, pressAfterDelay, startRoutine, startWait } from '../runnerActions';

const PERMISSION_HEADING = { name: 'Know when the wait is over' };

function createServicesWith(fields: Partial<FakeNotifications>) {
  const services = createFakeServices();
  Object.assign(services.notifications, fields);
  return services;
}

it('check 6: the countdown shows 60 s, and a notification arrives at zero in the background', async () => {
  const { notifications } = await startRoutine();

  await pressControl('Next');
  expect(screen.getByText('60 s')).toBeOnTheScreen();

  await setAppState('background');
  await advanceTime(59_999);
  expect(notifications.delivered).toEqual([]);

  await advanceTime(1);
  expect(notifications.delivered).toMatchObject([
    { title: 'Time for your next step', body: 'Apply Barrier Cream.' },
  ]);
});

it('cancels the notification on Skip wait', async () => {
  const { notifications } = await startWait();
  expect(notifications.scheduled).toHaveLength(1);

  await pressAfterDelay('Skip wait');

  expect(notifications.scheduled).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Barrier Cream' })).toBeOnTheScreen();
});

it('cancels the notification on Stop', async () => {
  const { notifications } = await startWait();
  expect(notifications.scheduled).toHaveLength(1);

  await pressControl('Stop');

  expect(notifications.scheduled).toEqual([]);
  expect(screen.getByRole('button', { name: 'Start routine' })).toBeOnTheScreen();
});

it('cancels the notification when notifications are turned off in mid-wait', async () => {
  const { notifications } = await startWait();
  await leaveRunner();
  await openTab('Settings');

  await pressControl('Notifications', 'switch');

  expect(notifications.scheduled).toEqual([]);
});

it('schedules nothing while notifications are turned off', async () => {
  const settings = { ...DEFAULT_SETTINGS, areNotificationsEnabled: false };

  const { notifications } = await startWait({ settings });

  expect(notifications.scheduled).toEqual([]);
});

it('opens the runner when the notification is tapped', async () => {
  const { notifications } = await startWait();
  await leaveRunner();
  await openTab('Settings');
  await advanceTime(60_000);

  act(() => notifications.tapLastDelivered());
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Step 2 of 2' })).toBeOnTheScreen();
});

it('leaves an open form alone when the notification is tapped', async () => {
  const { notifications } = await startWait();
  await leaveRunner();
  await openTab('Products');
  await pressControl('Add');
  await advanceTime(60_000);

  act(() => notifications.tapLastDelivered());
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'New product' })).toBeOnTheScreen();
});

describe('permission', () => {
  it('is not mentioned before the first wait', async () => {
    await startRoutine({ services: createServicesWith({ permission: 'requestable' }) });

    expect(screen.queryByRole('heading', PERMISSION_HEADING)).not.toBeOnTheScreen();
  });

  it('is explained before the system prompt', async () => {
    const services = createServicesWith({ permission: 'requestable' });

    await startWait({ services });

    expect(screen.getByRole('heading', PERMISSION_HEADING)).toBeOnTheScreen();
    expect(services.notifications.promptCount).toBe(0);
  });

  it('applies to the wait in progress once it is granted', async () => {
    const services = createServicesWith({ permission: 'requestable' });
    await startWait({ services });

    await pressControl('Allow notifications');

    expect(services.notifications.scheduled).toMatchObject([{ id: 'wait-ended' }]);
  });

  it('is not requested after "Not now"', async () => {
    const services = createServicesWith({ permission: 'requestable' });
    await startWait({ services });

    await pressControl('Not now');

    expect(screen.queryByRole('heading', PERMISSION_HEADING)).not.toBeOnTheScreen();
    expect(services.notifications.promptCount).toBe(0);
  });

  it('leaves only the in-app countdown when it is denied', async () => {
    const services = createServicesWith({ permission: 'denied' });
    await startWait({ services });
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByRole('heading', { name: 'Step 2 of 2' })).toBeOnTheScreen();
    expect(services.notifications.delivered).toEqual([]);
  });

  it('links to the exact-alarm setting when notifications may be late', async () => {
    const services = createServicesWith({ canScheduleExactly: false });
    await startWait({ services });

    await pressControl(/Notifications may be late/);

    expect(services.notifications.exactAlarmSettingsOpenCount).toBe(1);
  });
});

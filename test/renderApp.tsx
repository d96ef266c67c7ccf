import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app/App';
import type { UserData } from '@/domain/backup/userData';

import { FakeBilling } from '../dev/FakeBilling';
import { FakeNotifications } from '../dev/FakeNotifications';
import { FakeTimePicker } from '../dev/FakeTimePicker';
import { seedUserData } from '../dev/seedUserData';
import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeCamera } from './FakeCamera';
import { FakeDevice } from './FakeDevice';
import { FakeRecognizer } from './FakeRecognizer';
import { FakeStorage } from './FakeStorage';

/** Local times on Monday 11 January 2027. */
const MONDAY_MORNING = new Date(2027, 0, 11, 8, 0);
export const MONDAY_EVENING = new Date(2027, 0, 11, 21, 0);

export function createFakeServices() {
  return {
    backupFiles: new FakeBackupFiles(),
    billing: new FakeBilling(),
    camera: new FakeCamera(),
    device: new FakeDevice(),
    notifications: new FakeNotifications(),
    storage: new FakeStorage(),
    textRecognizer: new FakeRecognizer(),
    TimePicker: FakeTimePicker,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

interface RenderAppOptions extends Partial<UserData> {
  isPro?: boolean;
  time?: Date;
  services?: FakeServices;
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Launches the whole app on fakes and Jest's fake clock, with the given records in storage. */
export async function renderApp({
  isPro = false,
  time = MONDAY_MORNING,
  services = createFakeServices(),
  ...userData
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: time });
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  if (isPro) services.billing.isOwned = true;
  if (Object.keys(userData).length > 0) await seedUserData(services.storage, userData);
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Kills the app and launches it again `elapsedMs` later, on the same fakes. */
export async function relaunchApp(services: FakeServices, elapsedMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + elapsedMs);
  render(<App services={services} />);
  await advanceTime(0);
}

/** Advances the fake clock and lets promises and renders settle. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects of the last render start further promises and zero-delay timers.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime(0);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Bottom tabs have the role "tab" on Android and "button" on iOS. */
export async function openTab(name: 'Routine' | 'Products' | 'Journal' | 'Settings') {
  fireEvent.press(screen.getByRole(/^(tab|button)$/, { name: new RegExp(`^${name}(, tab|$)`) }));
  await advanceTime(0);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

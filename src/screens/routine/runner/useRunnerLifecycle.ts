import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { StackParams } from '@/app/routes';
import { getExpiresAt } from '@/domain/runner/runTransitions';
import {
  useNotificationStore,
  useRunnerStore,
  useServices,
  useSettingsStore,
} from '@/store/appContext';
import { selectActiveRun } from '@/store/runnerStore';
import { useOnForeground } from '@/store/useOnForeground';

import { startCountdown } from './startCountdown';

type NavigationRef = NavigationContainerRefWithCurrent<StackParams>;

/** A wait that ended longer ago than this ended while the app was suspended, and gets no haptic. */
const MAX_HAPTIC_DELAY_MS = 2000;

/** A tap leaves these open: they hold unsaved input, and possibly an open sheet. */
const FORM_ROUTE_NAMES = ['ProductEdit', 'LabelScanner', 'JournalEntry'];

/** Keeps a run going on every screen. Call it once, when `navigationRef` is ready. */
export function useRunnerLifecycle(navigationRef: NavigationRef): void {
  // Timers do not run while the app is suspended.
  useOnForeground(useRunnerStore((state) => state.refreshRun));
  useScreenWakeLock();
  useRunExpiry();
  useWaitTimer();
  useWaitNotificationSync();
  useNotificationNavigation(navigationRef);
}

function useScreenWakeLock(): void {
  const { device } = useServices();
  const hasActiveRun = useRunnerStore((state) => selectActiveRun(state) !== null);

  useEffect(() => {
    if (hasActiveRun) return device.keepScreenAwake();
  }, [device, hasActiveRun]);
}

/** Discards an abandoned run, which would otherwise keep the screen on without a limit. */
function useRunExpiry(): void {
  const run = useRunnerStore(selectActiveRun);
  const refreshRun = useRunnerStore((state) => state.refreshRun);

  useEffect(() => {
    if (!run) return;
    return startCountdown(getExpiresAt(run), (remainingSec) => {
      if (remainingSec === 0) refreshRun();
    });
  }, [refreshRun, run]);
}

function useWaitTimer(): void {
  const { device } = useServices();
  const endsAt = useRunnerStore(({ run }) => (run?.status === 'waiting' ? run.endsAt : null));
  const refreshRun = useRunnerStore((state) => state.refreshRun);

  useEffect(() => {
    if (endsAt === null) return;
    return startCountdown(endsAt, (remainingSec) => {
      if (remainingSec > 0) return;
      if (Date.now() - Date.parse(endsAt) < MAX_HAPTIC_DELAY_MS) device.playSuccessHaptic();
      refreshRun();
    });
  }, [device, endsAt, refreshRun]);
}

/** Applies a change of permission or of the notifications setting to a wait in progress. */
function useWaitNotificationSync(): void {
  const access = useNotificationStore((state) => state.access);
  const isEnabled = useSettingsStore((state) => state.settings.areNotificationsEnabled);
  const syncNotification = useRunnerStore((state) => state.syncNotification);

  useEffect(() => {
    if (access) void syncNotification();
  }, [access, isEnabled, syncNotification]);
}

/** Opens an active run at launch and on a notification tap. Without one, a tap opens Routine. */
function useNotificationNavigation(navigationRef: NavigationRef): void {
  const { notifications } = useServices();
  const hasActiveRun = useRunnerStore((state) => selectActiveRun(state) !== null);

  const openActiveRun = useEffectEvent(() => {
    if (hasActiveRun) navigationRef.navigate('RoutineRunner', undefined, { pop: true });
  });

  const handleTap = useEffectEvent(() => {
    if (FORM_ROUTE_NAMES.includes(navigationRef.getCurrentRoute()?.name ?? '')) return;
    if (hasActiveRun) openActiveRun();
    else navigationRef.navigate('Tabs', { screen: 'Routine' }, { pop: true });
  });

  useEffect(() => {
    openActiveRun();
    return notifications.subscribeToTaps(() => handleTap());
  }, [notifications]);
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { getWeekday } from '@/domain/calendar/localDate';
import { hasProAccess } from '@/domain/entitlement/proAccess';
import { buildRoutineSteps } from '@/domain/routine/buildRoutineSteps';
import { selectRoutineProducts } from '@/domain/routine/selectRoutineProducts';
import { getNextStep, type Run } from '@/domain/runner/run';
import {
  applyElapsedTime,
  completeStep,
  createRun,
  endWait,
  skipStep,
} from '@/domain/runner/runTransitions';
import type { Services } from '@/services/Services';
import type { Repository } from '@/storage/createRepository';

import type { EntitlementStore } from './entitlementStore';
import type { ProductStore } from './productStore';
import type { SettingsStore } from './settingsStore';

export interface RunnerState {
  run: Run | null;
  /** Never rejects: a run that cannot be read is treated as no run. */
  loadRun: () => Promise<void>;
  /** Rejects without Pro, for an empty routine, and when the write fails. */
  startRun: (routine: Pick<Run, 'date' | 'slot'>) => Promise<void>;
  completeStep: () => Promise<void>;
  skipStep: () => Promise<void>;
  skipWait: () => Promise<void>;
  stopRun: () => Promise<void>;
  /** Applies the clock to the run. Nothing is written, because `loadRun` derives the same state. */
  refreshRun: () => void;
  /** Makes the scheduled notification match the run and the settings. Never rejects. */
  syncNotification: () => Promise<void>;
}

export type RunnerStore = StoreApi<RunnerState>;

interface Dependencies {
  repository: Pick<Repository, 'readRun' | 'writeRun'>;
  services: Pick<Services, 'notifications'>;
  products: ProductStore;
  settings: SettingsStore;
  entitlement: EntitlementStore;
}

/** Returns the run while it is running or waiting. */
export function selectActiveRun({ run }: RunnerState): Run | null {
  return run?.status === 'done' ? null : run;
}

export function createRunnerStore(dependencies: Dependencies): RunnerStore {
  const { repository, services, products, settings, entitlement } = dependencies;

  return createStore<RunnerState>((set, get) => {
    async function saveRun(run: Run | null): Promise<void> {
      await repository.writeRun(run);
      set({ run });
      await get().syncNotification();
    }

    async function applyTransition(transition: (run: Run, now: Date) => Run): Promise<void> {
      const { run } = get();
      if (run) await saveRun(transition(run, new Date()));
    }

    return {
      run: null,
      loadRun: async () => {
        const run = await repository.readRun().catch(() => null);
        set({ run: run && applyElapsedTime(run, new Date()) });
        void get().syncNotification();
      },
      startRun: async ({ date, slot }) => {
        if (!hasProAccess(entitlement.getState().entitlement)) {
          throw new Error('startRun requires the Pro feature "runner".');
        }
        const steps = buildRoutineSteps(
          selectRoutineProducts(products.getState().products, { slot, weekday: getWeekday(date) }),
          settings.getState().settings.waitSecByTexture,
        );
        await saveRun(createRun({ date, slot, steps }, new Date()));
      },
      completeStep: () => applyTransition(completeStep),
      skipStep: () => applyTransition(skipStep),
      skipWait: () => applyTransition(endWait),
      stopRun: () => saveRun(null),
      refreshRun: () => {
        const { run } = get();
        const refreshedRun = run && applyElapsedTime(run, new Date());
        if (refreshedRun !== run) set({ run: refreshedRun });
      },
      syncNotification: () =>
        // When the system refuses the notification, only the in-app countdown runs.
        syncWaitNotification(
          services.notifications,
          settings.getState().settings.areNotificationsEnabled ? get().run : null,
        ).catch(() => undefined),
    };
  });
}

async function syncWaitNotification(
  notifications: Services['notifications'],
  run: Run | null,
): Promise<void> {
  const nextStep = run && getNextStep(run);
  if (run?.status !== 'waiting' || !nextStep) return notifications.cancel('wait-ended');
  await notifications.schedule(
    'wait-ended',
    new Date(run.endsAt),
    'Time for your next step',
    `Apply ${nextStep.product.name}.`,
  );
}

import { addSeconds } from 'date-fns/addSeconds';

import { getCurrentStep, getNextStep, type Run } from './run';

const MAX_RUN_AGE_MS = 3 * 60 * 60 * 1000;

/** idle → running. Throws when `steps` is empty. */
export function createRun(
  { date, slot, steps }: Pick<Run, 'date' | 'slot' | 'steps'>,
  now: Date,
): Run {
  if (steps.length === 0) throw new RangeError(`The ${slot} routine of ${date} has no steps.`);
  return {
    status: 'running',
    date,
    slot,
    startedAt: now.toISOString(),
    steps: steps.map(({ product: { id, name, category }, waitSec }) => ({
      product: { id, name, category },
      waitSec,
    })),
    stepIndex: 0,
    skippedProductIds: [],
  };
}

/** running → waiting. A zero wait goes straight to the next step, and the last step to done. */
export function completeStep(run: Run, now: Date): Run {
  if (run.status !== 'running') return run;
  const { waitSec } = getCurrentStep(run);
  if (waitSec === 0 || !getNextStep(run)) return advanceStep(run);
  return { ...run, status: 'waiting', endsAt: addSeconds(now, waitSec).toISOString() };
}

/** Passes over the current product without a wait, and records its id. */
export function skipStep(run: Run): Run {
  if (run.status !== 'running') return run;
  const skippedProductIds = [...run.skippedProductIds, getCurrentStep(run).product.id];
  return advanceStep({ ...run, skippedProductIds });
}

/** waiting → running. */
export function endWait(run: Run): Run {
  return run.status === 'waiting' ? advanceStep(run) : run;
}

/** Returns the first timestamp at which `run` is older than 3 hours. */
export function getExpiresAt(run: Run): string {
  return new Date(Date.parse(run.startedAt) + MAX_RUN_AGE_MS + 1).toISOString();
}

/** Ends a wait whose `endsAt` has passed. Returns null for a run older than 3 hours. */
export function applyElapsedTime(run: Run, now: Date): Run | null {
  if (now.getTime() >= Date.parse(getExpiresAt(run))) return null;
  const isWaitOver = run.status === 'waiting' && now.getTime() >= Date.parse(run.endsAt);
  return isWaitOver ? endWait(run) : run;
}

function advanceStep(run: Run): Run {
  // Listing the fields leaves out `endsAt`.
  const { date, slot, startedAt, steps, stepIndex, skippedProductIds } = run;
  const fields = { date, slot, startedAt, steps, skippedProductIds };
  return getNextStep(run)
    ? { ...fields, status: 'running', stepIndex: stepIndex + 1 }
    : { ...fields, status: 'done', stepIndex };
}

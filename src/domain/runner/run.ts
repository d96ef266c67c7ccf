import * as v from 'valibot';

import { LocalDateSchema } from '../calendar/localDate';
import { IdSchema, TimestampSchema } from '../commonSchemas';
import { ProductSummarySchema, SLOTS, WaitSecSchema } from '../products/product';

const RunStepSchema = v.object({ product: ProductSummarySchema, waitSec: WaitSecSchema });

/** A copy taken at the start, so that editing or deleting the product does not change the run. */
export type RunStep = v.InferOutput<typeof RunStepSchema>;

const sharedEntries = {
  /** The date of the routine, which is the previous date for a run after midnight. */
  date: LocalDateSchema,
  slot: v.picklist(SLOTS),
  startedAt: TimestampSchema,
  steps: v.array(RunStepSchema),
  /** During a wait, the step that was just applied. */
  stepIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  skippedProductIds: v.array(IdSchema),
};

export const RunSchema = v.pipe(
  v.variant('status', [
    v.object({ ...sharedEntries, status: v.literal('running') }),
    v.object({ ...sharedEntries, status: v.literal('waiting'), endsAt: TimestampSchema }),
    v.object({ ...sharedEntries, status: v.literal('done') }),
  ]),
  v.check((run) => run.stepIndex < run.steps.length, 'stepIndex must be less than steps.length.'),
);

/** One pass through a routine. The fourth state, idle, is the absence of a run: `null`. */
export type Run = v.InferOutput<typeof RunSchema>;

export function getCurrentStep({ steps, stepIndex }: Run): RunStep {
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`stepIndex ${stepIndex} is outside ${steps.length} steps.`);
  return step;
}

export function getNextStep(run: Run): RunStep | undefined {
  return run.steps[run.stepIndex + 1];
}

/** Returns the ids of the steps that were not skipped. In a done run, those were all applied. */
export function listUnskippedProductIds({ steps, skippedProductIds }: Run): string[] {
  return steps.map(({ product }) => product.id).filter((id) => !skippedProductIds.includes(id));
}

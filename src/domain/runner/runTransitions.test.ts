import { addSeconds } from 'date-fns/addSeconds';
import * as fc from 'fast-check';
import * as v from 'valibot';

import { createProduct } from '../../../test/createProduct';
import { RunSchema, type Run } from './run';
import { applyElapsedTime, completeStep, createRun, endWait, skipStep } from './runTransitions';

const NOW = new Date('2027-01-11T21:00:00.000Z');
const THREE_HOURS_SEC = 3 * 60 * 60;

function createRunWithWaits(waitSecs: number[]): Run {
  const steps = waitSecs.map((waitSec, index) => ({
    product: createProduct({ name: `product-${index}` }),
    waitSec,
  }));
  return createRun({ date: '2027-01-11', slot: 'pm', steps }, NOW);
}

const runningRun = createRunWithWaits([60, 0]);
const waitingRun = completeStep(runningRun, NOW);

describe('createRun', () => {
  it('starts running on the first step', () => {
    expect(runningRun).toMatchObject({ status: 'running', stepIndex: 0 });
  });

  it('keeps only the summary of each product', () => {
    expect(runningRun.steps[0]?.product).toEqual({
      id: 'product-0',
      name: 'product-0',
      category: 'serum',
    });
  });

  it('throws for a routine without steps', () => {
    expect(() => createRunWithWaits([])).toThrow('has no steps');
  });
});

describe('completeStep', () => {
  it('waits until now + waitSec', () => {
    expect(waitingRun).toMatchObject({
      status: 'waiting',
      stepIndex: 0,
      endsAt: '2027-01-11T21:01:00.000Z',
    });
  });

  it('goes straight to the next step after a zero wait', () => {
    expect(completeStep(createRunWithWaits([0, 0]), NOW)).toMatchObject({
      status: 'running',
      stepIndex: 1,
    });
  });

  it('finishes a one-step routine without a wait', () => {
    expect(completeStep(createRunWithWaits([60]), NOW).status).toBe('done');
  });

  it('does not restart a wait', () => {
    expect(completeStep(waitingRun, addSeconds(NOW, 10))).toBe(waitingRun);
  });
});

describe('skipStep', () => {
  it('records the product and moves on without a wait', () => {
    expect(skipStep(runningRun)).toMatchObject({
      status: 'running',
      stepIndex: 1,
      skippedProductIds: ['product-0'],
    });
  });

  it('finishes the run on the last step', () => {
    expect(skipStep(skipStep(runningRun)).status).toBe('done');
  });
});

describe('endWait', () => {
  it('moves to the next step without endsAt or a skipped product', () => {
    expect(endWait(waitingRun)).toEqual({ ...runningRun, stepIndex: 1 });
  });

  it('does not pass over a step once the wait is over', () => {
    expect(endWait(runningRun)).toBe(runningRun);
  });
});

describe('applyElapsedTime', () => {
  it('keeps a wait before endsAt', () => {
    expect(applyElapsedTime(waitingRun, addSeconds(NOW, 59))).toBe(waitingRun);
  });

  it('ends a wait at endsAt', () => {
    expect(applyElapsedTime(waitingRun, addSeconds(NOW, 60))).toEqual(endWait(waitingRun));
  });

  it('keeps a run that is exactly 3 hours old', () => {
    expect(applyElapsedTime(runningRun, addSeconds(NOW, THREE_HOURS_SEC))).toBe(runningRun);
  });

  it('discards a run older than 3 hours', () => {
    expect(applyElapsedTime(runningRun, addSeconds(NOW, THREE_HOURS_SEC + 1))).toBeNull();
  });
});

describe('RunSchema', () => {
  it('accepts the result of any sequence of transitions unchanged', () => {
    const transitions = fc.array(fc.constantFrom(completeStep, skipStep, endWait));
    const waitSecs = fc.array(fc.constantFrom(0, 60), { minLength: 1 });

    fc.assert(
      fc.property(waitSecs, transitions, (waits, sequence) => {
        const run = sequence.reduce(
          (current, transition) => transition(current, NOW),
          createRunWithWaits(waits),
        );
        expect(v.parse(RunSchema, run)).toEqual(run);
      }),
    );
  });

  it('rejects a stepIndex outside the steps', () => {
    expect(v.is(RunSchema, { ...runningRun, stepIndex: 2 })).toBe(false);
  });

  it('rejects a wait without endsAt', () => {
    expect(v.is(RunSchema, { ...runningRun, status: 'waiting' })).toBe(false);
  });
});

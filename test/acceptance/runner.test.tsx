import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/app/App';

import { queryButton, saveRating } from '../journalActions';
import { advanceTime, openTab, pressControl, relaunchApp, setAppState } from '../renderApp';
import {
  CREAM,
  leaveRunner,
  pressAfterDelay,
  SERUM,
  startRoutine,
  startWait,
} from '../runnerActions';

const THREE_HOURS_MS = 3 * 60 * 60 * 1000;
const SERUM_WITHOUT_WAIT = { ...SERUM, waitSecOverride: 0 };

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('steps', () => {
  it('shows the next step when the wait reaches zero', async () => {
    await startWait();

    await advanceTime(60_000);

    expect(getHeading('Barrier Cream')).toBeOnTheScreen();
  });

  it('plays a haptic when the wait reaches zero', async () => {
    const { device } = await startWait();

    await advanceTime(60_000);

    expect(device.hapticCount).toBe(1);
  });

  it('keeps the wait running after Back', async () => {
    await startWait();

    await pressControl('Back');
    await advanceTime(18_000);
    await pressControl('Resume routine');

    expect(screen.getByText('42 s')).toBeOnTheScreen();
  });

  it('shows a wait over a minute as minutes and seconds', async () => {
    await startWait({ products: [{ ...SERUM, texture: 'oil' }, CREAM] });

    await advanceTime(1000);

    expect(screen.getByText('4:59')).toBeOnTheScreen();
  });

  it('goes straight to the next step after a zero wait', async () => {
    const { notifications } = await startRoutine({ products: [SERUM_WITHOUT_WAIT, CREAM] });

    await pressControl('Next');

    expect(getHeading('Step 2 of 2')).toBeOnTheScreen();
    expect(notifications.scheduled).toEqual([]);
  });

  it('finishes a one-step routine without a wait', async () => {
    await startRoutine({ products: [SERUM] });

    await pressControl('Finish');

    expect(getHeading('Morning routine done')).toBeOnTheScreen();
  });

  it('counts a skipped product on the finished screen', async () => {
    await startRoutine();

    await pressControl('Skip');
    await pressAfterDelay('Finish');

    expect(screen.getByText('1 product applied, 1 skipped')).toBeOnTheScreen();
  });

  it('keeps a product that is deleted in mid-run', async () => {
    await startRoutine();
    await leaveRunner();
    await openTab('Products');
    await pressControl(/^Barrier Cream/);
    await pressControl('Delete product');
    await pressControl('Delete');

    await openTab('Routine');
    await pressControl('Resume routine');
    await pressControl('Skip');

    expect(getHeading('Barrier Cream')).toBeOnTheScreen();
  });

  it('stays on the step and says so when the write fails', async () => {
    const { storage } = await startRoutine();
    storage.shouldFailWrites = true;

    await pressControl('Next');

    expect(screen.getByText("Couldn't save. Try again")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  });
});

describe('a double tap on Next', () => {
  it('does not skip the wait that the first tap started', async () => {
    await startWait();

    await advanceTime(150);
    await pressControl('Skip wait');

    expect(screen.getByText('60 s')).toBeOnTheScreen();
  });

  it('advances one step after a zero wait', async () => {
    await startRoutine({ products: [SERUM_WITHOUT_WAIT, CREAM] });

    await pressControl('Next');
    await advanceTime(150);
    await pressControl('Finish');

    expect(getHeading('Step 2 of 2')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('continues the countdown after a relaunch in mid-wait', async () => {
    const services = await startWait();

    await relaunchApp(services, 18_000);

    expect(screen.getByText('42 s')).toBeOnTheScreen();
  });

  it('shows the next step after a relaunch after the wait', async () => {
    const services = await startWait();

    await relaunchApp(services, 90_000);

    expect(getHeading('Step 2 of 2')).toBeOnTheScreen();
  });

  it('shows the next step without a haptic after a suspension past the wait', async () => {
    const { device } = await startWait();
    await setAppState('background');

    jest.setSystemTime(Date.now() + 90_000);
    await setAppState('active');

    expect(getHeading('Step 2 of 2')).toBeOnTheScreen();
    expect(device.hapticCount).toBe(0);
  });

  it('discards a run older than 3 hours at launch', async () => {
    const services = await startWait();

    await relaunchApp(services, THREE_HOURS_MS + 1000);

    expect(screen.getByRole('button', { name: 'Start routine' })).toBeOnTheScreen();
  });

  it('ends a run that stays open for over 3 hours', async () => {
    await startRoutine();

    await advanceTime(THREE_HOURS_MS + 1000);

    expect(getHeading('This routine has ended')).toBeOnTheScreen();
  });
});

it("logs Monday's routine to Monday when it starts and finishes at 00:20", async () => {
  const mondaySerum = { ...SERUM, weekdays: [1 as const] };
  await startRoutine({ products: [mondaySerum], time: new Date(2027, 0, 12, 0, 20) });
  await pressControl('Finish');

  await pressAfterDelay('Log today in journal');
  await saveRating('Good');
  await openTab('Journal');

  expect(queryButton('Yesterday, Good, 1 product')).toBeOnTheScreen();
});

it('keeps the screen awake only until the run is finished', async () => {
  const { device } = await startRoutine({ products: [SERUM] });
  expect(device.isScreenAwake).toBe(true);

  await pressControl('Finish');

  expect(device.isScreenAwake).toBe(false);
});

it('renders the whole app at most once a second during a countdown', async () => {
  const services = await startWait();
  const onRender = jest.fn();
  screen.unmount();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime(0);
  await advanceTime(2000);
  onRender.mockClear();

  // Short steps, because act() would merge the renders of one long step into one.
  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 100) await advanceTime(100);

  expect(screen.getByText('48 s')).toBeOnTheScreen();
  expect(onRender).toHaveBeenCalledTimes(10);
});

import { startCountdown } from './startCountdown';

const ENDS_AT = '2027-01-11T21:00:03.400Z';
const onTick = jest.fn();

beforeEach(() => {
  onTick.mockClear();
  jest.useFakeTimers({ now: new Date('2027-01-11T21:00:00.000Z') });
});

it('ticks once for each remaining second and stops at zero', () => {
  startCountdown(ENDS_AT, onTick);

  jest.advanceTimersByTime(10_000);

  expect(onTick.mock.calls).toEqual([[3], [2], [1], [0]]);
});

it('reaches zero exactly at endsAt', () => {
  startCountdown(ENDS_AT, onTick);

  jest.runAllTimers();

  expect(new Date().toISOString()).toBe(ENDS_AT);
});

it('follows the clock after timers were suspended', () => {
  startCountdown(ENDS_AT, onTick);

  jest.setSystemTime(new Date('2027-01-11T21:05:00.000Z'));
  jest.runAllTimers();

  expect(onTick.mock.calls).toEqual([[0]]);
});

it('does not tick after it is stopped', () => {
  const stopCountdown = startCountdown(ENDS_AT, onTick);

  stopCountdown();
  jest.runAllTimers();

  expect(onTick).not.toHaveBeenCalled();
});

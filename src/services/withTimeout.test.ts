import { TimeoutError, withTimeout } from './withTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('withTimeout', () => {
  it('resolves with the result of the promise', async () => {
    await expect(withTimeout(Promise.resolve('result'), 1_000)).resolves.toBe('result');
  });

  it('rejects with the error of the promise', async () => {
    const error = new Error('rejected');
    await expect(withTimeout(Promise.reject(error), 1_000)).rejects.toBe(error);
  });

  it('rejects with TimeoutError when the promise does not settle', async () => {
    const result = withTimeout(new Promise(() => undefined), 1_000);
    jest.advanceTimersByTime(1_000);
    await expect(result).rejects.toBeInstanceOf(TimeoutError);
  });

  it('clears its timer when the promise settles', async () => {
    await withTimeout(Promise.resolve(), 1_000);
    await jest.advanceTimersByTimeAsync(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

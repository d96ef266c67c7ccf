import type { Page } from '@playwright/test';

/** Lets the animations of one action end before the next is measured. */
const SETTLE_DURATION_MS = 500;

/**
 * Returns the milliseconds from the click or key press that `runAction` causes until its script
 * and layout have ended. With `expectedText`, the time runs until the page holds that text.
 */
export async function measureResponse(
  page: Page,
  runAction: () => Promise<unknown>,
  expectedText?: string,
) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const measurement = await page.evaluateHandle(startMeasurement, expectedText);
  await runAction();
  return measurement.evaluate(({ duration }) => duration);
}

/** Runs in the page, so it uses nothing from this module. */
function startMeasurement(expectedText?: string) {
  const timeoutMs = 20_000;
  const listeners = new AbortController();

  // React Native Web stops a click at React's root, whose later listeners still run.
  const waitForEvent = (capture: boolean) =>
    new Promise((resolve) => {
      for (const type of ['click', 'input']) {
        document
          .getElementById('root')
          .addEventListener(type, resolve, { capture, signal: listeners.signal });
      }
    });

  async function measureDuration() {
    const [startTime] = await Promise.all([
      waitForEvent(true).then(() => performance.now()),
      waitForEvent(false),
    ]);
    listeners.abort();
    while (expectedText && !document.body.textContent.includes(expectedText)) {
      if (performance.now() - startTime > timeoutMs)
        throw new Error(`"${expectedText}" did not appear.`);
      await new Promise((resolve) => setTimeout(resolve));
    }
    document.body.getBoundingClientRect();
    return performance.now() - startTime;
  }

  return { duration: measureDuration() };
}

import type { Page } from '@playwright/test';

/** Lets the animations of one action end before the next is measured. */
const SETTLE_TIMEOUT_MS = 600;

/**
 * Returns the milliseconds from the click or key press that `runAction` causes until the page has
 * rendered and laid out the result, and shows `expectedText` when one is given.
 */
export async function measureResponse(
  page: Page,
  runAction: () => Promise<unknown>,
  expectedText = '',
) {
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  const measurement = await page.evaluateHandle(
    (text) => ({
      duration: new Promise<number>((resolve, reject) => {
        const listeners = new AbortController();
        const startTiming = () => {
          listeners.abort();
          const startTime = performance.now();
          const { port1, port2 } = new MessageChannel();
          port1.onmessage = () => {
            if (performance.now() - startTime > 20_000)
              return reject(new Error(`"${text}" did not appear.`));
            if (!document.body.textContent.includes(text)) return port2.postMessage(null);
            document.body.getBoundingClientRect();
            resolve(performance.now() - startTime);
          };
          port2.postMessage(null);
        };
        for (const type of ['click', 'input'])
          window.addEventListener(type, startTiming, { capture: true, signal: listeners.signal });
      }),
    }),
    expectedText,
  );
  await runAction();
  return measurement.evaluate(({ duration }) => duration);
}

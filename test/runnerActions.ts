import { fireEvent, screen } from '@testing-library/react-native';

import { createProductRecord } from './createProduct';
import { advanceTime, pressControl, renderApp } from './renderApp';

export const SERUM = createProductRecord({ name: 'Dew Serum' });
export const CREAM = createProductRecord({
  name: 'Barrier Cream',
  category: 'moisturizer',
  texture: 'cream',
});

/** Launches the app with Pro and starts the current routine: by default a serum, then a cream. */
export async function startRoutine(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({ isPro: true, products: [SERUM, CREAM], ...options });
  await pressControl('Start routine');
  return services;
}

/** Starts the routine and the serum's 60 s wait. */
export async function startWait(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await startRoutine(options);
  await pressControl('Next');
  return services;
}

/** Presses a runner button late enough after the previous press not to be a double tap. */
export async function pressAfterDelay(name: string) {
  await advanceTime(500);
  await pressControl(name);
}

/** Sends the event that the native stack reports after a back gesture. */
export async function leaveRunner() {
  const heading = screen.getByRole('heading', { name: /^Step \d/ });
  fireEvent(heading, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await advanceTime(0);
}

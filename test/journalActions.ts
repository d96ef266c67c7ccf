import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from './renderApp';

/** Launches the app with Pro and opens the Journal tab. */
export async function openJournal(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({ isPro: true, ...options });
  await openTab('Journal');
  return services;
}

export async function saveRating(ratingName: string) {
  await pressControl(ratingName, 'radio');
  await pressControl('Save');
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

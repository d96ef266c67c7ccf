import { screen } from '@testing-library/react-native';

import { type FakeServices, openTab, pressControl, renderApp } from './renderApp';

/** Launches the app as a Pro user and opens the form of a new product. */
export async function openProductForm(): Promise<FakeServices> {
  const services = await renderApp({ isPro: true });
  await openTab('Products');
  await pressControl('Add');
  return services;
}

/** Takes a photo in which the recognizer finds `text`. */
export async function captureText(services: FakeServices, text: string) {
  services.textRecognizer.lines = text.split('\n');
  await pressControl('Take photo');
}

export function getListedNames(): string[] {
  return screen
    .getAllByRole('switch', { name: /^Keep / })
    .map((toggle) => toggle.props.accessibilityLabel.replace('Keep ', ''));
}

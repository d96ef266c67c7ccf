import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = 8203;
/** Set this to use a running `npm run dev` in place of a new export. */
const previewUrl = process.env.PREVIEW_URL as string | undefined;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['camera'],
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: 'screenBenchmark.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `expo export --platform web --output-dir dist dev && expo serve --port ${PORT} dev/dist`,
        port: PORT,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      },
});

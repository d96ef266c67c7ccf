import { setColorScheme, test } from './app';
import { SCREEN_STATES } from './screens/allScreenStates';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const { name, open } of SCREEN_STATES) {
  for (const viewport of VIEWPORTS) {
    test(`${name} at ${viewport.width}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await open(page);
      for (const colorScheme of ['light', 'dark'] as const) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({
          path: `screenshots/${name}.${colorScheme}.${viewport.width}.png`,
          style: 'button[aria-label="Developer controls"] { visibility: hidden }',
        });
      }
    });
  }
}

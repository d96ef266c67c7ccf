import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { setColorScheme, test } from './app';
import { SCREEN_STATES } from './screens/allScreenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const { name, open } of SCREEN_STATES) {
  test(`${name} has no accessibility violation`, async ({ page }) => {
    await open(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      await setColorScheme(page, colorScheme);
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        .exclude('button[aria-label="Developer controls"]')
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`),
        ),
      ).toEqual([]);
    }
  });
}

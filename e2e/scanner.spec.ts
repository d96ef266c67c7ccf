import { expect } from '@playwright/test';

import { pressButton, runDevControl, test } from './app';
import { openScanner, takePhoto, waitForCamera } from './scannerActions';

test('two photos of a label fill the ingredients of a product', async ({ page }) => {
  await openScanner(page, ['Scan reads the first half']);
  await takePhoto(page);
  await page.getByRole('switch', { name: 'Keep Glycerin' }).click();

  await runDevControl(page, 'Scan reads the second half');
  await pressButton(page, 'Scan the rest of the label');
  await takePhoto(page);
  await pressButton(page, 'Add to product');

  await expect(page.getByRole('textbox', { name: 'Ingredients' })).toHaveValue(
    'Aqua, Niacinamide, Retinol, Caprylic/Capric Triglyceride, 1,2-Hexanediol, Ceramide NP, ' +
      'Phenoxyethanol, Squalane, Tocopherol, Xanthan Gum, Disodium EDTA',
  );
});

test('leaving the scanner stops the camera', async ({ page }) => {
  await openScanner(page);
  await waitForCamera(page);
  const stream = await page
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);

  await pressButton(page, 'Back');

  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test('a blocked camera leads back to manual entry', async ({ page }) => {
  await openScanner(page, ['Camera permission blocked']);

  await pressButton(page, 'Type the ingredients');

  await expect(page.getByRole('textbox', { name: 'Ingredients' })).toBeEditable();
});

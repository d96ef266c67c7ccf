import { expect } from '@playwright/test';

import { MONDAY_EVENING, openApp, openTab, pressButton, runDevControl, test } from './app';
import { addProduct } from './productActions';

test('pasted labels give an ordered routine and a conflict report after a reload', async ({
  page,
}) => {
  await openApp(page, { time: MONDAY_EVENING });
  await addProduct(
    page,
    'Night Serum',
    'INGREDIENTS: Squalane • Caprylic/Capric\nTriglyceride • Retinol* • BHT',
  );
  await addProduct(
    page,
    'Glow Toner',
    'Aqua (Water, Eau), Glycolic\nAcid, 1,2-Hexanediol. Warning: avoid the eyes.',
  );

  await page.reload();

  await expect(page.getByRole('button', { name: /^Step \d/ })).toHaveText([
    /Glow Toner/,
    /Night Serum/,
  ]);
  await pressButton(page, /1 Avoid/);
  await expect(page.getByText('Retinoid + AHA', { exact: true })).toBeVisible();
});

test('the search finds a product by its ingredient', async ({ page }) => {
  await openApp(page, { controls: ['Load sample data'] });
  await openTab(page, 'Products');

  await page.getByRole('searchbox').fill('kaolin');

  await expect(page.getByRole('button', { name: /ingredients/ })).toHaveText([/Sulfur Clay Mask/]);
});

test('the reset control returns to a fresh free install', async ({ page }) => {
  await openApp(page, { controls: ['Load sample data', 'Switch Pro on'] });

  await runDevControl(page, 'Reset to a free install');
  await openTab(page, 'Settings');

  await expect(page.getByText('0 of 3 products')).toBeVisible();
});

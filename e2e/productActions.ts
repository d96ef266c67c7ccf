import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './app';

export async function openNewProductForm(page: Page) {
  await openTab(page, 'Products');
  await pressButton(page, 'Add');
}

export async function fillProductForm(page: Page, name: string, ingredients: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Ingredients' }).fill(ingredients);
}

export async function addProduct(page: Page, name: string, ingredients: string) {
  await openNewProductForm(page);
  await fillProductForm(page, name, ingredients);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'New product' })).toBeHidden();
}

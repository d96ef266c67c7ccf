import { expect, type Page } from '@playwright/test';

import { openApp, openTab, pressButton } from '../app';
import { fillProductForm, openNewProductForm } from '../productActions';
import type { ScreenState } from './ScreenState';

const PRO_SAMPLE = ['Load sample data', 'Switch Pro on'];

async function openProducts(page: Page, controls: string[] = []) {
  await openApp(page, { controls });
  await openTab(page, 'Products');
}

async function openFilledForm(
  page: Page,
  name: string,
  ingredients: string,
  controls = PRO_SAMPLE,
) {
  await openApp(page, { controls });
  await openNewProductForm(page);
  await fillProductForm(page, name, ingredients);
}

const STATE_DEFINITIONS = [
  { name: 'products-empty', expectedText: 'No products yet', open: (page) => openProducts(page) },
  {
    name: 'products-list',
    expectedText: 'Clear Gel Wash',
    open: (page) => openProducts(page, PRO_SAMPLE),
  },
  {
    name: 'products-long-names',
    expectedText: 'Clear Gel Wash Intensive',
    open: (page) => openProducts(page, ['Load the longest names']),
  },
  {
    name: 'products-no-match',
    expectedText: 'No products match',
    open: async (page) => {
      await openProducts(page, PRO_SAMPLE);
      await page.getByRole('searchbox').fill('snail');
    },
  },
  {
    name: 'product-form-empty',
    expectedText: 'Not checked yet',
    open: (page) => openFilledForm(page, '', ''),
  },
  {
    name: 'product-form-clash',
    expectedText: 'Avoid with your',
    open: (page) =>
      openFilledForm(
        page,
        'Lactic 5% Toner',
        'Aqua, Lactic Acid, Glycerin, Tocopherol, 1,2-Hexanediol, Sodium Hyaluronate, Citric Acid',
      ),
  },
  {
    name: 'product-form-spelling',
    expectedText: 'Did you mean Retinol?',
    open: async (page) => {
      await openFilledForm(page, 'Night Drops', 'Squalane, Retlnol, Ceramide NP');
      await page.getByRole('button', { name: /^Schedule/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'product-form-invalid',
    expectedText: 'Give this product a name.',
    open: async (page) => {
      await openFilledForm(page, '', 'Aqua, '.repeat(4000));
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'product-form-save-failed',
    expectedText: "Couldn't save",
    open: async (page) => {
      await openFilledForm(page, 'Rose Mist', 'Aqua, Glycerin', ['Make writes fail']);
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'product-form-category',
    expectedText: 'Moisturizer',
    open: async (page) => {
      await openFilledForm(page, 'Rose Mist', '');
      await pressButton(page, /^Category/);
    },
  },
  {
    name: 'product-form-discard',
    expectedText: 'Discard your changes?',
    open: async (page) => {
      await openFilledForm(page, 'Rose Mist', '');
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'product-form-schedule',
    expectedText: 'Lock schedule',
    open: async (page) => {
      await openProducts(page, PRO_SAMPLE);
      await page.getByRole('searchbox').fill('clay');
      await pressButton(page, /^Sulfur Clay Mask/);
      await pressButton(page, /^Schedule/);
      await page.getByRole('button', { name: 'Delete product' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'product-form-delete',
    expectedText: 'Delete this product?',
    open: async (page) => {
      await openProducts(page, ['Load the longest names']);
      await pressButton(page, /^Clear Gel Wash/);
      await pressButton(page, 'Delete product');
    },
  },
];

export const productStates: ScreenState[] = STATE_DEFINITIONS.map(
  ({ name, open, expectedText }) => ({
    name,
    open: async (page) => {
      await open(page);
      await expect(page.getByText(expectedText).last()).toBeVisible();
    },
  }),
);

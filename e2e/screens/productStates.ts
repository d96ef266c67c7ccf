import type { Page } from '@playwright/test';

import { openApp, openTab, pressButton } from '../app';
import { fillProductForm, openNewProductForm } from '../products';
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

export const productStates: ScreenState[] = [
  { name: 'products-empty', open: (page) => openProducts(page) },
  { name: 'products-list', open: (page) => openProducts(page, PRO_SAMPLE) },
  { name: 'products-long-names', open: (page) => openProducts(page, ['Load the longest names']) },
  {
    name: 'products-no-match',
    open: async (page) => {
      await openProducts(page, PRO_SAMPLE);
      await page.getByRole('searchbox').fill('snail');
    },
  },
  { name: 'product-form-empty', open: (page) => openFilledForm(page, '', '') },
  {
    name: 'product-form-clash',
    open: (page) =>
      openFilledForm(
        page,
        'Lactic 5% Toner',
        'Aqua, Lactic Acid, Glycerin, Tocopherol, 1,2-Hexanediol, Sodium Hyaluronate, Citric Acid',
      ),
  },
  {
    name: 'product-form-spelling',
    open: async (page) => {
      await openFilledForm(page, 'Night Drops', 'Squalane, Retlnol, Ceramide NP');
      await page.getByRole('button', { name: /^Schedule/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'product-form-invalid',
    open: async (page) => {
      await openFilledForm(page, '', 'Aqua, '.repeat(4000));
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'product-form-save-failed',
    open: async (page) => {
      await openFilledForm(page, 'Rose Mist', 'Aqua, Glycerin', ['Make writes fail']);
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'product-form-category',
    open: async (page) => {
      await openFilledForm(page, 'Rose Mist', '');
      await pressButton(page, /^Category/);
    },
  },
  {
    name: 'product-form-discard',
    open: async (page) => {
      await openFilledForm(page, 'Rose Mist', '');
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'product-form-schedule',
    open: async (page) => {
      await openProducts(page, PRO_SAMPLE);
      await pressButton(page, /^Sulfur Clay Mask/);
      await pressButton(page, /^Schedule/);
      await page.getByRole('button', { name: 'Delete product' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'product-form-delete',
    open: async (page) => {
      await openProducts(page, ['Load the longest names']);
      await pressButton(page, /^Clear Gel Wash/);
      await pressButton(page, 'Delete product');
    },
  },
];

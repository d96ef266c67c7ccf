import { screen } from '@testing-library/react-native';

import { createProductRecord } from '../createProduct';
import { addProduct } from '../productActions';
import { MONDAY_EVENING, openTab, pressControl, renderApp } from '../renderApp';

const retinol = createProductRecord({ name: 'Night Drops', ingredientsText: 'Squalane, Retinol' });
const acid = createProductRecord({
  name: 'Glow Tonic',
  usage: 'pm',
  ingredientsText: 'Aqua, Glycolic Acid',
});
const ceramideCream = createProductRecord({
  name: 'Rich Cream',
  ingredientsText: 'Aqua, Ceramide NP',
});

async function openEveningReport(options) {
  await renderApp({ time: MONDAY_EVENING, ...options });
  await pressControl(/No conflicts|\d (Avoid|Caution)|product not checked/);
}

test('check 3: retinol and glycolic acid give 1 Avoid, and the report names both products', async () => {
  await renderApp();
  await addProduct({ name: 'Product A', ingredients: 'Retinol', usage: 'Both' });
  await addProduct({ name: 'Product B', ingredients: 'glycolic acid', usage: 'PM' });
  await openTab('Routine');
  await pressControl('PM', 'radio');

  await pressControl(/1 Avoid/);

  expect(screen.getByRole('heading', { name: 'Avoid' })).toBeOnTheScreen();
  expect(screen.getByText('Retinoid + AHA')).toBeOnTheScreen();
  expect(screen.getAllByText('Product A')[0]).toBeOnTheScreen();
  expect(screen.getByText('Product B')).toBeOnTheScreen();
});

test('check 4: ascorbic acid and niacinamide are listed as safe, with no warning', async () => {
  await renderApp();
  await addProduct({ name: 'Product A', ingredients: 'ascorbic acid' });
  await addProduct({ name: 'Product B', ingredients: 'niacinamide' });
  await openTab('Routine');

  await pressControl(/No conflicts/);

  expect(screen.getByRole('heading', { name: 'Safe pairs confirmed' })).toBeOnTheScreen();
  expect(screen.getByText('Vitamin C + Niacinamide')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: /Avoid|Caution/ })).toBeNull();
});

test('check 5: retinol and glycolic acid in one product show no conflict', async () => {
  await renderApp({ time: MONDAY_EVENING });
  await addProduct({ name: 'Product A', ingredients: 'retinol, glycolic acid' });
  await openTab('Routine');

  await pressControl(/No conflicts tonight/);

  expect(screen.queryByRole('heading', { name: /Avoid|Caution/ })).toBeNull();
});

test('a finding shows its kind of evidence', async () => {
  await openEveningReport({ products: [retinol, acid] });

  expect(screen.getByText('Evidence: Common practice')).toBeOnTheScreen();
});

test('a finding with a cleanser is tagged "Rinsed off"', async () => {
  await openEveningReport({ products: [retinol, { ...acid, category: 'cleanser' }] });

  expect(screen.getByText('Rinsed off')).toBeOnTheScreen();
});

test('a free user sees the number of synergies, which leads to the Upgrade sheet', async () => {
  await openEveningReport({ products: [retinol, ceramideCream] });
  expect(screen.queryByText('Retinoid + Ceramides')).toBeNull();

  await pressControl(/1 pair works better together/);

  expect(screen.getByRole('heading', { name: 'Dewlayer Pro' })).toBeOnTheScreen();
});

test('a Pro user sees each synergy', async () => {
  await openEveningReport({ isPro: true, products: [retinol, ceramideCream] });

  expect(screen.getByText('Retinoid + Ceramides')).toBeOnTheScreen();
});

test('the warning that a trace would raise is listed under "Trace amounts"', async () => {
  const ingredientsText =
    'Aqua, Glycerin, Squalane, Dimethicone, Cetyl Alcohol, Panthenol, Betaine, Allantoin, Carbomer, Xanthan Gum, Phenoxyethanol, Lactic Acid';
  await openEveningReport({ products: [retinol, { ...ceramideCream, ingredientsText }] });

  expect(screen.getByRole('heading', { name: 'Trace amounts' })).toBeOnTheScreen();
  expect(screen.getByText('Avoid at full strength')).toBeOnTheScreen();
});

test('a day with a retinoid and no sunscreen gets a tip', async () => {
  await openEveningReport({ products: [retinol] });

  expect(screen.getByText('Add a sunscreen')).toBeOnTheScreen();
});

test('a retinoid gets the line on pregnancy', async () => {
  await openEveningReport({ products: [retinol] });

  expect(screen.getByRole('button', { name: /Ask a clinician/ })).toBeOnTheScreen();
});

test('an unchecked product links to its form', async () => {
  await openEveningReport({ products: [{ ...ceramideCream, ingredientsText: '' }] });

  await pressControl(/Add its ingredients/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rich Cream');
});

test('a clear report links to the routine that has a conflict', async () => {
  await openEveningReport({ products: [retinol, { ...acid, weekdays: [0] }] });

  await pressControl(/a pair to avoid on Sunday evening/);

  expect(screen.getByText('Sunday PM')).toBeOnTheScreen();
  expect(screen.getByText('Retinoid + AHA')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createProductRecord } from '../createProduct';
import { openTab, pressControl, renderApp, typeText } from '../renderApp';

const SEARCH_LABEL = 'Search name, brand or ingredient';
const products = [
  createProductRecord({ name: 'Day Fluid', usage: 'am' }),
  createProductRecord({ name: 'Night Drops', ingredientsText: 'Squalane, Retinol' }),
  createProductRecord({ name: 'Spare Serum', isPaused: true }),
];

const listProductNames = () =>
  screen.queryAllByText(/^(Day Fluid|Night Drops|Spare Serum)$/).map((name) => name.props.children);

beforeEach(async () => {
  await renderApp({ products });
  await openTab('Products');
});

test.each([
  ['Morning', 'Day Fluid'],
  ['Evening', 'Night Drops'],
  ['Paused', 'Spare Serum'],
])('the %s filter shows only %s', async (filterLabel, expectedName) => {
  await pressControl(filterLabel, 'radio');

  expect(listProductNames()).toEqual([expectedName]);
});

test('a search narrows the list', async () => {
  await typeText(SEARCH_LABEL, 'squalane');

  expect(listProductNames()).toEqual(['Night Drops']);
});

test('a search without a match offers the whole list again', async () => {
  await typeText(SEARCH_LABEL, 'snail');

  await pressControl('Show all products');

  expect(listProductNames()).toHaveLength(3);
});

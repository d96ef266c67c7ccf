import { formatProductType } from '@/components/domain/productLabels';

import { createProductRecord } from '../createProduct';
import { openTab, renderApp, typeText } from '../renderApp';

// Each render of a product row calls formatProductType.
jest.mock('@/components/domain/productLabels', () => {
  const productLabels = jest.requireActual('@/components/domain/productLabels');
  return { ...productLabels, formatProductType: jest.fn(productLabels.formatProductType) };
});

test('a keystroke in the search field renders no row that stays in the list', async () => {
  await renderApp({
    products: ['Serum One', 'Serum Two'].map((name) => createProductRecord({ name })),
  });
  await openTab('Products');
  expect(formatProductType).toHaveBeenCalled();
  jest.mocked(formatProductType).mockClear();

  await typeText('Search name, brand or ingredient', 'ser');

  expect(formatProductType).not.toHaveBeenCalled();
});

import { createProduct } from '../../../test/createProduct';
import { findProductWarnings } from './findProductWarnings';

const retinol = createProduct({ name: 'Serum', ingredientsText: 'Retinol', weekdays: [1] });
const acid = createProduct({ name: 'Toner', ingredientsText: 'Glycolic Acid' });

test('reports a clash in a shared routine', () => {
  expect(findProductWarnings(acid, [retinol])).toMatchObject([
    { rule: { id: 'retinoid+aha' }, otherProduct: retinol, sharesRoutine: true },
  ]);
});

test('reports a clash that the schedules keep apart', () => {
  expect(findProductWarnings({ ...acid, weekdays: [2] }, [retinol])).toMatchObject([
    { sharesRoutine: false },
  ]);
});

test('ignores the saved version of the product', () => {
  expect(findProductWarnings({ ...retinol }, [retinol])).toEqual([]);
});

test('omits clashes between two other products', () => {
  const secondAcid = createProduct({ name: 'Peel', ingredientsText: 'Mandelic Acid' });

  const clashes = findProductWarnings(secondAcid, [retinol, acid]);

  expect(clashes.map(({ rule, otherProduct }) => `${rule.id} ${otherProduct.name}`)).toEqual([
    'retinoid+aha Serum',
    'aha+aha Toner',
  ]);
});

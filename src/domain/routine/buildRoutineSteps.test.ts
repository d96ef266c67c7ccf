import { createProduct } from '../../../test/createProduct';
import type { Product } from '../products/product';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { buildRoutineSteps } from './buildRoutineSteps';

const serum = createProduct({ name: 'Serum' });
const cream = createProduct({ name: 'Cream', category: 'moisturizer', texture: 'cream' });

function getWaits(products: Product[]): number[] {
  return buildRoutineSteps(products, DEFAULT_SETTINGS.waitSecByTexture).map((step) => step.waitSec);
}

test('takes each wait from the texture, with none after the last step', () => {
  expect(getWaits([serum, cream, createProduct({ name: 'Oil', texture: 'oil' })])).toEqual([
    60, 120, 0,
  ]);
});

test.each([0, 1200])('uses a waitSecOverride of %d', (waitSecOverride) => {
  expect(getWaits([{ ...serum, waitSecOverride }, cream])).toEqual([waitSecOverride, 0]);
});

test('has no wait between two cleansers', () => {
  const balm = createProduct({ name: 'Balm', category: 'cleanser', texture: 'balm' });
  const gel = createProduct({ name: 'Gel', category: 'cleanser', texture: 'gel' });

  expect(getWaits([balm, gel, serum])).toEqual([0, 45, 0]);
});

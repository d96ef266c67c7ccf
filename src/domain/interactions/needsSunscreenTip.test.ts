import { createProduct } from '../../../test/createProduct';
import { needsSunscreenTip } from './needsSunscreenTip';

const retinol = createProduct({ name: 'Serum', ingredientsText: 'Retinol', weekdays: [1] });
const sunscreen = createProduct({ name: 'Fluid', category: 'sunscreen' });

test.each([
  ['Retinol', true],
  ['Glycolic Acid', true],
  ['Benzoyl Peroxide', true],
  ['Hydroquinone', true],
  ['Salicylic Acid', false],
])('a day with %s and no sunscreen returns %s', (ingredientsText, expected) => {
  expect(needsSunscreenTip([createProduct({ name: 'Gel', ingredientsText })], 1)).toBe(expected);
});

test('a morning sunscreen covers an evening retinoid', () => {
  expect(needsSunscreenTip([retinol, sunscreen], 1)).toBe(false);
});

test('an SPF moisturizer counts as sunscreen', () => {
  expect(needsSunscreenTip([retinol, createProduct({ name: 'Cream SPF 30' })], 1)).toBe(false);
});

test('a paused sunscreen does not count', () => {
  expect(needsSunscreenTip([retinol, { ...sunscreen, isPaused: true }], 1)).toBe(true);
});

test('an active on another weekday does not count', () => {
  expect(needsSunscreenTip([retinol], 2)).toBe(false);
});

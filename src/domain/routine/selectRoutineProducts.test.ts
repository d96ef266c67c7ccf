import * as fc from 'fast-check';

import { createProduct } from '../../../test/createProduct';
import {
  createProductListArbitrary,
  routineKeyArbitrary,
  createPermutationArbitrary,
} from '../../../test/productArbitraries';
import { CATEGORIES, type Product, type Slot, SLOTS } from '../products/product';
import { selectRoutineProducts } from './selectRoutineProducts';

function selectNames(products: Product[], slot: Slot): string[] {
  return selectRoutineProducts(products, { slot, weekday: 1 }).map(({ name }) => name);
}

function findSlots(product: Product): Slot[] {
  return SLOTS.filter((slot) => selectNames([product], slot).length > 0);
}

describe('layering order', () => {
  test('orders categories from cleanser to sunscreen, with masks after the cleanser', () => {
    const products = CATEGORIES.map((category) => createProduct({ name: category, category }));

    expect(selectNames(products, 'am').join(' ')).toBe(
      'cleanser mask toner essence serum treatment eye moisturizer oil sunscreen',
    );
  });

  test('sorts serums and treatments together by texture', () => {
    const products = [
      createProduct({ name: 'Cream treatment', category: 'treatment', texture: 'cream' }),
      createProduct({ name: 'Serum' }),
      createProduct({ name: 'Gel treatment', category: 'treatment', texture: 'gel' }),
    ];

    expect(selectNames(products, 'pm')).toEqual(['Gel treatment', 'Serum', 'Cream treatment']);
  });

  test('breaks a tie by name, ignoring case and accents', () => {
    const products = ['Zinc', 'Éclat', 'aloe'].map((name) => createProduct({ name }));

    expect(selectNames(products, 'pm')).toEqual(['aloe', 'Éclat', 'Zinc']);
  });

  test.each(['oil', 'balm'] as const)('starts a double cleanse with the %s', (texture) => {
    const products = [
      createProduct({ name: 'Foam', category: 'cleanser', texture: 'gel' }),
      createProduct({ name: 'Melt', category: 'cleanser', texture }),
    ];

    expect(selectNames(products, 'pm')).toEqual(['Melt', 'Foam']);
  });

  test.each(['Water Sleeping Mask', 'OVERNIGHT mask'])('ends the evening with "%s"', (name) => {
    const products = [
      createProduct({ name, category: 'mask', texture: 'gel' }),
      createProduct({ name: 'Oil', category: 'oil', texture: 'oil' }),
    ];

    expect(selectNames(products, 'pm')).toEqual(['Oil', name]);
  });

  test('does not depend on the order in which products were added', () => {
    const listsArbitrary = createPermutationArbitrary(createProductListArbitrary());
    fc.assert(
      fc.property(listsArbitrary, routineKeyArbitrary, ([products, permutation], routineKey) => {
        expect(selectRoutineProducts(permutation, routineKey)).toEqual(
          selectRoutineProducts(products, routineKey),
        );
      }),
    );
  });
});

describe('slots and weekdays', () => {
  test.each([
    ['am', ['am']],
    ['pm', ['pm']],
    ['both', ['am', 'pm']],
  ] as const)('follows the usage %s', (usage, expectedSlots) => {
    expect(findSlots(createProduct({ name: 'Serum', usage }))).toEqual(expectedSlots);
  });

  test('moves a retinoid to the evening', () => {
    const retinol = createProduct({ name: 'Serum', usage: 'am', ingredientsText: 'Retinol' });

    expect(findSlots(retinol)).toEqual(['pm']);
  });

  test.each([
    { name: 'Sun Fluid', category: 'sunscreen' },
    { name: 'Day Cream SPF 30', category: 'moisturizer' },
  ] as const)('keeps $name in the morning when it lists a retinoid', (fields) => {
    expect(findSlots(createProduct({ ...fields, ingredientsText: 'Retinol' }))).toEqual(['am']);
  });

  test('omits a product on its other weekdays', () => {
    expect(findSlots(createProduct({ name: 'Serum', weekdays: [2] }))).toEqual([]);
  });

  test('includes a product on each of its weekdays unless it is paused', () => {
    fc.assert(
      fc.property(createProductListArbitrary(), (products) => {
        for (const product of products) {
          const isAlwaysIncluded = product.weekdays.every((weekday) =>
            SLOTS.some((slot) => selectRoutineProducts([product], { slot, weekday }).length > 0),
          );
          expect(isAlwaysIncluded).toBe(!product.isPaused);
        }
      }),
    );
  });
});

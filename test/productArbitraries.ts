import * as fc from 'fast-check';

import { WEEKDAYS } from '@/domain/calendar/weekday';
import { ACTIVE_KEYS, type ActiveKey } from '@/domain/ingredients/activeKey';
import { CATEGORIES, type Product, SLOTS, TEXTURES } from '@/domain/products/product';

import { createProductRecord } from './createProduct';

interface ProductListOptions {
  /** The actives to draw from. Repeating one makes it more frequent. */
  actives?: readonly ActiveKey[];
  maxLength?: number;
}

const rarelyTrueArbitrary = fc.nat(7).map((value) => value === 7);

export const routineKeyArbitrary = fc.record({
  slot: fc.constantFrom(...SLOTS),
  weekday: fc.constantFrom(...WEEKDAYS),
});

/** Generates products with unique ids. Names repeat, so that ties in the sort order occur. */
export function createProductListArbitrary({
  actives = ACTIVE_KEYS,
  maxLength = 12,
}: ProductListOptions = {}): fc.Arbitrary<Product[]> {
  const fieldsArbitrary = fc.record({
    name: fc.constantFrom(
      'Calm',
      'calm',
      'Dew',
      'Éclat',
      'Glow',
      'Overnight',
      'Pure',
      'Day SPF 30',
    ),
    category: fc.constantFrom(...CATEGORIES),
    texture: fc.constantFrom(...TEXTURES),
    usage: fc.constantFrom('am', 'pm', 'both'),
    weekdays: fc.oneof(fc.constant([...WEEKDAYS]), fc.subarray([...WEEKDAYS], { minLength: 1 })),
    isPaused: rarelyTrueArbitrary,
    isScheduleLocked: rarelyTrueArbitrary,
    actives: fc.uniqueArray(fc.constantFrom(...actives), { minLength: 1, maxLength: 3 }),
  });
  return fc.array(fieldsArbitrary, { maxLength, size: 'max' }).map((fieldsList) =>
    fieldsList.map((fields, index) => ({
      ...createProductRecord({ ...fields, id: `product-${index}` }),
      ingredients: [],
      actives: fields.actives,
      traceActives: [],
    })),
  );
}

/** Generates a product list and a permutation of it. */
export function createPermutationArbitrary(
  productListArbitrary: fc.Arbitrary<Product[]>,
): fc.Arbitrary<[Product[], Product[]]> {
  return productListArbitrary.chain((products) =>
    fc.tuple(fc.constant(products), fc.shuffledSubarray(products, { minLength: products.length })),
  );
}

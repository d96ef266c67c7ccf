import * as fc from 'fast-check';

import { createProduct } from '../../../test/createProduct';
import {
  createProductListArbitrary,
  createPermutationArbitrary,
} from '../../../test/productArbitraries';
import type { Product } from '../products/product';
import { findInteractions } from './findInteractions';
import { WARNING_RULES } from './interactionRules';

function createProducts(...ingredientsTexts: string[]): Product[] {
  return ingredientsTexts.map((ingredientsText, index) =>
    createProduct({ name: `Product ${index}`, ingredientsText }),
  );
}

function describeFindings(...ingredientsTexts: string[]): string[] {
  return findInteractions(createProducts(...ingredientsTexts)).map(
    ({ rule }) => `${rule.level} ${rule.id}`,
  );
}

test('names the holder of rule.a first', () => {
  expect(findInteractions(createProducts('Glycolic Acid', 'Retinol'))).toMatchObject([
    { rule: { a: 'retinoid', b: 'aha', level: 'avoid' }, productIds: ['Product 1', 'Product 0'] },
  ]);
});

test('ignores a pair inside one product', () => {
  expect(describeFindings('Retinol, Glycolic Acid')).toEqual([]);
});

test('leaves a pair without a rule unrated', () => {
  expect(describeFindings('Retinol', 'Sodium Hyaluronate')).toEqual([]);
});

test('reports a same-group rule once for two products', () => {
  expect(describeFindings('Retinol', 'Retinal')).toEqual(['caution retinoid+retinoid']);
});

test('reports a rule once when both products hold both actives', () => {
  expect(describeFindings('Ascorbic Acid, Niacinamide', 'Niacinamide, Ascorbic Acid')).toEqual([
    'safe vitamin_c+niacinamide',
  ]);
});

test('omits safe and synergy findings between two products with an avoid finding', () => {
  expect(describeFindings('Retinol', 'Glycolic Acid, Niacinamide')).toEqual(['avoid retinoid+aha']);
});

test('orders findings as avoid, caution, synergy, safe', () => {
  expect(describeFindings('Niacinamide', 'Sulfur', 'Glycolic Acid', 'Retinol')).toEqual([
    'avoid retinoid+aha',
    'caution retinoid+sulfur',
    'synergy retinoid+niacinamide',
    'safe niacinamide+aha',
  ]);
});

test('keeps the level of a finding with a cleanser and marks it as rinsed off', () => {
  const wash = createProduct({
    name: 'Wash',
    category: 'cleanser',
    ingredientsText: 'Benzoyl Peroxide 4%',
  });

  expect(findInteractions([wash, ...createProducts('Retinol')])).toMatchObject([
    { rule: { level: 'avoid' }, isRinsedOff: true },
  ]);
});

describe('adapalene', () => {
  test('is safe with benzoyl peroxide', () => {
    expect(describeFindings('Adapalene 0.1%', 'Benzoyl Peroxide')).toEqual([
      'safe adapalene+benzoyl_peroxide',
    ]);
  });

  test('does not exempt a second retinoid in the same product', () => {
    expect(describeFindings('Adapalene, Retinol', 'Benzoyl Peroxide')).toEqual([
      'avoid retinoid+benzoyl_peroxide',
    ]);
  });

  test('follows every other retinoid rule', () => {
    expect(describeFindings('Adapalene 0.1%', 'Glycolic Acid')).toEqual(['avoid retinoid+aha']);
  });

  test('does not exempt the benzoyl peroxide in its own product from another retinoid', () => {
    expect(describeFindings('Adapalene, Benzoyl Peroxide', 'Tretinoin')).toContain(
      'avoid retinoid+benzoyl_peroxide',
    );
  });
});

test('findings do not depend on the order in which products were added', () => {
  fc.assert(
    fc.property(
      createPermutationArbitrary(createProductListArbitrary()),
      ([products, permutation]) => {
        expect(findInteractions(permutation)).toEqual(findInteractions(products));
      },
    ),
  );
});

test('warnings equal those of a scan over all pairs of products', () => {
  const productsArbitrary = createProductListArbitrary({
    actives: WARNING_RULES.flatMap(({ a, b }) => [a, b]),
  });
  fc.assert(
    fc.property(productsArbitrary, (products) => {
      const expectedKeys = products.flatMap((left, index) =>
        products
          .slice(index + 1)
          .flatMap((right) =>
            WARNING_RULES.filter(
              ({ a, b }) =>
                (left.actives.includes(a) && right.actives.includes(b)) ||
                (left.actives.includes(b) && right.actives.includes(a)),
            ).map((rule) => [rule.id, left.id, right.id].sort().join()),
          ),
      );

      const actualKeys = findInteractions(products)
        .filter(({ rule }) => WARNING_RULES.includes(rule))
        .map(({ rule, productIds }) => [rule.id, ...productIds].sort().join());

      expect(actualKeys.sort()).toEqual(expectedKeys.sort());
    }),
  );
});

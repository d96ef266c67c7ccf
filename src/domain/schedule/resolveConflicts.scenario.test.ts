import { createProduct } from '../../../test/createProduct';
import { type Weekday, WEEKDAYS } from '../calendar/weekday';
import { findInteractions } from '../interactions/findInteractions';
import { needsSunscreenTip } from '../interactions/needsSunscreenTip';
import { type Product, type ProductRecord, type Slot, SLOTS } from '../products/product';
import { selectRoutineProducts } from '../routine/selectRoutineProducts';
import { resolveConflicts } from './resolveConflicts';

const SPF_INGREDIENTS =
  'Aqua, Homosalate, Octocrylene, Avobenzone, Glycerin, Dimethicone, Cetearyl Alcohol, Silica, ' +
  'Glyceryl Stearate, Panthenol, Carbomer, Xanthan Gum, Retinyl Palmitate, Phenoxyethanol';

function createScenarioProduct(
  name: string,
  [category, texture, usage]: [Product['category'], Product['texture'], Product['usage']],
  ingredientsText: string,
  fields: Partial<ProductRecord> = {},
): Product {
  return createProduct({ name, category, texture, usage, ingredientsText, ...fields });
}

function createScenario(spfIngredientsText: string): Product[] {
  return [
    createScenarioProduct('Tretinoin', ['treatment', 'cream', 'pm'], 'Tretinoin 0.025%', {
      weekdays: [1, 3, 5],
      isScheduleLocked: true,
    }),
    createScenarioProduct('Glycolic toner', ['toner', 'water', 'pm'], 'Aqua, Glycolic Acid'),
    createScenarioProduct('Peroxide wash', ['cleanser', 'gel', 'both'], 'Benzoyl Peroxide 4%'),
    createScenarioProduct('Vitamin C', ['serum', 'serum', 'am'], 'Aqua, Ascorbic Acid'),
    createScenarioProduct('Niacinamide', ['serum', 'serum', 'both'], 'Aqua, Niacinamide'),
    createScenarioProduct('Balm', ['cleanser', 'balm', 'pm'], 'Ethylhexyl Palmitate'),
    createScenarioProduct('Gel cleanser', ['cleanser', 'gel', 'pm'], 'Aqua, Coco-Glucoside'),
    createScenarioProduct('Clay mask', ['mask', 'cream', 'pm'], 'Kaolin, Salicylic Acid', {
      weekdays: [6],
    }),
    createScenarioProduct('Sleeping mask', ['mask', 'gel', 'pm'], 'Aqua, Squalane', {
      weekdays: [2, 6],
    }),
    createScenarioProduct('Eye cream', ['eye', 'cream', 'both'], 'Aqua, Caffeine'),
    createScenarioProduct('Night cream', ['moisturizer', 'cream', 'pm'], 'Aqua, Ceramide NP'),
    createScenarioProduct('Day SPF 30', ['moisturizer', 'lotion', 'both'], spfIngredientsText),
  ];
}

function formatRoutine(products: Product[], slot: Slot, weekday: Weekday): string {
  return selectRoutineProducts(products, { slot, weekday })
    .map(({ name }) => name)
    .join(', ');
}

describe('twelve products with tretinoin locked to Monday, Wednesday and Friday', () => {
  const products = createScenario(SPF_INGREDIENTS);
  const plan = resolveConflicts(products);

  test('only the toner and the peroxide wash change', () => {
    const changedProducts = plan.products.filter((product) => !products.includes(product));

    expect(changedProducts.map(({ name }) => name)).toEqual(['Glycolic toner', 'Peroxide wash']);
  });

  test.each(WEEKDAYS)('the morning of weekday %d has the wash and ends with SPF', (weekday) => {
    expect(formatRoutine(plan.products, 'am', weekday)).toBe(
      'Peroxide wash, Niacinamide, Vitamin C, Eye cream, Day SPF 30',
    );
  });

  test.each([
    [1, 'Balm, Gel cleanser, Niacinamide, Tretinoin, Eye cream, Night cream'],
    [2, 'Balm, Gel cleanser, Niacinamide, Eye cream, Night cream, Sleeping mask'],
    [3, 'Balm, Gel cleanser, Niacinamide, Tretinoin, Eye cream, Night cream'],
    [4, 'Balm, Gel cleanser, Glycolic toner, Niacinamide, Eye cream, Night cream'],
    [5, 'Balm, Gel cleanser, Niacinamide, Tretinoin, Eye cream, Night cream'],
    [6, 'Balm, Gel cleanser, Clay mask, Niacinamide, Eye cream, Night cream, Sleeping mask'],
    [0, 'Balm, Gel cleanser, Glycolic toner, Niacinamide, Eye cream, Night cream'],
  ] as const)('the evening of weekday %d is: %s', (weekday, expectedRoutine) => {
    expect(formatRoutine(plan.products, 'pm', weekday)).toBe(expectedRoutine);
  });

  test('the only warning left is the rinsed-off caution of the wash before vitamin C', () => {
    const warnings = WEEKDAYS.flatMap((weekday) =>
      SLOTS.flatMap((slot) =>
        findInteractions(selectRoutineProducts(plan.products, { slot, weekday }))
          .filter(({ rule }) => rule.level === 'avoid' || rule.level === 'caution')
          .map(({ rule, isRinsedOff }) => `${slot} ${rule.id} isRinsedOff=${isRinsedOff}`),
      ),
    );

    expect(new Set(warnings)).toEqual(new Set(['am benzoyl_peroxide+vitamin_c isRinsedOff=true']));
  });

  test('every day has sun protection', () => {
    expect(WEEKDAYS.filter((weekday) => needsSunscreenTip(plan.products, weekday))).toEqual([]);
  });
});

describe('the same products with retinyl palmitate near the top of the SPF list', () => {
  const plan = resolveConflicts(createScenario('Aqua, Zinc Oxide, Retinyl Palmitate'));

  test('no avoid finding remains', () => {
    expect(plan.unresolvedFindings).toEqual([]);
  });

  test.each(WEEKDAYS)('the morning of weekday %d keeps the SPF and loses the wash', (weekday) => {
    expect(formatRoutine(plan.products, 'am', weekday)).toBe(
      'Niacinamide, Vitamin C, Eye cream, Day SPF 30',
    );
  });
});

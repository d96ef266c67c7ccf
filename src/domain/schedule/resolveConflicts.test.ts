import { createNightlyRecord } from '../../../test/createNightlyRecord';
import { formatWeekdays } from '../calendar/weekday';
import { buildProduct } from '../products/buildProduct';
import type { ProductRecord } from '../products/product';
import { resolveConflicts } from './resolveConflicts';

function planSchedules(...records: ProductRecord[]): string[] {
  const products = records.map(buildProduct);
  return resolveConflicts(products).products.map((product, index) => {
    if (product === products[index]) return 'unchanged';
    const days = product.weekdays.length === 7 ? 'daily' : formatWeekdays(product.weekdays, 1);
    return `${product.usage} ${days}`;
  });
}

function getUnresolvedReasons(...records: ProductRecord[]): string[] {
  const { unresolvedFindings } = resolveConflicts(records.map(buildProduct));
  return unresolvedFindings.map(({ reason }) => reason);
}

const retinol = createNightlyRecord('Retinol');
const acid = createNightlyRecord('Glycolic Acid');
const tretinoin = createNightlyRecord('Tretinoin', { isScheduleLocked: true });
const peroxide = createNightlyRecord('Benzoyl Peroxide', { usage: 'both' });

describe('retinoids and AHAs', () => {
  test('become four retinoid nights, two acid nights and a rest night', () => {
    expect(planSchedules(retinol, acid)).toEqual(['pm Mon, Wed, Fri, Sun', 'pm Tue, Sat']);
  });

  test('alternate evenings even when the acid is also used in the morning', () => {
    expect(planSchedules(retinol, { ...acid, usage: 'both' })).toEqual(
      planSchedules(retinol, acid),
    );
  });

  test('an acid keeps two of its mornings when every evening is locked', () => {
    expect(planSchedules(tretinoin, { ...acid, usage: 'both' })).toEqual([
      'unchanged',
      'am Tue, Sat',
    ]);
  });

  test('a weekly peel stays, and the retinoid gives up that night and a rest night', () => {
    expect(planSchedules(retinol, { ...acid, weekdays: [0] })).toEqual([
      'pm Mon, Tue, Wed, Thu, Sat',
      'unchanged',
    ]);
  });

  test('an acid on six nights is reduced instead of leaving the retinoid one night', () => {
    expect(planSchedules(retinol, { ...acid, weekdays: [1, 2, 3, 4, 5, 6] })).toEqual([
      'pm Mon, Wed, Fri, Sun',
      'pm Tue, Sat',
    ]);
  });

  test('an acid leaves a rest night beside five locked nights', () => {
    expect(planSchedules({ ...tretinoin, weekdays: [1, 2, 3, 4, 5] }, acid)).toEqual([
      'unchanged',
      'pm Sat',
    ]);
  });

  test('a once-weekly acid moves to a free night', () => {
    expect(planSchedules({ ...tretinoin, weekdays: [6] }, { ...acid, weekdays: [6] })).toEqual([
      'unchanged',
      'pm Sun',
    ]);
  });

  test('two acids share the two acid nights, which are not consecutive', () => {
    const [, ...acidSchedules] = planSchedules(retinol, acid, createNightlyRecord('Mandelic Acid'));

    expect(acidSchedules).toEqual(['pm Sat', 'pm Mon']);
  });

  test('two retinoids get separate nights', () => {
    expect(planSchedules(createNightlyRecord('Retinal'), retinol, acid)).toEqual([
      'pm Wed, Sun',
      'pm Mon, Thu',
      'pm Tue, Sat',
    ]);
  });
});

describe('benzoyl peroxide', () => {
  test('keeps its mornings beside tretinoin', () => {
    expect(planSchedules(tretinoin, peroxide)).toEqual(['unchanged', 'am daily']);
  });

  test('moves to the morning on its own weekdays, so a nightly retinoid is unchanged', () => {
    expect(planSchedules(retinol, { ...peroxide, usage: 'pm', weekdays: [1, 2, 3] })).toEqual([
      'unchanged',
      'am Mon, Tue, Wed',
    ]);
  });

  test('takes the morning and leaves the evening to hydroquinone', () => {
    expect(planSchedules(peroxide, createNightlyRecord('Hydroquinone', { usage: 'both' }))).toEqual(
      ['am daily', 'pm daily'],
    );
  });

  test('does not move into a morning conflict', () => {
    const morningDapsone = createNightlyRecord('Dapsone', { usage: 'am', weekdays: [0, 6] });

    expect(planSchedules(tretinoin, { ...peroxide, usage: 'pm' }, morningDapsone)).toEqual([
      'unchanged',
      'am Mon, Tue, Wed, Thu, Fri',
      'unchanged',
    ]);
  });
});

describe('among equal plans', () => {
  test('an acid avoids the nights of another exfoliant', () => {
    const salicylic = createNightlyRecord('Salicylic Acid', { weekdays: [2, 0] });

    expect(planSchedules({ ...tretinoin, weekdays: [1, 3, 5] }, acid, salicylic)).toEqual([
      'unchanged',
      'pm Thu, Sat',
      'unchanged',
    ]);
  });

  test('an acid avoids the night of a clay mask that has no active', () => {
    const clayMask = createNightlyRecord('Kaolin', { category: 'mask', weekdays: [6] });

    expect(planSchedules({ ...tretinoin, weekdays: [1, 3, 5] }, acid, clayMask)).toEqual([
      'unchanged',
      'pm Thu, Sun',
      'unchanged',
    ]);
  });

  test('the rest night is the night of a weekly exfoliant', () => {
    const salicylic = createNightlyRecord('Salicylic Acid', { weekdays: [0] });

    expect(planSchedules(retinol, acid, salicylic).join()).not.toContain('Sun');
  });

  test('one retinoid moves instead of two acids', () => {
    const products = ['Retinol', 'Glycolic Acid', 'Mandelic Acid'].map((ingredientsText) =>
      createNightlyRecord(ingredientsText, { weekdays: [6] }),
    );

    expect(planSchedules(...products)).toEqual(['pm Sun', 'unchanged', 'unchanged']);
  });
});

describe('unresolved findings', () => {
  const antibiotics = [createNightlyRecord('Clindamycin'), createNightlyRecord('Erythromycin')];

  test('two unlocked antibiotics are not rescheduled', () => {
    expect(planSchedules(...antibiotics)).toEqual(['unchanged', 'unchanged']);
  });

  test('two antibiotics need a prescriber', () => {
    expect(getUnresolvedReasons(...antibiotics)).toEqual(['needsPrescriber']);
  });

  describe('of an antibiotic gel with benzoyl peroxide, beside erythromycin and tretinoin', () => {
    const gel = createNightlyRecord('Clindamycin, Benzoyl Peroxide');
    const otherProducts = [createNightlyRecord('Erythromycin'), tretinoin];

    test('are attributed to the antibiotic conflict when the gel could otherwise move', () => {
      expect(getUnresolvedReasons(gel, ...otherProducts).sort()).toEqual([
        'heldByAntibioticConflict',
        'needsPrescriber',
      ]);
    });

    test('are attributed to fixed schedules when the gel is locked', () => {
      const lockedGel = { ...gel, isScheduleLocked: true };

      expect(getUnresolvedReasons(lockedGel, ...otherProducts).sort()).toEqual([
        'fixedSchedules',
        'needsPrescriber',
      ]);
    });
  });

  test('two locked products have fixed schedules', () => {
    expect(getUnresolvedReasons(tretinoin, { ...acid, isScheduleLocked: true })).toEqual([
      'fixedSchedules',
    ]);
  });

  test('an evening acid has no free routine beside a locked nightly retinoid', () => {
    expect(getUnresolvedReasons(tretinoin, acid)).toEqual(['noFreeRoutine']);
  });

  test('do not prevent the removal of other findings', () => {
    expect(planSchedules(tretinoin, acid, peroxide)).toEqual([
      'unchanged',
      'unchanged',
      'am daily',
    ]);
  });

  test('eight products that all conflict leave one finding in seven evenings', () => {
    const products = Array.from({ length: 8 }, (_, index) =>
      createNightlyRecord('Retinol, Glycolic Acid', { id: `blend-${index}` }),
    );

    expect(getUnresolvedReasons(...products)).toEqual(['noFreeRoutine']);
  });
});

test('resolves 200 conflicting products', () => {
  const products = Array.from({ length: 50 }, (_, index) =>
    [retinol, acid, peroxide, createNightlyRecord('Hydroquinone')].map((product) => ({
      ...product,
      id: `${product.id}-${index}`,
    })),
  ).flat();

  expect(getUnresolvedReasons(...products)).toEqual([]);
});

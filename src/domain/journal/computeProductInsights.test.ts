import * as fc from 'fast-check';

import { createDailyEntries, repeatDay } from '../../../test/createJournalEntry';
import { computeProductInsights } from './computeProductInsights';
import { RATINGS, type JournalEntry } from './journalEntry';

function createJournal(...days: Partial<JournalEntry>[][]): JournalEntry[] {
  return createDailyEntries('2027-01-01', days.flat());
}

describe('the ranking', () => {
  it('subtracts the mean without a product from the mean with it', () => {
    const entries = createJournal(
      repeatDay(4, { rating: 5, productIds: ['cream'] }),
      repeatDay(4, { rating: 4, productIds: ['cream'] }),
      repeatDay(5, { rating: 2 }),
    );

    expect(computeProductInsights(entries).positiveInsights).toMatchObject([
      {
        productId: 'cream',
        ratingDifference: 2.5,
        usedDays: { dayCount: 8, meanRating: 4.5 },
        unusedDays: { dayCount: 5, meanRating: 2 },
      },
    ]);
  });

  it.each([
    [5, 5, 1],
    [4, 20, 0],
    [20, 4, 0],
  ])('with %i days used and %i unused, ranks %i product', (used, unused, expectedCount) => {
    const entries = createJournal(
      repeatDay(used, { rating: 5, productIds: ['cream'] }),
      repeatDay(unused, { rating: 2 }),
    );

    expect(computeProductInsights(entries).positiveInsights).toHaveLength(expectedCount);
  });

  it.each([
    ['positiveInsights', [5, 4, 3, 2], 1],
    ['negativeInsights', [1, 2, 3, 4], 5],
  ] as const)('keeps the three largest of %s, in order', (listName, ratings, baselineRating) => {
    const productDays = ratings.map((rating, index) =>
      repeatDay(5, { rating, productIds: [`product-${index}`] }),
    );
    const entries = createJournal(
      ...productDays.reverse(),
      repeatDay(50, { rating: baselineRating }),
    );

    const insights = computeProductInsights(entries)[listName];

    expect(insights.map((insight) => insight.productId)).toEqual([
      'product-0',
      'product-1',
      'product-2',
    ]);
  });

  it('compares but does not rank a product without a difference', () => {
    const entries = createJournal(repeatDay(5, { productIds: ['cream'] }), repeatDay(7, {}));

    expect(computeProductInsights(entries)).toMatchObject({
      positiveInsights: [],
      negativeInsights: [],
      comparedProductCount: 1,
    });
  });

  it('counts an id that an entry repeats once', () => {
    const entries = createJournal(
      repeatDay(5, { rating: 5, productIds: ['cream', 'cream'] }),
      repeatDay(5, {}),
    );

    expect(computeProductInsights(entries).positiveInsights[0]?.usedDays.dayCount).toBe(5);
  });

  it('does not depend on the order of the entries', () => {
    const dayArbitrary = fc.record({
      rating: fc.constantFrom(...RATINGS),
      productIds: fc.subarray(['cream', 'toner', 'oil', 'mask']),
    });
    const viewArbitrary = fc.constantFrom('sameDay' as const, 'nextDay' as const);

    fc.assert(
      fc.property(fc.array(dayArbitrary, { minLength: 20 }), viewArbitrary, (days, view) => {
        const entries = createJournal(days);

        expect(computeProductInsights([...entries].reverse(), { view })).toEqual(
          computeProductInsights(entries, { view }),
        );
      }),
    );
  });
});

describe('the chance tag', () => {
  it('is absent when the groups do not overlap', () => {
    const entries = createJournal(
      repeatDay(5, { rating: 5, productIds: ['cream'] }),
      repeatDay(5, { rating: 2 }),
    );

    expect(computeProductInsights(entries).positiveInsights[0]?.couldBeChance).toBe(false);
  });

  it('marks a difference that one day in a constant journal causes', () => {
    const entries = createJournal(
      repeatDay(1, { rating: 4, productIds: ['cream'] }),
      repeatDay(4, { rating: 3, productIds: ['cream'] }),
      repeatDay(55, { rating: 3 }),
    );

    expect(computeProductInsights(entries).positiveInsights[0]?.couldBeChance).toBe(true);
  });
});

describe('the next-day view', () => {
  const twoDayCycle: Partial<JournalEntry>[] = [{ rating: 4, productIds: ['acid'] }, { rating: 2 }];
  const entries = createJournal(...Array.from({ length: 8 }, () => twoDayCycle));

  it("pairs each day's products with the following day's rating", () => {
    const { negativeInsights } = computeProductInsights(entries, { view: 'nextDay' });

    expect(negativeInsights).toMatchObject([{ productId: 'acid', ratingDifference: -2 }]);
  });

  it('omits a day whose following date has no entry', () => {
    const entriesWithGap = entries.filter((entry) => entry.date !== '2027-01-02');

    const { negativeInsights } = computeProductInsights(entriesWithGap, { view: 'nextDay' });

    expect(negativeInsights[0]?.usedDays).toEqual({ dayCount: 7, meanRating: 2 });
  });
});

describe('progress', () => {
  const entries = createJournal(
    repeatDay(3, { productIds: ['mask', 'wash'] }),
    repeatDay(4, { productIds: ['wash'] }),
    repeatDay(1, {}),
  );

  it('reports the missing days of each group, the closest product first', () => {
    const currentProductIds = ['never-used', 'wash', 'mask'];

    expect(computeProductInsights(entries, { currentProductIds }).pendingProducts).toEqual([
      { productId: 'mask', missingUsedDayCount: 2, missingUnusedDayCount: 0 },
      { productId: 'wash', missingUsedDayCount: 0, missingUnusedDayCount: 4 },
      { productId: 'never-used', missingUsedDayCount: 5, missingUnusedDayCount: 0 },
    ]);
  });

  it('omits deleted products', () => {
    const { pendingProducts } = computeProductInsights(entries, { currentProductIds: ['wash'] });

    expect(pendingProducts.map((product) => product.productId)).toEqual(['wash']);
  });
});

describe('isUsageConstant', () => {
  const usualDay = { productIds: ['wash', 'cream'] };

  it.each([
    ['every day lists the same products', repeatDay(5, usualDay), true],
    ['one day differs', [...repeatDay(9, usualDay), { productIds: ['wash'] }], false],
    ['under five days are logged', repeatDay(4, usualDay), false],
    ['no day lists a product', repeatDay(9, {}), false],
  ])('when %s', (_description, days, expected) => {
    expect(computeProductInsights(createJournal(days)).isUsageConstant).toBe(expected);
  });
});

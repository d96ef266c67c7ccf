import { roundToRating } from '../../../dev/sampleJournal';
import { createRandom, sampleNormal, type Random } from '../../../dev/seededRandom';
import { createDailyEntries } from '../../../test/createJournalEntry';
import { computeProductInsights } from './computeProductInsights';
import type { JournalEntry } from './journalEntry';

const SEED = 20270110;
const TRIAL_COUNT = 2000;

// With three products, every compared product that has a difference is ranked.
const PRODUCT_IDS = ['cream', 'toner', 'oil'];

const JOURNAL_TEMPLATE = createDailyEntries('2027-01-01', Array(120).fill({}));

type Day = Pick<JournalEntry, 'rating' | 'productIds'>;

function createJournal(dayCount: number, createDay: (dayIndex: number) => Day): JournalEntry[] {
  return JOURNAL_TEMPLATE.slice(0, dayCount).map((entry, dayIndex) => ({
    ...entry,
    ...createDay(dayIndex),
  }));
}

function runTrials<Result>(runTrial: (random: Random) => Result): Result[] {
  const random = createRandom(SEED);
  return Array.from({ length: TRIAL_COUNT }, () => runTrial(random));
}

function measureSuccessRate(runTrial: (random: Random) => boolean): number {
  return runTrials(runTrial).filter(Boolean).length / TRIAL_COUNT;
}

/** Returns the share of compared products that are shown without the chance tag. */
function measureUntaggedRate(createEntries: (random: Random) => JournalEntry[]): number {
  const results = runTrials((random) => computeProductInsights(createEntries(random)));
  const untaggedInsights = results
    .flatMap((result) => [...result.positiveInsights, ...result.negativeInsights])
    .filter((insight) => !insight.couldBeChance);
  const comparedCount = results.reduce((sum, result) => sum + result.comparedProductCount, 0);
  return untaggedInsights.length / comparedCount;
}

describe('with ratings unrelated to products', () => {
  it.each([
    [14, 0.5],
    [60, 0.5],
    [60, 0.1],
    [120, 0.9],
  ])('at most 5%% are untagged over %i days at a usage rate of %d', (dayCount, usageRate) => {
    const untaggedRate = measureUntaggedRate((random) =>
      createJournal(dayCount, () => ({
        rating: roundToRating(3 + sampleNormal(random)),
        productIds: PRODUCT_IDS.filter(() => random() < usageRate),
      })),
    );

    expect(untaggedRate).toBeLessThanOrEqual(0.05);
  });

  it('under 10% are untagged when ratings are autocorrelated and use starts midway', () => {
    const untaggedRate = measureUntaggedRate((random) => {
      let deviation = sampleNormal(random);
      return createJournal(120, (dayIndex) => {
        deviation = 0.5 * deviation + Math.sqrt(0.75) * sampleNormal(random);
        return { rating: roundToRating(3 + deviation), productIds: dayIndex < 60 ? [] : ['cream'] };
      });
    });

    expect(untaggedRate).toBeLessThan(0.1);
  });
});

describe('with a one-point effect over 30 days with and 30 without', () => {
  it.each([
    ['on alternate days', (dayIndex: number) => dayIndex % 2 === 0],
    ['in the second month', (dayIndex: number) => dayIndex >= 30],
  ])('a product used %s is untagged at least 90%% of the time', (_description, isUsed) => {
    const detectionRate = measureSuccessRate((random) => {
      const entries = createJournal(60, (dayIndex) => ({
        rating: roundToRating((isUsed(dayIndex) ? 3.5 : 2.5) + sampleNormal(random)),
        productIds: isUsed(dayIndex) ? ['cream'] : [],
      }));
      return computeProductInsights(entries).positiveInsights[0]?.couldBeChance === false;
    });

    expect(detectionRate).toBeGreaterThanOrEqual(0.9);
  });
});

describe('with a product that lowers the next morning by one point', () => {
  it('tops the worse days of the next-day view at least 95% of the time', () => {
    const detectionRate = measureSuccessRate((random) => {
      let wasIrritantUsed = false;
      const entries = createJournal(90, () => {
        const rating = roundToRating((wasIrritantUsed ? 2.5 : 3.5) + sampleNormal(random));
        const productIds = [...PRODUCT_IDS, 'irritant'].filter(() => random() < 0.4);
        wasIrritantUsed = productIds.includes('irritant');
        return { rating, productIds };
      });
      const { negativeInsights } = computeProductInsights(entries, { view: 'nextDay' });
      return negativeInsights[0]?.productId === 'irritant';
    });

    expect(detectionRate).toBeGreaterThanOrEqual(0.95);
  });
});

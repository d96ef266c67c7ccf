import { addLocalDays, getWeekday, type LocalDate } from '@/domain/calendar/localDate';
import type { Concern, JournalEntry, Rating } from '@/domain/journal/journalEntry';
import type { Product } from '@/domain/products/product';
import { isScheduledOn } from '@/domain/routine/selectRoutineProducts';

import { createRandom, sampleNormal, type Random } from './seededRandom';

interface SampleJournalOptions {
  products: Product[];
  lastDate: LocalDate;
  dayCount: number;
  /** When set, every entry has a note of exactly this length. */
  noteLength?: number;
}

const SEED = 22;
const DAYS_PER_YEAR = 365;
const GAP_INTERVAL_DAYS = 11;
const IMPROVEMENT_DAY_COUNT = 30;
/** A larger collection is used in rotation, so that a day draws on about this many products. */
const MAX_ROTATION_SIZE = 20;
const NOTE_PROBABILITY = 0.35;

const GOOD_DAY_NOTES = [
  'Calm and even all day.',
  'Slept well. Skin felt soft this morning.',
  'No new spots, and the old marks are fading.',
];
const BAD_DAY_NOTES = [
  'Tight after cleansing, a little flaky around the nose.',
  'Cold wind on the way home. Cheeks stung.',
  'Two new spots on the chin.',
];
const CONCERN_WEIGHTS: [Concern, number][] = [
  ['dryness', 1],
  ['redness', 0.7],
  ['breakouts', 0.45],
  ['sensitivity', 0.3],
  ['oiliness', 0.15],
];

export function roundToRating(score: number): Rating {
  return Math.min(5, Math.max(1, Math.round(score))) as Rating;
}

/** Cleansers and sunscreens are used whenever they are scheduled; others are sometimes omitted. */
function getUsageProbability({ category }: Product): number {
  return category === 'cleanser' || category === 'sunscreen' ? 1 : 0.7;
}

function sampleUsedProducts(products: Product[], date: LocalDate, random: Random): Product[] {
  const weekday = getWeekday(date);
  const rotationShare = Math.min(1, MAX_ROTATION_SIZE / products.length);
  return products
    .filter((product) => isScheduledOn(product, weekday))
    .filter((product) => random() < rotationShare * getUsageProbability(product));
}

/** Ceramides and niacinamide raise the day's rating, and an AHA lowers it. */
function getProductEffect(usedProducts: Product[]): number {
  const actives = new Set(usedProducts.flatMap((product) => product.actives));
  return (
    (actives.has('ceramide') ? 0.9 : 0) +
    (actives.has('niacinamide') ? 0.4 : 0) -
    (actives.has('aha') ? 0.8 : 0)
  );
}

function sampleConcerns(rating: Rating, random: Random): Concern[] {
  const probability = (5 - rating) / 4;
  return CONCERN_WEIGHTS.filter(([, weight]) => random() < probability * weight).map(
    ([concern]) => concern,
  );
}

function sampleNote(rating: Rating, random: Random, noteLength?: number): string | undefined {
  const notes = rating >= 4 ? GOOD_DAY_NOTES : BAD_DAY_NOTES;
  const note = notes[Math.floor(random() * notes.length)] ?? '';
  if (noteLength !== undefined) return ''.padEnd(noteLength, `${note} `);
  return random() < NOTE_PROBABILITY ? note : undefined;
}

/**
 * Returns a deterministic journal that ends on `lastDate`, oldest entry first. Ratings improve over
 * the last month. A journal shorter than a year has gaps; a longer one has `dayCount` entries.
 */
export function createSampleJournal(options: SampleJournalOptions): JournalEntry[] {
  const { products, lastDate, dayCount, noteLength } = options;
  const random = createRandom(SEED);
  const entries: JournalEntry[] = [];
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo--) {
    if (dayCount < DAYS_PER_YEAR && (daysAgo + 1) % GAP_INTERVAL_DAYS === 6) continue;
    const date = addLocalDays(lastDate, -daysAgo);
    const usedProducts = sampleUsedProducts(products, date, random);
    const improvement = Math.max(0, 1 - daysAgo / IMPROVEMENT_DAY_COUNT);
    const score = 2.5 + improvement + getProductEffect(usedProducts) + 0.55 * sampleNormal(random);
    const rating = roundToRating(score);
    const note = sampleNote(rating, random, noteLength);
    entries.push({
      id: `sample-${date}`,
      date,
      rating,
      concerns: sampleConcerns(rating, random),
      ...(note === undefined ? {} : { note }),
      productIds: usedProducts.map((product) => product.id),
    });
  }
  return entries;
}

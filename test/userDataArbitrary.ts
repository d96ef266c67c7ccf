import * as fc from 'fast-check';

import type { UserData } from '@/domain/backup/userData';
import { addLocalDays } from '@/domain/calendar/localDate';
import { WEEKDAYS } from '@/domain/calendar/weekday';
import { ACTIVE_KEYS } from '@/domain/ingredients/activeKey';
import { CONCERNS, RATINGS } from '@/domain/journal/journalEntry';
import { CATEGORIES, TEXTURES } from '@/domain/products/product';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { createProductRecord } from './createProduct';

/** Emoji, CJK, right-to-left text, quotes, control characters and an unpaired surrogate. */
const FRAGMENTS = [
  '👩🏽‍🔬',
  '雪肌',
  'ماء',
  'שמן',
  '\u200F',
  '"',
  "'",
  '\\',
  '\r\n',
  '\0',
  '\uD83D',
  '[{',
];

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...FRAGMENTS),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 3 }),
    ),
    {
      minLength: 1,
      maxLength: 10,
    },
  )
  .map((fragments) => fragments.join(''));

const productArbitrary = fc
  .record({
    id: fc.uuid(),
    name: textArbitrary,
    brand: textArbitrary,
    category: fc.constantFrom(...CATEGORIES),
    texture: fc.constantFrom(...TEXTURES),
    ingredientsText: textArbitrary,
    activeOverrides: fc.dictionary(fc.constantFrom(...ACTIVE_KEYS), fc.boolean()),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    isPaused: fc.boolean(),
  })
  .map(createProductRecord);

const entryFieldsArbitrary = fc.record({
  rating: fc.constantFrom(...RATINGS),
  concerns: fc.subarray([...CONCERNS]),
  note: textArbitrary,
  productIds: fc.array(fc.uuid(), { maxLength: 3 }),
});

/** Generates user data with `dayCount` daily entries, newest first. */
export function createUserDataArbitrary(dayCount: number): fc.Arbitrary<UserData> {
  return fc
    .record({
      records: fc.uniqueArray(productArbitrary, { selector: ({ id }) => id }),
      days: fc.array(entryFieldsArbitrary, { minLength: dayCount, maxLength: dayCount }),
      areNotificationsEnabled: fc.boolean(),
    })
    .map(({ records, days, areNotificationsEnabled }) => ({
      products: records.slice(1),
      deletedProducts: records
        .slice(0, 1)
        .map(({ id, name, category }) => ({ id, name, category })),
      journalEntries: days.map((fields, index) => ({
        ...fields,
        id: `entry-${index}`,
        date: addLocalDays('2027-01-10', -index),
      })),
      settings: { ...DEFAULT_SETTINGS, areNotificationsEnabled },
    }));
}

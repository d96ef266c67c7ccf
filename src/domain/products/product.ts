import * as v from 'valibot';

import { WEEKDAYS } from '../calendar/weekday';
import { IdSchema, TimestampSchema } from '../commonSchemas';
import { ACTIVE_KEYS, type ActiveKey } from '../ingredients/activeKey';

export const CATEGORIES = [
  'cleanser',
  'toner',
  'essence',
  'serum',
  'treatment',
  'eye',
  'moisturizer',
  'oil',
  'sunscreen',
  'mask',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** Ordered from lightest to heaviest. */
export const TEXTURES = ['water', 'gel', 'serum', 'lotion', 'cream', 'balm', 'oil'] as const;
export type Texture = (typeof TEXTURES)[number];

export const SLOTS = ['am', 'pm'] as const;
export type Slot = (typeof SLOTS)[number];

const USAGES = [...SLOTS, 'both'] as const;

export const MAX_NAME_LENGTH = 80;
export const MAX_INGREDIENTS_TEXT_LENGTH = 20_000;
export const MAX_WAIT_SEC = 30 * 60;

export const WaitSecSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_WAIT_SEC),
);

/** The messages in this schema are shown beside the form's fields. */
export const ProductRecordSchema = v.object({
  id: IdSchema,
  name: v.pipe(
    v.string(),
    v.nonEmpty('Give this product a name.'),
    v.maxLength(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters.`),
  ),
  brand: v.optional(
    v.pipe(
      v.string(),
      v.maxLength(MAX_NAME_LENGTH, `Keep the brand to ${MAX_NAME_LENGTH} characters.`),
    ),
  ),
  category: v.picklist(CATEGORIES),
  texture: v.picklist(TEXTURES),
  usage: v.picklist(USAGES),
  /** Exactly as entered. */
  ingredientsText: v.pipe(
    v.string(),
    v.maxLength(
      MAX_INGREDIENTS_TEXT_LENGTH,
      'This is over 20,000 characters. Paste only the ingredient list.',
    ),
  ),
  /** True after merging scans that do not overlap. No active is then treated as a trace. */
  isIngredientOrderUnknown: v.optional(v.boolean()),
  /** The user's decision for an active: true counts it, false ignores it. */
  activeOverrides: v.optional(v.record(v.picklist(ACTIVE_KEYS), v.boolean())),
  /** Entries whose spelling suggestion the user declined. */
  confirmedSpellings: v.optional(v.array(v.string())),
  weekdays: v.pipe(v.array(v.picklist(WEEKDAYS)), v.minLength(1, 'Choose at least one day.')),
  isPaused: v.boolean(),
  isScheduleLocked: v.boolean(),
  waitSecOverride: v.optional(WaitSecSchema),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

/** What the user entered. Storage and backups hold only this. */
export type ProductRecord = v.InferOutput<typeof ProductRecordSchema>;

/** A record with the fields derived from it on load, so that they follow the alias table. */
export interface Product extends ProductRecord {
  ingredients: string[];
  /** After `activeOverrides`. */
  actives: ActiveKey[];
  traceActives: ActiveKey[];
  /** Detected, but switched off by the user. */
  ignoredActives: ActiveKey[];
}

export const ProductSummarySchema = v.pick(ProductRecordSchema, ['id', 'name', 'category']);

/** Enough to name and draw a product. A deleted product leaves this behind for the journal. */
export type ProductSummary = v.InferOutput<typeof ProductSummarySchema>;

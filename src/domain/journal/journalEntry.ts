import * as v from 'valibot';

import { LocalDateSchema } from '../calendar/localDate';
import { IdSchema } from '../commonSchemas';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

export const CONCERNS = ['breakouts', 'dryness', 'redness', 'oiliness', 'sensitivity'] as const;
export type Concern = (typeof CONCERNS)[number];

export const MAX_NOTE_LENGTH = 500;

export const JournalEntrySchema = v.object({
  id: IdSchema,
  date: LocalDateSchema,
  rating: v.picklist(RATINGS),
  concerns: v.array(v.picklist(CONCERNS)),
  note: v.optional(
    v.pipe(
      v.string(),
      v.maxLength(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters.`),
    ),
  ),
  productIds: v.array(IdSchema),
});

export type JournalEntry = v.InferOutput<typeof JournalEntrySchema>;

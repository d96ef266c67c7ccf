import * as v from 'valibot';

export const RECORD_KINDS = ['products', 'journal', 'settings'] as const;

/**
 * For each kind of record, how many were unreadable when the user last hid the notice. The counts
 * are separate because the journal is not loaded at launch, so totals are not comparable.
 */
export const AcknowledgedCountsSchema = v.object(v.entriesFromList(RECORD_KINDS, v.number()));

export type AcknowledgedCounts = v.InferOutput<typeof AcknowledgedCountsSchema>;

export const NO_ACKNOWLEDGED_COUNTS: AcknowledgedCounts = { products: 0, journal: 0, settings: 0 };

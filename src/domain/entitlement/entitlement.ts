import * as v from 'valibot';

import { TimestampSchema } from '../commonSchemas';

export const EntitlementSchema = v.object({
  isPro: v.boolean(),
  purchaseToken: v.optional(v.string()),
  /** When the store last confirmed or revoked the purchase. */
  verifiedAt: v.optional(TimestampSchema),
  /** When the store first answered `missing` for a purchase that it had confirmed. */
  missingSince: v.optional(TimestampSchema),
});

export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { isPro: false };

import { differenceInHours } from 'date-fns/differenceInHours';

import type { Entitlement } from './entitlement';
import type { Ownership } from './ownership';

/** Google Play reports a refund only as an absence, which an expired cache also produces. */
const MISSING_GRACE_PERIOD_HOURS = 24;

/** Returns the entitlement after the store's answer; `entitlement` itself when nothing changes. */
export function applyOwnership(
  entitlement: Entitlement,
  ownership: Ownership,
  now: Date,
): Entitlement {
  const timestamp = now.toISOString();
  if (ownership.status === 'owned') {
    return { isPro: true, purchaseToken: ownership.purchaseToken, verifiedAt: timestamp };
  }
  if (!entitlement.isPro) return entitlement;

  const revokedEntitlement: Entitlement = { isPro: false, verifiedAt: timestamp };
  switch (ownership.status) {
    case 'notOwned':
      return revokedEntitlement;
    case 'missing':
      if (entitlement.missingSince === undefined) {
        return { ...entitlement, missingSince: timestamp };
      }
      return differenceInHours(now, entitlement.missingSince) >= MISSING_GRACE_PERIOD_HOURS
        ? revokedEntitlement
        : entitlement;
    case 'pending':
    case 'unknown':
      return entitlement;
  }
}

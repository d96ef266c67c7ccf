import type { Ownership } from '@/domain/entitlement/ownership';

/** Applies to connecting and querying, never to the store's payment sheet or sign-in prompt. */
export const STORE_TIMEOUT_MS = 15_000;

/** `cancelled`: the user closed the store's prompt. `declined`: the store refused the payment. */
export type CheckoutResult = Ownership | { status: 'cancelled' } | { status: 'declined' };

/** The app store's billing for Pro. Each call rejects when the store is unreachable. */
export interface BillingService {
  /** Resolves with the price formatted for the user's storefront. */
  getPrice: () => Promise<string>;
  /** Opens the payment sheet and settles when it closes. Requires a resolved `getPrice` call. */
  buyPro: () => Promise<CheckoutResult>;
  /** Refreshes the store's purchase records. May open a sign-in prompt. */
  restore: () => Promise<CheckoutResult>;
  /** Reads the store's purchase records without a prompt. */
  getEntitlement: () => Promise<Ownership>;
  /** Confirms delivery. Google Play refunds a purchase that is unacknowledged after three days. */
  acknowledgePurchase: (purchaseToken: string) => Promise<void>;
  /** Calls `listener` after a late purchase or a refund, until the returned function is called. */
  addChangeListener: (listener: () => void) => () => void;
}

/** The app store's answer to whether the user's account owns Pro. */
export type Ownership =
  | { status: 'owned'; purchaseToken: string; isAcknowledged: boolean }
  /** The payment awaits approval or cash. */
  | { status: 'pending' }
  /** Definite: the purchase was revoked, or is absent after a sync with the store's server. */
  | { status: 'notOwned' }
  /** The phone is online and the store lists no purchase, but its cache may be stale. */
  | { status: 'missing' }
  /** The answer proves nothing, such as an empty list while offline. */
  | { status: 'unknown' };

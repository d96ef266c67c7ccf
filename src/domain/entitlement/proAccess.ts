import type { Entitlement } from './entitlement';

export const FREE_PRODUCT_LIMIT = 3;

export const PRO_FEATURES = [
  'unlimitedProducts',
  'scanner',
  'runner',
  'journal',
  'synergies',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

/** True when all of `PRO_FEATURES` are unlocked. */
export function hasProAccess(entitlement: Entitlement): boolean {
  return entitlement.isPro;
}

/** `productCount` includes paused products, and can exceed the limit after a refund. */
export function canAddProduct(entitlement: Entitlement, productCount: number): boolean {
  return productCount < FREE_PRODUCT_LIMIT || hasProAccess(entitlement);
}

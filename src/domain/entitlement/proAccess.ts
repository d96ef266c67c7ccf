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

export function isFeatureUnlocked(entitlement: Entitlement, feature: ProFeature): boolean {
  return entitlement.isPro || !PRO_FEATURES.includes(feature);
}

/** `productCount` includes paused products, and can exceed the limit after a refund. */
export function canAddProduct(entitlement: Entitlement, productCount: number): boolean {
  return productCount < FREE_PRODUCT_LIMIT || isFeatureUnlocked(entitlement, 'unlimitedProducts');
}

import { isSunProtection } from '../ingredients/isSunProtection';
import type { Product } from '../products/product';

/** True for a retinoid, which is held in the evening whatever its `usage`. Sunscreens are exempt. */
export function isEveningOnly(product: Product): boolean {
  return product.actives.includes('retinoid') && !isSunProtection(product);
}

/** True when the user chose a `usage` that includes the morning for an evening-only product. */
export function isMovedToEvening(product: Product): boolean {
  return product.usage !== 'pm' && isEveningOnly(product);
}

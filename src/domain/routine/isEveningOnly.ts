import { isSunProtection } from '../ingredients/isSunProtection';
import type { Product } from '../products/product';

/** True for a retinoid, which is held in the evening whatever its `usage`. Sunscreens are exempt. */
export function isEveningOnly(product: Product): boolean {
  return product.actives.includes('retinoid') && !isSunProtection(product);
}

import { isSunProtection } from '../ingredients/isSunProtection';
import type { Product, Slot } from '../products/product';
import { isEveningOnly } from './isEveningOnly';

/** Returns the slots of `product` after the sunscreen and retinoid rules. Never empty. */
export function getProductSlots(product: Product): Slot[] {
  if (isSunProtection(product)) return ['am'];
  if (isEveningOnly(product)) return ['pm'];
  return product.usage === 'both' ? ['am', 'pm'] : [product.usage];
}

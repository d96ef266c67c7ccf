import type { ProductSummary } from '../products/product';
import { isSleepingMask } from '../routine/isSleepingMask';

/** Returns true for a cleanser and for a wash-off mask. */
export function isRinseOff(product: ProductSummary): boolean {
  const { category } = product;
  return category === 'cleanser' || (category === 'mask' && !isSleepingMask(product));
}

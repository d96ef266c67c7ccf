import type { Product } from '../products/product';

export function isSleepingMask({ category, name }: Product): boolean {
  return category === 'mask' && /sleeping|overnight/i.test(name);
}

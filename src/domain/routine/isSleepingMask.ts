import type { Product } from '../products/product';

export function isSleepingMask({ category, name }: Pick<Product, 'category' | 'name'>): boolean {
  return category === 'mask' && /sleeping|overnight/i.test(name);
}

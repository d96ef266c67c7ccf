import type { Product } from '../products/product';

export function needsPregnancyNote({ actives }: Pick<Product, 'actives'>): boolean {
  return actives.includes('retinoid') || actives.includes('hydroquinone');
}

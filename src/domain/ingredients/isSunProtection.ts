import type { Category } from '../products/product';

const SPF_PATTERN = /(?:^|[^a-z])spf(?![a-z])/i;

/** Returns true for the sunscreen category and for any product with "SPF" in its name. */
export function isSunProtection(product: { name: string; category?: Category }): boolean {
  return product.category === 'sunscreen' || SPF_PATTERN.test(product.name);
}

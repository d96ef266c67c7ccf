import type { Product } from '../products/product';

// Hermes constructs a collator on each localeCompare call, so one is reused.
const collator = new Intl.Collator('en');

/** Orders by name, then by id, so that the result never depends on the input order. */
export function compareProductNames(left: Product, right: Product): number {
  return collator.compare(left.name, right.name) || (left.id < right.id ? -1 : 1);
}

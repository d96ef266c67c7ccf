import { compareProductNames } from '../routine/compareProductNames';
import { CATEGORIES, type Product } from './product';

/** Sorts by category, then by name. */
export function sortProducts(products: readonly Product[]): Product[] {
  return [...products].sort(
    (a, b) =>
      CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) || compareProductNames(a, b),
  );
}

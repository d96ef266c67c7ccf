import { ACTIVE_LABELS } from '../ingredients/activeLabels';
import type { Product } from './product';

const searchTextByProduct = new WeakMap<Product, string>();

/** Returns the products whose name, brand, ingredients or actives contain every word of `query`. */
export function searchProducts(products: readonly Product[], query: string): Product[] {
  const words = normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return products.filter((product) => words.every((word) => getSearchText(product).includes(word)));
}

function getSearchText(product: Product): string {
  let searchText = searchTextByProduct.get(product);
  if (searchText === undefined) {
    const activeLabels = product.actives.map((key) => ACTIVE_LABELS[key]);
    searchText = normalizeSearchText(
      [product.name, product.brand, ...product.ingredients, ...activeLabels].join('\n'),
    );
    searchTextByProduct.set(product, searchText);
  }
  return searchText;
}

/** Removes case, accents, apostrophes and zero-width characters. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['‘’\u200b\ufeff]/g, '')
    .toLowerCase();
}

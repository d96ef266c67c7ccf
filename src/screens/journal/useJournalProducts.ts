import { useMemo } from 'react';

import type { ProductSummary } from '@/domain/products/product';
import { useProductStore } from '@/store/appContext';

export interface JournalProduct extends ProductSummary {
  isDeleted: boolean;
}

/** Returns a lookup for the product ids in entries, which outlive their products. */
export function useJournalProducts(): (productId: string) => JournalProduct {
  const products = useProductStore((state) => state.products);
  const deletedProducts = useProductStore((state) => state.deletedProducts);

  return useMemo(() => {
    const productsById = new Map<string, JournalProduct>();
    for (const product of deletedProducts) {
      productsById.set(product.id, { ...product, isDeleted: true });
    }
    for (const { id, name, category } of products) {
      productsById.set(id, { id, name, category, isDeleted: false });
    }
    // An id is unknown when the record of its product is unreadable.
    return (id) =>
      productsById.get(id) ?? { id, name: 'Unknown product', category: 'serum', isDeleted: false };
  }, [deletedProducts, products]);
}

import type { Product, ProductRecord } from '@/domain/products/product';

export interface ProductSectionProps {
  /** The unsaved product, as the form shows it. */
  product: Product;
  onChange: (changes: Partial<ProductRecord>) => void;
}

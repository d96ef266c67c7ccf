import type { Product, Slot } from '@/domain/products/product';
import { getProductSlots } from '@/domain/routine/getProductSlots';

export interface ProductFilter {
  label: string;
  matches: (product: Product) => boolean;
}

function createSlotFilter(label: string, slot: Slot): ProductFilter {
  return {
    label,
    matches: (product) => !product.isPaused && getProductSlots(product).includes(slot),
  };
}

export const NO_FILTER: ProductFilter = { label: 'All', matches: () => true };

export const PRODUCT_FILTERS: ProductFilter[] = [
  NO_FILTER,
  createSlotFilter('Morning', 'am'),
  createSlotFilter('Evening', 'pm'),
  { label: 'Paused', matches: (product) => product.isPaused },
];

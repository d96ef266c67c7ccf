import { WEEKDAYS } from '@/domain/calendar/weekday';
import { buildProduct } from '@/domain/products/buildProduct';
import type { Product, ProductRecord } from '@/domain/products/product';

type ProductFields = Partial<ProductRecord> & { name: string };

/** Returns a daily serum for both slots, whose id is its name, with `fields` applied. */
export function createProductRecord(fields: ProductFields): ProductRecord {
  return {
    id: fields.name,
    category: 'serum',
    texture: 'serum',
    usage: 'both',
    ingredientsText: 'Aqua, Glycerin',
    weekdays: [...WEEKDAYS],
    isPaused: false,
    isScheduleLocked: false,
    createdAt: '2027-01-01T09:00:00.000Z',
    updatedAt: '2027-01-01T09:00:00.000Z',
    ...fields,
  };
}

export function createProduct(fields: ProductFields): Product {
  return buildProduct(createProductRecord(fields));
}

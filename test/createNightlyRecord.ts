import type { ProductRecord } from '@/domain/products/product';

import { createProductRecord } from './createProduct';

/** Returns a nightly product whose name is its ingredient list, with `fields` applied. */
export function createNightlyRecord(
  ingredientsText: string,
  fields: Partial<ProductRecord> = {},
): ProductRecord {
  return createProductRecord({ name: ingredientsText, ingredientsText, usage: 'pm', ...fields });
}

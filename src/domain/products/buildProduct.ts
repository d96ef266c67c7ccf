import { ACTIVE_KEYS } from '../ingredients/activeKey';
import { detectActives } from '../ingredients/detectActives';
import { parseIngredientList } from '../ingredients/parseIngredientList';
import type { Product, ProductRecord } from './product';

/**
 * Derives the ingredients and actives of `record`, then applies the user's overrides. An override
 * for an active that is no longer detected has no effect.
 */
export function buildProduct(record: ProductRecord): Product {
  const ingredients = parseIngredientList(record.ingredientsText);
  const { actives, traceActives } = detectActives({ ...record, ingredients });
  const overrides = record.activeOverrides ?? {};
  const detectedKeys = ACTIVE_KEYS.filter(
    (key) => actives.includes(key) || traceActives.includes(key),
  );
  return {
    ...record,
    ingredients,
    actives: detectedKeys.filter((key) => overrides[key] ?? actives.includes(key)),
    traceActives: traceActives.filter((key) => overrides[key] === undefined),
    ignoredActives: detectedKeys.filter((key) => overrides[key] === false),
  };
}

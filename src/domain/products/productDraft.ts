import * as v from 'valibot';

import { WEEKDAYS } from '../calendar/weekday';
import { hasPrescriptionActive } from '../ingredients/hasPrescriptionActive';
import { parseIngredientList } from '../ingredients/parseIngredientList';
import { validateIngredientsText } from '../ingredients/validateIngredientsText';
import { guessProductType } from './guessProductType';
import { type Product, type ProductRecord, ProductRecordSchema } from './product';

/** The state of the product form. */
export interface ProductDraft {
  /** The stored record, or a blank one when `isNew`. */
  original: ProductRecord;
  isNew: boolean;
  /** Only the fields that the user set. */
  changes: Partial<ProductRecord>;
}

type ProductErrors = Partial<Record<keyof ProductRecord, string>>;

export function createBlankRecord(id: string, time: Date): ProductRecord {
  const createdAt = time.toISOString();
  return {
    id,
    name: '',
    category: 'serum',
    texture: 'serum',
    usage: 'both',
    ingredientsText: '',
    weekdays: [...WEEKDAYS],
    isPaused: false,
    isScheduleLocked: false,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns the record that the form shows: the user's changes over the guessed and stored values. */
export function resolveDraft({ original, isNew, changes }: ProductDraft): ProductRecord {
  const label = parseLabel({ ...original, ...changes });
  const becamePrescription =
    hasPrescriptionActive(label) && !hasPrescriptionActive(parseLabel(original));
  return {
    ...original,
    ...(isNew && guessProductType(label, changes.category)),
    isScheduleLocked: original.isScheduleLocked || becamePrescription,
    ...changes,
  };
}

/** Text past the limits counts as an empty list. */
function parseLabel({
  name,
  ingredientsText,
}: ProductRecord): Pick<Product, 'name' | 'ingredients'> {
  return {
    name,
    ingredients: validateIngredientsText(ingredientsText)
      ? []
      : parseIngredientList(ingredientsText),
  };
}

export function hasDraftChanges({ original, changes }: ProductDraft): boolean {
  return Object.entries(changes).some(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(original[field as keyof ProductRecord]),
  );
}

/** Normalizes the name and brand of `record` and validates it. The ingredients stay as entered. */
export function validateProduct(
  record: ProductRecord,
): { record: ProductRecord } | { errors: ProductErrors } {
  const brand = normalizeWhitespace(record.brand ?? '');
  const result = v.safeParse(ProductRecordSchema, {
    ...record,
    name: normalizeWhitespace(record.name),
    brand: brand === '' ? undefined : brand,
  });
  const ingredientsError = validateIngredientsText(record.ingredientsText);
  if (result.success && !ingredientsError) return { record: result.output };

  const errors: ProductErrors = {};
  for (const issue of result.issues ?? []) {
    errors[issue.path?.[0].key as keyof ProductRecord] = issue.message;
  }
  if (ingredientsError) errors.ingredientsText = ingredientsError;
  return { errors };
}

export function findProductErrors(record: ProductRecord): ProductErrors {
  const validation = validateProduct(record);
  return 'errors' in validation ? validation.errors : {};
}

function normalizeWhitespace(text: string): string {
  return text.replace(/[\s\u200b]+/g, ' ').trim();
}

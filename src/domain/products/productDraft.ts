import * as v from 'valibot';

import { WEEKDAYS } from '../calendar/weekday';
import { hasPrescriptionActive } from '../ingredients/hasPrescriptionActive';
import { parseIngredientList } from '../ingredients/parseIngredientList';
import { validateIngredientsText } from '../ingredients/validateIngredientsText';
import { guessCategory, guessTexture } from './guessProductType';
import { type ProductRecord, ProductRecordSchema } from './product';

/** The state of the product form. */
export interface ProductDraft {
  /** The stored record, or a blank one when `isNew`. */
  original: ProductRecord;
  isNew: boolean;
  /** Only the fields that the user set. */
  changes: Partial<ProductRecord>;
}

export type ProductErrors = Partial<Record<keyof ProductRecord, string>>;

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
  const record = { ...original, ...changes };
  if (isNew) {
    record.category = changes.category ?? guessCategory(record.name);
    record.texture = changes.texture ?? guessTexture(record.name, record.category);
  }
  const becamePrescription = isPrescription(record) && !isPrescription(original);
  record.isScheduleLocked =
    changes.isScheduleLocked ?? (original.isScheduleLocked || becamePrescription);
  return record;
}

function isPrescription({ name, ingredientsText }: ProductRecord): boolean {
  const ingredients = validateIngredientsText(ingredientsText)
    ? []
    : parseIngredientList(ingredientsText);
  return hasPrescriptionActive({ name, ingredients });
}

export function hasDraftChanges({ original, changes }: ProductDraft): boolean {
  return Object.entries(changes).some(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(original[field as keyof ProductRecord]),
  );
}

/** Tidies the name and brand of `record` and validates it. The ingredients stay as entered. */
export function validateProduct(
  record: ProductRecord,
): { record: ProductRecord } | { errors: ProductErrors } {
  const brand = tidyLine(record.brand ?? '');
  const result = v.safeParse(ProductRecordSchema, {
    ...record,
    name: tidyLine(record.name),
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

function tidyLine(text: string): string {
  return text.replace(/[\s\u200b]+/g, ' ').trim();
}

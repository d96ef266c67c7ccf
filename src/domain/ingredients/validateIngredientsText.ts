import * as v from 'valibot';

import { ProductRecordSchema } from '../products/product';
import { parseIngredientList } from './parseIngredientList';

const MAX_ENTRY_COUNT = 300;

/** Returns the message for the user when `text` is past a limit, otherwise null. */
export function validateIngredientsText(text: string): string | null {
  const { issues } = v.safeParse(ProductRecordSchema.entries.ingredientsText, text);
  if (issues) return issues[0].message;
  if (parseIngredientList(text).length <= MAX_ENTRY_COUNT) return null;
  return `This is over ${MAX_ENTRY_COUNT} ingredients. Paste only one product's list.`;
}

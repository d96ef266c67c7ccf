import { extractActiveNames } from '../ingredients/matching/extractActiveNames';
import { parseIngredientList } from '../ingredients/parseIngredientList';
import { cleanText } from '../ingredients/parsing/cleanText';
import { MAX_INGREDIENTS_TEXT_LENGTH } from '../products/product';
import { correctName } from './correctName';
import { findListBlocks } from './findListBlocks';
import { repairLines, trimLine } from './repairLines';

export interface ScannedIngredient {
  name: string;
  /** The entry as recognized, before spelling correction. */
  rawText: string;
  isCorrected: boolean;
}

interface ParsedLabel {
  ingredients: ScannedIngredient[];
  /** The number of entries outside the length limits. */
  droppedCount: number;
}

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;

export class LabelTooLongError extends Error {
  constructor(textLength: number) {
    super(`lines hold ${textLength} characters; the limit is ${MAX_INGREDIENTS_TEXT_LENGTH}.`);
    this.name = 'LabelTooLongError';
  }
}

function createIngredient(rawText: string): ScannedIngredient {
  const name = correctName(rawText);
  return { name, rawText, isCorrected: name !== rawText };
}

/** Returns the actives inside an entry that is too long to keep, each as its own ingredient. */
function extractActives({ name }: ScannedIngredient): ScannedIngredient[] {
  return extractActiveNames(name).map((activeName) => ({
    name: activeName,
    rawText: activeName,
    isCorrected: false,
  }));
}

/**
 * Returns the ingredients in the recognized `lines` of a label, in label order.
 * @throws LabelTooLongError when the text is longer than `MAX_INGREDIENTS_TEXT_LENGTH`.
 */
export function parseLabelLines(lines: string[]): ParsedLabel {
  const text = lines.join('\n');
  if (text.length > MAX_INGREDIENTS_TEXT_LENGTH) throw new LabelTooLongError(text.length);

  const trimmedLines = cleanText(text).split('\n').map(trimLine).filter(Boolean);
  const entries = findListBlocks(trimmedLines).map(repairLines).flatMap(parseIngredientList);

  const label: ParsedLabel = { ingredients: [], droppedCount: 0 };
  for (const ingredient of entries.map(createIngredient)) {
    const { length } = ingredient.name;
    if (length >= MIN_NAME_LENGTH && length <= MAX_NAME_LENGTH) {
      label.ingredients.push(ingredient);
    } else {
      label.ingredients.push(...extractActives(ingredient));
      label.droppedCount += 1;
    }
  }
  return label;
}

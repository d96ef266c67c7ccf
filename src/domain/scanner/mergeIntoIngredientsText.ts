import { parseIngredientList } from '../ingredients/parseIngredientList';
import { mergeCaptures } from './mergeCaptures';

interface MergedText {
  ingredientsText: string;
  isOrderUnknown: boolean;
}

const LIST_PUNCTUATION = /[\s,;.•·]/g;

function isSameText(text: string, otherText: string): boolean {
  return text.replace(LIST_PUNCTUATION, '') === otherText.replace(LIST_PUNCTUATION, '');
}

/**
 * Adds `scannedNames` to the text of the ingredients field, in label order and without duplicates.
 * The text is rewritten only when it holds nothing but entries. Otherwise it stays as it is, and
 * the new names follow it.
 */
export function mergeIntoIngredientsText(
  ingredientsText: string,
  scannedNames: string[],
): MergedText {
  const entries = parseIngredientList(ingredientsText);
  const { ingredients, isOrderUnknown } = mergeCaptures(
    entries.map((name) => ({ name, isNew: false })),
    scannedNames.map((name) => ({ name, isNew: true })),
  );
  const mergedText = ingredients.map(({ name }) => name).join(', ');
  const newNames = ingredients.filter(({ isNew }) => isNew).map(({ name }) => name);
  if (newNames.length === 0) return { ingredientsText, isOrderUnknown };

  const keptEntries = ingredients.filter(({ isNew }) => !isNew).map(({ name }) => name);
  if (isSameText(ingredientsText, keptEntries.join())) {
    return { ingredientsText: mergedText, isOrderUnknown };
  }

  // A comma continues the list unless the text ends in a warning, which only a heading closes.
  const newText = newNames.join(', ');
  const continuedText = `${ingredientsText.trimEnd()}, ${newText}`;
  const expectedText = [...entries, ...parseIngredientList(newText)].join();
  const canContinue = parseIngredientList(continuedText).join() === expectedText;
  const areNewNamesLast = ingredients.slice(-newNames.length).every(({ isNew }) => isNew);
  return {
    ingredientsText: canContinue
      ? continuedText
      : `${ingredientsText.trimEnd()}\nOther ingredients: ${newText}`,
    isOrderUnknown: isOrderUnknown || !areNewNamesLast,
  };
}

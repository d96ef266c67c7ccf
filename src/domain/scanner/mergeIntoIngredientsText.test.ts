import { parseIngredientList } from '../ingredients/parseIngredientList';
import { mergeIntoIngredientsText } from './mergeIntoIngredientsText';

test('fills an empty field', () => {
  expect(mergeIntoIngredientsText('', ['Aqua', 'Mica'])).toEqual({
    ingredientsText: 'Aqua, Mica',
    isOrderUnknown: false,
  });
});

test('puts a typed entry in label order without duplicating it', () => {
  expect(mergeIntoIngredientsText('retinol 0.3%', ['Aqua', 'Retinol', 'Mica'])).toEqual({
    ingredientsText: 'Aqua, retinol 0.3%, Mica',
    isOrderUnknown: false,
  });
});

test('the order is unknown when the scan shares no entry with the text', () => {
  expect(mergeIntoIngredientsText('retinol', ['Aqua'])).toEqual({
    ingredientsText: 'retinol, Aqua',
    isOrderUnknown: true,
  });
});

test('leaves the text unchanged when the scan adds nothing', () => {
  expect(mergeIntoIngredientsText('Aqua;\nMica ', ['Mica']).ingredientsText).toBe('Aqua;\nMica ');
});

test('continues a list under its heading', () => {
  expect(mergeIntoIngredientsText('Ingredients: Aqua, Mica', ['Mica', 'Urea'])).toEqual({
    ingredientsText: 'Ingredients: Aqua, Mica, Urea',
    isOrderUnknown: false,
  });
});

describe('text that ends in a warning', () => {
  const text = 'Aqua, Mica. Warning: avoid the eyes';

  test('stays in the field', () => {
    expect(mergeIntoIngredientsText(text, ['Mica', 'Retinol']).ingredientsText).toContain(text);
  });

  test('does not hide the scanned names', () => {
    const { ingredientsText } = mergeIntoIngredientsText(text, ['Mica', 'Retinol']);
    expect(parseIngredientList(ingredientsText)).toEqual(['Aqua', 'Mica', 'Retinol']);
  });

  test('makes the order unknown when a scanned name belongs before its entries', () => {
    expect(mergeIntoIngredientsText(text, ['Lactic Acid', 'Mica']).isOrderUnknown).toBe(true);
  });
});

import { guessProductType } from './guessProductType';

test.each([
  ['Gentle Cleansing Oil', 'cleanser', 'oil', 'both'],
  ['Melting Cleansing Balm', 'cleanser', 'balm', 'both'],
  ['Day Cream SPF30', 'sunscreen', 'cream', 'am'],
  ['Bright Eye Gel', 'eye', 'gel', 'both'],
  ['Oil-Free Moisturiser', 'moisturizer', 'cream', 'both'],
  ['Night Cream', 'moisturizer', 'cream', 'pm'],
  ['Water Sleeping Mask', 'mask', 'cream', 'pm'],
  ['Tretinoin 0.025% Cream', 'treatment', 'cream', 'pm'],
  ['Benzoyl Peroxide Gel', 'treatment', 'gel', 'both'],
  ['Rosehip Oil', 'oil', 'oil', 'both'],
  ['No. 5', 'serum', 'serum', 'both'],
])('"%s" is guessed as %s, %s, %s', (name, category, texture, usage) => {
  expect(guessProductType({ name, ingredients: [] })).toEqual({ category, texture, usage });
});

test('an AHA is guessed to be for the evening', () => {
  expect(
    guessProductType({ name: 'Glow Toner', ingredients: ['Aqua', 'Glycolic Acid'] }).usage,
  ).toBe('pm');
});

test('a list that starts with UV filters is guessed to be a sunscreen', () => {
  const ingredients = ['Aqua', 'Ethylhexyl Triazone', 'Glycerin', 'Octocrylene'];

  expect(guessProductType({ name: 'Invisible Fluid', ingredients }).category).toBe('sunscreen');
});

test('one pigment does not make a sunscreen', () => {
  const ingredients = ['Aqua', 'Titanium Dioxide', 'Glycerin'];

  expect(guessProductType({ name: 'Tone-Up Cream', ingredients }).category).toBe('moisturizer');
});

test('the texture follows the chosen category', () => {
  expect(guessProductType({ name: 'No. 5', ingredients: [] }, 'toner').texture).toBe('water');
});

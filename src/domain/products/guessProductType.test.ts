import { guessCategory, guessTexture } from './guessProductType';

test.each([
  ['Gentle Cleansing Oil', 'cleanser', 'oil'],
  ['Melting Cleansing Balm', 'cleanser', 'balm'],
  ['Day Cream SPF30', 'sunscreen', 'cream'],
  ['Bright Eye Gel', 'eye', 'gel'],
  ['Oil-Free Moisturiser', 'moisturizer', 'cream'],
  ['Rosehip Oil', 'oil', 'oil'],
  ['Rose Toner', 'toner', 'water'],
  ['No. 5', 'serum', 'serum'],
])('"%s" is guessed as %s with the texture %s', (name, category, texture) => {
  expect([guessCategory(name), guessTexture(name, guessCategory(name))]).toEqual([
    category,
    texture,
  ]);
});

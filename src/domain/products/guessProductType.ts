import type { Category, Texture } from './product';

/** The first match wins, so that "Cleansing Oil" is a cleanser and "Eye Cream" is eye care. */
const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['cleanser', /\b(cleans\w*|wash|micellar|soap|scrub)\b/i],
  ['sunscreen', /\b(spf\d*|sunscreen|sunblock|sun (cream|fluid|stick))\b/i],
  ['mask', /\b(mask|masque)\b/i],
  ['eye', /\beyes?\b/i],
  ['toner', /\b(toner|toning|tonic|mist)\b/i],
  ['essence', /\bessence\b/i],
  ['serum', /\b(serum|ampoule)\b/i],
  ['treatment', /\b(treatment|peel|spot|exfoliant)\b/i],
  ['moisturizer', /\b(moisturi[sz]\w*|cream|creme|lotion|balm)\b/i],
  ['oil', /\boil\b(?![- ](free|control))/i],
];

const TEXTURE_PATTERNS: [Texture, RegExp][] = [
  ['balm', /\bbalm\b/i],
  ['gel', /\bgel\b/i],
  ['cream', /\b(cream|creme)\b/i],
  ['oil', /\boil\b(?![- ](free|control))/i],
];

const USUAL_TEXTURES: Record<Category, Texture> = {
  cleanser: 'gel',
  toner: 'water',
  essence: 'water',
  serum: 'serum',
  treatment: 'gel',
  eye: 'cream',
  moisturizer: 'cream',
  oil: 'oil',
  sunscreen: 'lotion',
  mask: 'cream',
};

/** Returns the category that a new product's form shows until the user chooses one. */
export function guessCategory(name: string): Category {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'serum';
}

/** Returns the texture that a new product's form shows until the user chooses one. */
export function guessTexture(name: string, category: Category): Texture {
  return (
    TEXTURE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? USUAL_TEXTURES[category]
  );
}

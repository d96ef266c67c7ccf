import type { ActiveKey } from '../ingredients/activeKey';
import { detectActives } from '../ingredients/detectActives';
import { hasUvFilters } from '../ingredients/hasUvFilters';
import { findEntryAliases } from '../ingredients/matching/findEntryAliases';
import type { Category, Product, Texture } from './product';

type Label = Pick<Product, 'name' | 'ingredients'>;
type ProductType = Pick<Product, 'category' | 'texture' | 'usage'>;

const OIL_PATTERN = /\boil\b(?![- ](free|control))/i;
const EVENING_NAME_PATTERN = /\b(night(ly|time)?|overnight|sleep(ing)?|pm)\b/i;
const EVENING_ACTIVES: ActiveKey[] = ['retinoid', 'aha'];

function createNameTest(pattern: RegExp): (label: Label) => boolean {
  return ({ name }) => pattern.test(name);
}

function isNamedAsMedicine({ name }: Label): boolean {
  return findEntryAliases(name).some(({ kind }) => kind === 'medicine');
}

/** The first match wins, so that "Cleansing Oil" is a cleanser and "Eye Cream" is eye care. */
const CATEGORY_TESTS: [Category, (label: Label) => boolean][] = [
  ['cleanser', createNameTest(/\b(cleans\w*|wash|micellar|soap|scrub)\b/i)],
  ['sunscreen', createNameTest(/\b(spf\d*|sunscreen|sunblock|sun (cream|fluid|stick))\b/i)],
  ['mask', createNameTest(/\b(mask|masque)\b/i)],
  ['sunscreen', ({ ingredients }) => hasUvFilters(ingredients)],
  ['eye', createNameTest(/\beyes?\b/i)],
  ['toner', createNameTest(/\b(toner|toning|tonic|mist)\b/i)],
  ['essence', createNameTest(/\bessence\b/i)],
  ['serum', createNameTest(/\b(serum|ampoule)\b/i)],
  ['treatment', createNameTest(/\b(treatment|peel|spot|exfoliant)\b/i)],
  ['treatment', isNamedAsMedicine],
  ['moisturizer', createNameTest(/\b(moisturi[sz]\w*|cream|cr[eè]me|lotion|balm)\b/i)],
  ['oil', createNameTest(OIL_PATTERN)],
];

const TEXTURE_PATTERNS: [Texture, RegExp][] = [
  ['balm', /\bbalm\b/i],
  ['gel', /\bgel\b/i],
  ['cream', /\b(cream|cr[eè]me)\b/i],
  ['oil', OIL_PATTERN],
];

const DEFAULT_TEXTURES: Record<Category, Texture> = {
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

function guessUsage(label: Label, category: Category): Product['usage'] {
  if (category === 'sunscreen') return 'am';
  if (category === 'mask' || EVENING_NAME_PATTERN.test(label.name)) return 'pm';
  const { actives } = detectActives({ ...label, category });
  return actives.some((key) => EVENING_ACTIVES.includes(key)) ? 'pm' : 'both';
}

/** Returns what a new product's form shows until the user chooses. */
export function guessProductType(label: Label, chosenCategory?: Category): ProductType {
  const category =
    chosenCategory ?? CATEGORY_TESTS.find(([, matches]) => matches(label))?.[0] ?? 'serum';
  const texture =
    TEXTURE_PATTERNS.find(([, pattern]) => pattern.test(label.name))?.[0] ??
    DEFAULT_TEXTURES[category];
  return { category, texture, usage: guessUsage(label, category) };
}

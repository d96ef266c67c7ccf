import type { IconName } from '@/components/base/Icon';
import {
  type Category,
  type Product,
  type Slot,
  SLOTS,
  type Texture,
} from '@/domain/products/product';
import type { Tone } from '@/theme/colors';

export const CATEGORY_LABELS: Record<Category, string> = {
  cleanser: 'Cleanser',
  toner: 'Toner',
  essence: 'Essence',
  serum: 'Serum',
  treatment: 'Treatment',
  eye: 'Eye care',
  moisturizer: 'Moisturizer',
  oil: 'Face oil',
  sunscreen: 'Sunscreen',
  mask: 'Mask',
};

export const TEXTURE_LABELS: Record<Texture, string> = {
  water: 'Water',
  gel: 'Gel',
  serum: 'Serum',
  lotion: 'Lotion',
  cream: 'Cream',
  balm: 'Balm',
  oil: 'Oil',
};

export const SLOT_STYLES: Record<Slot, { label: string; icon: IconName; tone: Tone }> = {
  am: { label: 'AM', icon: 'sunny', tone: 'morning' },
  pm: { label: 'PM', icon: 'moon', tone: 'accent' },
};

export const SLOT_OPTIONS = SLOTS.map((slot) => ({ value: slot, ...SLOT_STYLES[slot] }));

/** Returns, for example, "Toner · Water". */
export function formatProductType({
  category,
  texture,
}: Pick<Product, 'category' | 'texture'>): string {
  return `${CATEGORY_LABELS[category]} · ${TEXTURE_LABELS[texture]}`;
}

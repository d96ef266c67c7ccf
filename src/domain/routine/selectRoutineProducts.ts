import type { Weekday } from '../calendar/weekday';
import { type Category, type Product, type Slot, TEXTURES } from '../products/product';
import { compareProductNames } from './compareProductNames';
import { getProductSlots } from './getProductSlots';
import { isSleepingMask } from './isSleepingMask';
import type { RoutineKey } from './routineSet';

const LAYER_RANKS: Record<Category | 'oilCleanser' | 'sleepingMask', number> = {
  oilCleanser: 0,
  cleanser: 1,
  mask: 2,
  toner: 3,
  essence: 4,
  serum: 5,
  treatment: 5,
  eye: 6,
  moisturizer: 7,
  oil: 8,
  sunscreen: 9,
  sleepingMask: 10,
};

/** Returns the products of one routine in layering order: by category, texture, then name. */
export function selectRoutineProducts(
  products: readonly Product[],
  { slot, weekday }: RoutineKey,
): Product[] {
  return products
    .filter((product) => isScheduledOn(product, weekday) && getProductSlots(product).includes(slot))
    .sort(
      (left, right) =>
        getLayerRank(left, slot) - getLayerRank(right, slot) ||
        TEXTURES.indexOf(left.texture) - TEXTURES.indexOf(right.texture) ||
        compareProductNames(left, right),
    );
}

export function isScheduledOn(product: Product, weekday: Weekday): boolean {
  return !product.isPaused && product.weekdays.includes(weekday);
}

function getLayerRank(product: Product, slot: Slot): number {
  const { category, texture } = product;
  if (category === 'cleanser' && (texture === 'oil' || texture === 'balm')) {
    return LAYER_RANKS.oilCleanser;
  }
  if (slot === 'pm' && isSleepingMask(product)) return LAYER_RANKS.sleepingMask;
  return LAYER_RANKS[category];
}

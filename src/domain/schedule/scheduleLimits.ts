import type { ActiveKey } from '../ingredients/activeKey';
import { isSunProtection } from '../ingredients/isSunProtection';
import type { InteractionRule } from '../interactions/interactionRule';
import type { Product, Slot } from '../products/product';
import { getProductSlots } from '../routine/getProductSlots';
import { isSleepingMask } from '../routine/isSleepingMask';
import {
  countRoutines,
  getProductRoutines,
  mergeRoutines,
  NO_ROUTINES,
  type RoutineSet,
} from '../routine/routineSet';

/** Days a week that a plan gives to an active, shared by all the products that hold it. */
const PLANNED_DAY_COUNTS: [ActiveKey, number][] = [
  ['retinoid', 5],
  ['aha', 2],
  ['scrub', 2],
];

const MAX_USUAL_AHA_USE_COUNT = 3;

export function hasFixedSchedule(product: Product): boolean {
  return product.isScheduleLocked || isSunProtection(product);
}

/** Two antibiotics interfere whenever both are in use, so no schedule resolves this rule. */
export function needsPrescriber(rule: InteractionRule): boolean {
  return rule.a === 'clindamycin' && rule.b === 'erythromycin';
}

/** True for the products that alternate evenings. A rest night has neither. */
export function hasRetinoidOrAha({ actives }: Product): boolean {
  return actives.includes('retinoid') || actives.includes('aha');
}

export function isMorningCompatible(product: Product): boolean {
  return (
    (product.actives.includes('benzoyl_peroxide') || product.actives.includes('vitamin_c')) &&
    !hasRetinoidOrAha(product) &&
    !isSleepingMask(product)
  );
}

/** Returns the slots that a plan may give to `product`, the preferred one first. */
export function getAllowedSlots(product: Product): Slot[] {
  if (isMorningCompatible(product)) return ['am', 'pm'];
  return getProductSlots(product).includes('am') ? ['pm', 'am'] : ['pm'];
}

/** A product for which this is true is reduced, rather than having others planned around it. */
export function exceedsUsualFrequency(product: Product): boolean {
  return (
    product.actives.includes('aha') &&
    countRoutines(getProductRoutines(product)) > MAX_USUAL_AHA_USE_COUNT
  );
}

/** For a retinoid or an AHA, returns the routines with a wash-off mask, which may dry the skin. */
export function findMaskRoutines(product: Product, products: readonly Product[]): RoutineSet {
  if (!hasRetinoidOrAha(product)) return NO_ROUTINES;
  return mergeRoutines(
    products
      .filter((other) => other !== product && other.category === 'mask' && !isSleepingMask(other))
      .map(getProductRoutines),
  );
}

/** Returns the most days a week that `product` may get when it is rescheduled. At least 1. */
export function getMaxDayCount(product: Product, products: readonly Product[]): number {
  const shares = PLANNED_DAY_COUNTS.filter(([active]) => product.actives.includes(active)).map(
    ([active, dayCount]) => {
      const productsWithActive = products.filter(
        (other) => other.actives.includes(active) && !other.isPaused && !isSunProtection(other),
      );
      return Math.max(1, Math.floor(dayCount / productsWithActive.length));
    },
  );
  return Math.min(product.weekdays.length, ...shares);
}

import type { Weekday } from '../calendar/weekday';
import type { ActiveKey } from '../ingredients/activeKey';
import { isSunProtection } from '../ingredients/isSunProtection';
import type { Product } from '../products/product';
import { isScheduledOn } from '../routine/selectRoutineProducts';

const SUN_SENSITIVE_ACTIVES: ActiveKey[] = ['retinoid', 'aha', 'benzoyl_peroxide', 'hydroquinone'];

/** True when either routine of `weekday` has an active that calls for sunscreen, and none is used. */
export function needsSunscreenTip(products: readonly Product[], weekday: Weekday): boolean {
  const dayProducts = products.filter((product) => isScheduledOn(product, weekday));
  return (
    dayProducts.some(({ actives }) => SUN_SENSITIVE_ACTIVES.some((key) => actives.includes(key))) &&
    !dayProducts.some((product) => isSunProtection(product))
  );
}

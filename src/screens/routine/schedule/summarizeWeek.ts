import { listWeekdaysFrom, type Weekday } from '@/domain/calendar/weekday';
import type { ActiveKey } from '@/domain/ingredients/activeKey';
import { isSunProtection } from '@/domain/ingredients/isSunProtection';
import type { Product, Slot } from '@/domain/products/product';
import { selectRoutineProducts } from '@/domain/routine/selectRoutineProducts';

/** The actives of the avoid rules, with labels that fit a seventh of a card. The first match wins. */
const SHORT_LABELS: [ActiveKey, string][] = [
  ['retinoid', 'Retinoid'],
  ['aha', 'Acid'],
  ['benzoyl_peroxide', 'BPO'],
  ['hydrogen_peroxide', 'Peroxide'],
  ['hydroquinone', 'HQ'],
  ['dapsone', 'Rx'],
  ['sulfacetamide', 'Rx'],
  ['clindamycin', 'Rx'],
  ['erythromycin', 'Rx'],
];

export interface DaySummary {
  weekday: Weekday;
  /** The products of the routine that a plan has to keep apart. Empty on a rest day. */
  entries: { product: Product; shortLabel: string }[];
}

/** Returns the seven routines of `slot`, starting with `firstWeekday`. */
export function summarizeWeek(
  products: readonly Product[],
  slot: Slot,
  firstWeekday: Weekday,
): DaySummary[] {
  const treatments = products.filter((product) => !isSunProtection(product));
  return listWeekdaysFrom(firstWeekday).map((weekday) => ({
    weekday,
    entries: selectRoutineProducts(treatments, { slot, weekday }).flatMap((product) => {
      const shortLabel = SHORT_LABELS.find(([active]) => product.actives.includes(active))?.[1];
      return shortLabel ? { product, shortLabel } : [];
    }),
  }));
}

import { useMemo } from 'react';

import { getWeekday } from '@/domain/calendar/localDate';
import { listWeekdaysFrom, type Weekday } from '@/domain/calendar/weekday';
import { getUncheckedReason } from '@/domain/ingredients/getUncheckedReason';
import { type Finding, findInteractions } from '@/domain/interactions/findInteractions';
import { findWeekWarnings, type WeekWarning } from '@/domain/interactions/findWeekWarnings';
import type { Product, Slot } from '@/domain/products/product';
import type { RoutineMoment } from '@/domain/routine/getRoutineMoment';
import { selectRoutineProducts } from '@/domain/routine/selectRoutineProducts';
import { useProductStore } from '@/store/appContext';

/** What the Routine tab and the report know about one routine. */
export interface RoutineReview {
  weekday: Weekday;
  slot: Slot;
  routineProducts: Product[];
  findings: Finding[];
  uncheckedProducts: Product[];
  /** The unchecked products that are used only in other routines. */
  otherUncheckedCount: number;
  weekWarnings: WeekWarning[];
  /** The next warning of the worst level among the other 13 routines. */
  otherWarning: WeekWarning | undefined;
}

interface WeekReview {
  weekWarnings: WeekWarning[];
  allUncheckedProducts: Product[];
}

const weekReviewByProducts = new WeakMap<Product[], WeekReview>();

/** Computed once per product list, for both slots of the Routine tab and for the report. */
function getWeekReview(products: Product[]): WeekReview {
  const weekReview = weekReviewByProducts.get(products) ?? {
    weekWarnings: findWeekWarnings(products),
    allUncheckedProducts: products.filter(
      (product) => !product.isPaused && getUncheckedReason(product) !== null,
    ),
  };
  weekReviewByProducts.set(products, weekReview);
  return weekReview;
}

export function useRoutineReview({ date, slot }: RoutineMoment): RoutineReview {
  const products = useProductStore((state) => state.products);
  return useMemo(() => {
    const { weekWarnings, allUncheckedProducts } = getWeekReview(products);
    const weekday = getWeekday(date);
    const routineProducts = selectRoutineProducts(products, { slot, weekday });
    const uncheckedProducts = routineProducts.filter((product) =>
      allUncheckedProducts.includes(product),
    );
    const otherWarnings = listWeekdaysFrom(weekday)
      .flatMap((day) => weekWarnings.filter((warning) => warning.weekday === day))
      .filter((warning) => warning.weekday !== weekday || warning.slot !== slot);
    return {
      weekday,
      slot,
      routineProducts,
      findings: findInteractions(routineProducts),
      uncheckedProducts,
      otherUncheckedCount: allUncheckedProducts.length - uncheckedProducts.length,
      weekWarnings,
      otherWarning: otherWarnings.find(({ level }) => level === 'avoid') ?? otherWarnings[0],
    };
  }, [date, products, slot]);
}

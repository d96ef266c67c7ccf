import { useMemo, useState } from 'react';
import * as v from 'valibot';

import type { Weekday } from '@/domain/calendar/weekday';
import { getFindingKey } from '@/domain/interactions/findInteractions';
import { type Product, ProductRecordSchema } from '@/domain/products/product';
import { findWeekConflicts, type WeekConflict } from '@/domain/schedule/findWeekConflicts';
import { resolveConflicts, type UnresolvedFinding } from '@/domain/schedule/resolveConflicts';

export interface ScheduleChange {
  before: Product;
  after: Product;
  /** The product form's message when `after.weekdays` is invalid. */
  weekdaysError: string | undefined;
}

export interface ScheduleDraft {
  /** All products, with the plan and the user's edits applied. */
  products: Product[];
  /** One for each product that the plan changes. */
  changes: ScheduleChange[];
  /** The findings of `products` that the plan could not remove. */
  unresolvedFindings: UnresolvedFinding[];
  /** The findings of `products` that come from the user's edits. */
  editConflicts: WeekConflict[];
  hasEdits: boolean;
  isValid: boolean;
  setWeekdays: (productId: string, weekdays: Weekday[]) => void;
}

/** Plans a week for `savedProducts` and rechecks it after each edit. */
export function useScheduleDraft(savedProducts: Product[]): ScheduleDraft {
  const plan = useMemo(() => resolveConflicts(savedProducts), [savedProducts]);
  const [edits, setEdits] = useState({ plan, products: plan.products });
  // Edits belong to one plan. They are dropped when a saved product changes and so does the plan.
  const products = edits.plan === plan ? edits.products : plan.products;

  const { unresolvedFindings, editConflicts } = useMemo(() => {
    const reasons = new Map(
      plan.unresolvedFindings.map((finding) => [getFindingKey(finding), finding.reason]),
    );
    const conflicts = findWeekConflicts(products);
    return {
      unresolvedFindings: conflicts.flatMap((conflict) => {
        const reason = reasons.get(getFindingKey(conflict));
        return reason ? { ...conflict, reason } : [];
      }),
      editConflicts: conflicts.filter((conflict) => !reasons.has(getFindingKey(conflict))),
    };
  }, [plan, products]);

  const changes = products.flatMap((after, index) => {
    const before = savedProducts[index];
    if (!before || before === plan.products[index]) return [];
    const { issues } = v.safeParse(ProductRecordSchema.entries.weekdays, after.weekdays);
    return { before, after, weekdaysError: issues?.[0].message };
  });

  return {
    products,
    changes,
    unresolvedFindings,
    editConflicts,
    hasEdits: products.some(
      ({ weekdays }, index) => weekdays.join() !== plan.products[index]?.weekdays.join(),
    ),
    isValid: changes.every(({ weekdaysError }) => !weekdaysError),
    setWeekdays: (productId, weekdays) =>
      setEdits({
        plan,
        products: products.map((product) =>
          product.id === productId ? { ...product, weekdays } : product,
        ),
      }),
  };
}

import type { Product } from '../products/product';
import { findConflictingAntibiotics } from './conflictGraph';
import { findWeekConflicts, type WeekConflict } from './findWeekConflicts';
import { planWeek } from './planWeek';
import { hasFixedSchedule, needsPrescriber } from './scheduleLimits';

/**
 * Why a plan leaves a finding:
 * - `needsPrescriber`: it is between two antibiotics.
 * - `fixedSchedules`: both products are locked or are sun protection.
 * - `heldByAntibioticConflict`: a product is movable, except that it has a `needsPrescriber` finding.
 * - `noFreeRoutine`: every routine that a product may take has a conflict.
 */
export type UnresolvedReason =
  'needsPrescriber' | 'fixedSchedules' | 'heldByAntibioticConflict' | 'noFreeRoutine';

export interface UnresolvedFinding extends WeekConflict {
  reason: UnresolvedReason;
}

export interface WeekPlan {
  /** In the input order. Only `usage` and `weekdays` change, and only on a copy. */
  products: Product[];
  unresolvedFindings: UnresolvedFinding[];
}

/**
 * Proposes schedules with no avoid finding in any of the 14 routines, and names the findings that
 * remain. docs/ingredient-rules.md describes the steps.
 */
export function resolveConflicts(products: readonly Product[]): WeekPlan {
  let plannedProducts = [...products];
  let conflicts = findWeekConflicts(products);

  // A pass that leaves conflicts may have freed routines. Repeating until a pass removes none
  // also guarantees that a second call changes nothing.
  while (conflicts.length > 0) {
    const nextProducts = planWeek(plannedProducts, conflicts);
    const nextConflicts = findWeekConflicts(nextProducts);
    if (nextConflicts.length >= conflicts.length) break;
    plannedProducts = nextProducts;
    conflicts = nextConflicts;
  }

  const conflictingAntibiotics = findConflictingAntibiotics(conflicts);
  return {
    products: plannedProducts,
    unresolvedFindings: conflicts.map((conflict) => ({
      ...conflict,
      reason: getUnresolvedReason(conflict, conflictingAntibiotics),
    })),
  };
}

function getUnresolvedReason(
  { rule, products }: WeekConflict,
  conflictingAntibiotics: ReadonlySet<Product>,
): UnresolvedReason {
  if (needsPrescriber(rule)) return 'needsPrescriber';
  const flexibleProducts = products.filter((product) => !hasFixedSchedule(product));
  if (flexibleProducts.length === 0) return 'fixedSchedules';
  return flexibleProducts.some((product) => conflictingAntibiotics.has(product))
    ? 'heldByAntibioticConflict'
    : 'noFreeRoutine';
}

import { type Weekday, WEEKDAYS } from '../calendar/weekday';
import type { Product } from '../products/product';
import {
  ALL_EVENINGS,
  countRoutines,
  haveCommonRoutine,
  listRoutines,
  NO_ROUTINES,
  type RoutineSet,
} from '../routine/routineSet';
import { assignSchedules } from './assignSchedules';
import {
  type Assignment,
  buildMovableNodes,
  findBlockingNeighbors,
  getAssignedRoutines,
  type ProductNode,
} from './conflictGraph';
import type { WeekConflict } from './findWeekConflicts';
import { countCautions } from './rankSchedules';
import { MAX_SEARCH_SIZE, reserveBySearch, reserveGreedily } from './reserveRoutines';

/** Starting on Saturday puts a twice-weekly acid on Saturday and Tuesday. */
const DEFAULT_START_WEEKDAY: Weekday = 6;

/**
 * Returns `products` with schedules that remove as many of `conflicts` as one pass can, and that
 * add none. Unchanged products keep their object identity.
 */
export function planWeek(
  products: readonly Product[],
  conflicts: readonly WeekConflict[],
): Product[] {
  const nodes = buildMovableNodes(products, conflicts);
  const reservations = reserveBySearch(nodes, new Map()) ?? reserveGreedily(nodes);
  relaxUnresolvableEdges(reservations);
  restrictAcidsToEvenings(reservations);
  const assignment = findBestAssignment(reservations);

  const changedProducts = new Map(
    [...assignment]
      .filter(([node, routines]) => routines !== node.currentRoutines)
      .map(([{ product }, routines]) => [product, applyRoutines(product, routines)]),
  );
  return products.map((product) => changedProducts.get(product) ?? product);
}

/** Treats each pair that `reservations` could not separate as a caution, so planning can go on. */
function relaxUnresolvableEdges(reservations: Assignment): void {
  for (const [node, routine] of reservations) {
    for (const neighbor of findBlockingNeighbors(node, routine, reservations)) {
      node.avoidNeighbors.delete(neighbor);
      neighbor.avoidNeighbors.delete(node);
      node.cautionNeighbors.push(neighbor);
      neighbor.cautionNeighbors.push(node);
    }
  }
}

/** A rescheduled AHA stays in the morning only when no evening could be reserved for it. */
function restrictAcidsToEvenings(reservations: Assignment): void {
  for (const [node, routine] of reservations) {
    if (node.product.actives.includes('aha') && haveCommonRoutine(routine, ALL_EVENINGS)) {
      node.allowedSlots = ['pm'];
    }
  }
}

/** Plans that differ only in their start weekday can differ in cautions, so each is tried. */
function findBestAssignment(reservations: Assignment): Assignment {
  const defaultAssignment = assignSchedules(reservations, DEFAULT_START_WEEKDAY);
  if (reservations.size > MAX_SEARCH_SIZE || countPlanCautions(defaultAssignment) === 0) {
    return defaultAssignment;
  }
  return WEEKDAYS.filter((weekday) => weekday !== DEFAULT_START_WEEKDAY)
    .map((weekday) => assignSchedules(reservations, weekday))
    .reduce((best, other) => (comparePlans(other, best) < 0 ? other : best), defaultAssignment);
}

/** Orders plans by the most uses kept, then by the fewest cautions. */
function comparePlans(left: Assignment, right: Assignment): number {
  return countUses(right) - countUses(left) || countPlanCautions(left) - countPlanCautions(right);
}

function countUses(assignment: Assignment): number {
  return [...assignment.values()].reduce((sum, routines) => sum + countRoutines(routines), 0);
}

function countPlanCautions(assignment: Assignment): number {
  // A node is counted against fixed products and earlier nodes only, so each pair counts once.
  const countedNodes: Assignment = new Map(
    [...assignment.keys()].map((node) => [node, NO_ROUTINES]),
  );
  const getRoutines = (neighbor: ProductNode): RoutineSet =>
    getAssignedRoutines(neighbor, countedNodes);
  let cautionCount = 0;
  for (const [node, routines] of assignment) {
    cautionCount += countCautions(node, routines, getRoutines);
    countedNodes.set(node, routines);
  }
  return cautionCount;
}

/** `routines` is a ScheduleCandidate's, so it lies within one slot. */
function applyRoutines(product: Product, routines: RoutineSet): Product {
  const routineKeys = listRoutines(routines);
  return {
    ...product,
    usage: routineKeys.some(({ slot }) => slot === 'am') ? 'am' : 'pm',
    weekdays: routineKeys.map(({ weekday }) => weekday),
  };
}

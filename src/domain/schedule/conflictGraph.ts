import { WARNING_RULES } from '../interactions/interactionRules';
import { matchRules } from '../interactions/matchRules';
import type { Product, Slot } from '../products/product';
import { compareProductNames } from '../routine/compareProductNames';
import { getProductRoutines, haveCommonRoutine, type RoutineSet } from '../routine/routineSet';
import type { WeekConflict } from './findWeekConflicts';
import {
  findMaskRoutines,
  getAllowedSlots,
  getMaxDayCount,
  hasFixedSchedule,
  needsPrescriber,
} from './scheduleLimits';

/** A product with its limits and its edges. Edges follow from actives, whatever the schedules. */
export interface ProductNode {
  product: Product;
  currentRoutines: RoutineSet;
  /** The preferred slot comes first. */
  allowedSlots: Slot[];
  maxDayCount: number;
  /** Between equal schedules, a plan takes the one with fewer of these. */
  maskRoutines: RoutineSet;
  /** A plan never puts these in a routine with this product. */
  avoidNeighbors: Set<ProductNode>;
  /** One entry for each caution rule. A plan shares as few routines with these as it can. */
  cautionNeighbors: ProductNode[];
}

/** The routines of each movable node. A node without an entry has its `currentRoutines`. */
export type Assignment = Map<ProductNode, RoutineSet>;

/**
 * Returns the nodes that a plan may change, in name order: the products in `conflicts`, except
 * fixed schedules and conflicting antibiotics. Other products are reachable as their neighbors.
 */
export function buildMovableNodes(
  products: readonly Product[],
  conflicts: readonly WeekConflict[],
): ProductNode[] {
  const nodes = new Map(products.map((product) => [product, createNode(product, products)]));
  for (const { rule, productA, productB } of matchRules(products, WARNING_RULES)) {
    const nodeA = nodes.get(productA);
    const nodeB = nodes.get(productB);
    if (!nodeA || !nodeB) continue;
    if (rule.level === 'avoid') {
      nodeA.avoidNeighbors.add(nodeB);
      nodeB.avoidNeighbors.add(nodeA);
    } else {
      nodeA.cautionNeighbors.push(nodeB);
      nodeB.cautionNeighbors.push(nodeA);
    }
  }

  const conflictingProducts = collectProducts(conflicts);
  const antibiotics = findConflictingAntibiotics(conflicts);
  return [...nodes.values()]
    .filter(({ product }) => conflictingProducts.has(product))
    .filter(({ product }) => !hasFixedSchedule(product) && !antibiotics.has(product))
    .sort((left, right) => compareProductNames(left.product, right.product));
}

/** Returns the products in a conflict between two antibiotics. A plan never changes them. */
export function findConflictingAntibiotics(conflicts: readonly WeekConflict[]): Set<Product> {
  return collectProducts(conflicts.filter(({ rule }) => needsPrescriber(rule)));
}

export function getAssignedRoutines(node: ProductNode, assignment: Assignment): RoutineSet {
  return assignment.get(node) ?? node.currentRoutines;
}

/** Returns the avoid neighbors of `node` that `assignment` puts in any of `routines`. */
export function findBlockingNeighbors(
  node: ProductNode,
  routines: RoutineSet,
  assignment: Assignment,
): ProductNode[] {
  return [...node.avoidNeighbors].filter((neighbor) =>
    haveCommonRoutine(routines, getAssignedRoutines(neighbor, assignment)),
  );
}

/** Returns the avoid neighbors that share a routine with `node` before the plan. */
export function findCurrentConflicts(node: ProductNode): ProductNode[] {
  return findBlockingNeighbors(node, node.currentRoutines, new Map());
}

function createNode(product: Product, products: readonly Product[]): ProductNode {
  return {
    product,
    currentRoutines: getProductRoutines(product),
    allowedSlots: getAllowedSlots(product),
    maxDayCount: getMaxDayCount(product, products),
    maskRoutines: findMaskRoutines(product, products),
    avoidNeighbors: new Set(),
    cautionNeighbors: [],
  };
}

function collectProducts(conflicts: readonly WeekConflict[]): Set<Product> {
  return new Set(conflicts.flatMap(({ products }) => products));
}

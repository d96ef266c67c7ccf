import type { Weekday } from '../calendar/weekday';
import { NO_ROUTINES, type RoutineSet } from '../routine/routineSet';
import {
  type Assignment,
  findBlockingNeighbors,
  findCurrentConflicts,
  getAssignedRoutines,
  type ProductNode,
} from './conflictGraph';
import { rankSchedules } from './rankSchedules';
import { reserveBySearch } from './reserveRoutines';
import { exceedsUsualFrequency, isMorningCompatible } from './scheduleLimits';

/** A plan in progress. It has no conflict at any point. */
interface PartialPlan {
  /** The final routines of each decided node, and one reserved routine for each pending node. */
  assignment: Assignment;
  pendingNodes: Set<ProductNode>;
}

/**
 * Turns the one-routine `reservations` into full schedules. Each node keeps its current schedule
 * where it can, and otherwise takes the best one that leaves every pending node a routine.
 */
export function assignSchedules(reservations: Assignment, startWeekday: Weekday): Assignment {
  const nodes = [...reservations.keys()];
  let plan: PartialPlan = { assignment: reservations, pendingNodes: new Set(nodes) };

  // A product that suits the morning can move there and lose no day, so it is decided last.
  const eveningNodes = nodes.filter(({ product }) => !isMorningCompatible(product));
  const morningNodes = nodes.filter(({ product }) => isMorningCompatible(product));
  for (const group of [eveningNodes, morningNodes]) {
    for (const node of listNodesToKeep(group)) {
      plan = tryAssignRoutines(plan, node, node.currentRoutines) ?? plan;
    }
    for (const node of listNodesToReschedule(group, plan)) {
      plan = assignBestSchedule(plan, node, startWeekday);
    }
  }
  return plan.assignment;
}

/** Keeping the nodes with the fewest conflicts first leaves the most products unchanged. */
function listNodesToKeep(nodes: ProductNode[]): ProductNode[] {
  const getRetinoidRank = ({ product }: ProductNode): number =>
    product.actives.includes('retinoid') ? 0 : 1;
  return nodes
    .map((node) => ({ node, conflictCount: findCurrentConflicts(node).length }))
    .filter(
      ({ node, conflictCount }) => conflictCount === 0 || !exceedsUsualFrequency(node.product),
    )
    .sort(
      (left, right) =>
        left.conflictCount - right.conflictCount ||
        getRetinoidRank(left.node) - getRetinoidRank(right.node),
    )
    .map(({ node }) => node);
}

/** The nodes that need the fewest days go first, so that frequent ones fill in around them. */
function listNodesToReschedule(nodes: ProductNode[], plan: PartialPlan): ProductNode[] {
  return nodes
    .filter((node) => plan.pendingNodes.has(node))
    .sort((left, right) => left.maxDayCount - right.maxDayCount);
}

function assignBestSchedule(
  plan: PartialPlan,
  node: ProductNode,
  startWeekday: Weekday,
): PartialPlan {
  const getDecidedRoutines = (neighbor: ProductNode): RoutineSet =>
    plan.pendingNodes.has(neighbor) ? NO_ROUTINES : getAssignedRoutines(neighbor, plan.assignment);
  for (const { routines } of rankSchedules(node, getDecidedRoutines, startWeekday)) {
    const nextPlan = tryAssignRoutines(plan, node, routines);
    if (nextPlan) return nextPlan;
  }
  throw new Error(`The reserved routine of product ${node.product.id} is not a valid candidate.`);
}

/** Returns null when `routines` causes a conflict, or leaves a pending node without a routine. */
function tryAssignRoutines(
  plan: PartialPlan,
  node: ProductNode,
  routines: RoutineSet,
): PartialPlan | null {
  const blockers = findBlockingNeighbors(node, routines, plan.assignment);
  if (blockers.some((blocker) => !plan.pendingNodes.has(blocker))) return null;

  const pendingNodes = new Set(plan.pendingNodes);
  pendingNodes.delete(node);
  const assignment = new Map(plan.assignment).set(node, routines);
  if (blockers.length === 0) return { assignment, pendingNodes };

  const reassignment = reserveBySearch([...pendingNodes], assignment);
  return reassignment && { assignment: reassignment, pendingNodes };
}

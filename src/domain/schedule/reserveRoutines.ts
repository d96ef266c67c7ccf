import { WEEKDAYS } from '../calendar/weekday';
import {
  haveCommonRoutine,
  mergeRoutines,
  NO_ROUTINES,
  type RoutineSet,
  toRoutineSet,
} from '../routine/routineSet';
import {
  type Assignment,
  findBlockingNeighbors,
  findCurrentConflicts,
  getAssignedRoutines,
  type ProductNode,
} from './conflictGraph';

/** The search is exponential in the number of products. */
export const MAX_SEARCH_SIZE = 8;

const SINGLE_ROUTINES = {
  am: WEEKDAYS.map((weekday) => toRoutineSet('am', [weekday])),
  pm: WEEKDAYS.map((weekday) => toRoutineSet('pm', [weekday])),
};

/**
 * Returns `assignment` with one routine for each of `nodes` and no conflict for any of them.
 * Removing a use never creates a conflict, so a plan exists exactly when such an assignment does.
 * Returns null when none exists, or when `nodes` has more than MAX_SEARCH_SIZE entries.
 */
export function reserveBySearch(
  nodes: readonly ProductNode[],
  assignment: Assignment,
): Assignment | null {
  if (nodes.length > MAX_SEARCH_SIZE) return null;
  const reservations = new Map(assignment);
  for (const node of nodes) reservations.set(node, NO_ROUTINES);
  return searchReservations(nodes, reservations) ? reservations : null;
}

/**
 * Gives each of `nodes` in turn the one routine with the fewest conflicts. Conflicts may remain,
 * but only between products that are already in conflict.
 */
export function reserveGreedily(nodes: readonly ProductNode[]): Assignment {
  const reservations: Assignment = new Map();
  for (const node of nodes) {
    const firstCurrentRoutine = listAllowedRoutines(node).find((routine) =>
      haveCommonRoutine(routine, node.currentRoutines),
    );
    reservations.set(node, firstCurrentRoutine ?? node.currentRoutines);
  }

  for (const node of nodes) {
    const currentConflicts = new Set(findCurrentConflicts(node));
    const [bestOption] = listAllowedRoutines(node)
      .map((routine) => ({ routine, blockers: findBlockingNeighbors(node, routine, reservations) }))
      .filter(({ blockers }) => blockers.every((blocker) => currentConflicts.has(blocker)))
      .sort((left, right) => left.blockers.length - right.blockers.length);
    if (bestOption) reservations.set(node, bestOption.routine);
  }
  return reservations;
}

/** Fills `reservations` for `nodes`, starting with the node that has the fewest free routines. */
function searchReservations(nodes: readonly ProductNode[], reservations: Assignment): boolean {
  const [next, ...remaining] = nodes
    .map((node) => ({ node, freeRoutines: listFreeRoutines(node, reservations) }))
    .sort((left, right) => left.freeRoutines.length - right.freeRoutines.length);
  if (!next) return true;

  // Routines that are free for the same remaining nodes are interchangeable, so one is tried.
  const triedSignatures = new Set<string>();
  const remainingNodes = remaining.map(({ node }) => node);
  for (const routine of next.freeRoutines) {
    const signature = remaining.map(({ freeRoutines }) => freeRoutines.includes(routine)).join();
    if (triedSignatures.has(signature)) continue;
    triedSignatures.add(signature);

    reservations.set(next.node, routine);
    if (searchReservations(remainingNodes, reservations)) return true;
  }
  reservations.set(next.node, NO_ROUTINES);
  return false;
}

function listFreeRoutines(node: ProductNode, assignment: Assignment): RoutineSet[] {
  const blockedRoutines = mergeRoutines(
    [...node.avoidNeighbors].map((neighbor) => getAssignedRoutines(neighbor, assignment)),
  );
  return listAllowedRoutines(node).filter(
    (routine) => !haveCommonRoutine(routine, blockedRoutines),
  );
}

function listAllowedRoutines(node: ProductNode): RoutineSet[] {
  return node.allowedSlots.flatMap((slot) => SINGLE_ROUTINES[slot]);
}

import { type Weekday, WEEKDAYS } from '../calendar/weekday';
import { getProductSlots } from '../routine/getProductSlots';
import {
  ALL_EVENINGS,
  countRoutines,
  haveCommonRoutine,
  intersectRoutines,
  listRoutines,
  mergeRoutines,
  NO_ROUTINES,
  type RoutineSet,
  subtractRoutines,
} from '../routine/routineSet';
import type { ProductNode } from './conflictGraph';
import { SCHEDULE_CANDIDATES, type ScheduleCandidate } from './scheduleCandidates';
import { hasRetinoidOrAha } from './scheduleLimits';

/** Returns the final routines of a neighbor, or none while its schedule is undecided. */
type GetRoutines = (neighbor: ProductNode) => RoutineSet;

/** Returns the penalty of a candidate. The lower penalty ranks first. */
type Criterion = (candidate: ScheduleCandidate) => number;

/**
 * Returns the schedules of `node` that have no conflict with a decided neighbor, best first.
 * Of schedules that are equally good, the one that starts soonest from `startWeekday` comes first.
 */
export function rankSchedules(
  node: ProductNode,
  getRoutines: GetRoutines,
  startWeekday: Weekday,
): Generator<ScheduleCandidate> {
  const blockedRoutines = mergeRoutines([...node.avoidNeighbors].map(getRoutines));
  const candidates = node.allowedSlots
    .flatMap((slot) => SCHEDULE_CANDIDATES[slot])
    .filter(({ weekdays }) => weekdays.length <= node.maxDayCount)
    .filter(({ routines }) => !haveCommonRoutine(routines, blockedRoutines));
  return sortLazily(candidates, listCriteria(node, getRoutines, startWeekday));
}

/** Returns the number of caution findings that `node` has in a week when it is in `routines`. */
export function countCautions(
  node: ProductNode,
  routines: RoutineSet,
  getRoutines: GetRoutines,
): number {
  return node.cautionNeighbors.reduce(
    (sum, neighbor) => sum + countRoutines(intersectRoutines(routines, getRoutines(neighbor))),
    0,
  );
}

/** Returns what makes a schedule good, the most important criterion first. */
function listCriteria(
  node: ProductNode,
  getRoutines: GetRoutines,
  startWeekday: Weekday,
): Criterion[] {
  const { product } = node;
  const restEvenings = findRestEvenings(node, getRoutines);
  const currentSlots = getProductSlots(product);
  const acidWeekdays = findAcidWeekdays(node, getRoutines);
  const primarySlot = node.allowedSlots.find((slot) => currentSlots.includes(slot));

  const takesLastRestEvening: Criterion = ({ routines }) =>
    Number(hasRetinoidOrAha(product) && subtractRoutines(restEvenings, routines) === NO_ROUTINES);
  const countLostDays: Criterion = ({ weekdays }) => product.weekdays.length - weekdays.length;
  const countNewDays: Criterion = ({ weekdays }) =>
    weekdays.filter((weekday) => !product.weekdays.includes(weekday)).length;
  const countDaysNextToAcid: Criterion = ({ weekdays }) =>
    weekdays.filter((weekday) => acidWeekdays.some((other) => areAdjacent(weekday, other))).length;
  const leavesPrimarySlot: Criterion = ({ slot }) => Number(slot !== primarySlot);
  const countDaysFromStart: Criterion = ({ weekdays }) =>
    weekdays.reduce<number>((sum, weekday) => sum + countDaysBetween(startWeekday, weekday), 0);
  // The user's own weekdays count as evenly spread, so a change of slot does not reshuffle them.
  const keepsWeekdays = (candidate: ScheduleCandidate): boolean =>
    countLostDays(candidate) === 0 && countNewDays(candidate) === 0;

  return [
    takesLastRestEvening,
    countLostDays,
    (candidate) => (currentSlots.length > 1 ? leavesPrimarySlot(candidate) : 0),
    (candidate) => (keepsWeekdays(candidate) ? 0 : candidate.consecutiveDayCount),
    (candidate) => countCautions(node, candidate.routines, getRoutines),
    (candidate) => countRoutines(intersectRoutines(candidate.routines, node.maskRoutines)),
    countDaysNextToAcid,
    (candidate) => (keepsWeekdays(candidate) ? 0 : candidate.unevenness),
    leavesPrimarySlot,
    countNewDays,
    countDaysFromStart,
  ];
}

/** Returns the evenings on which no decided neighbor of `node` has a retinoid or an AHA. */
function findRestEvenings(node: ProductNode, getRoutines: GetRoutines): RoutineSet {
  const activeRoutines = [...node.avoidNeighbors, ...node.cautionNeighbors]
    .filter(({ product }) => hasRetinoidOrAha(product))
    .map(getRoutines);
  return subtractRoutines(ALL_EVENINGS, mergeRoutines(activeRoutines));
}

/** For an AHA, returns the weekdays of the other decided AHAs. Empty for any other product. */
function findAcidWeekdays(node: ProductNode, getRoutines: GetRoutines): Weekday[] {
  if (!node.product.actives.includes('aha')) return [];
  const acidRoutines = node.cautionNeighbors
    .filter(({ product }) => product.actives.includes('aha'))
    .map(getRoutines);
  return listRoutines(mergeRoutines(acidRoutines)).map(({ weekday }) => weekday);
}

function areAdjacent(left: Weekday, right: Weekday): boolean {
  return countDaysBetween(left, right) === 1 || countDaysBetween(right, left) === 1;
}

function countDaysBetween(from: Weekday, to: Weekday): number {
  return (to - from + WEEKDAYS.length) % WEEKDAYS.length;
}

/**
 * Yields `candidates` ordered by the first of `criteria`, with ties broken by the next. A later
 * criterion is evaluated only for the ties that the caller reaches, usually the first few.
 */
function* sortLazily(
  candidates: ScheduleCandidate[],
  [criterion, ...laterCriteria]: Criterion[],
): Generator<ScheduleCandidate> {
  if (!criterion || candidates.length === 1) {
    yield* candidates;
    return;
  }
  const penalties = candidates.map(criterion);
  for (const penalty of [...new Set(penalties)].sort((left, right) => left - right)) {
    const ties = candidates.filter((_, index) => penalties[index] === penalty);
    yield* sortLazily(ties, laterCriteria);
  }
}

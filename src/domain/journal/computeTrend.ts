import { addLocalDays, type LocalDate } from '../calendar/localDate';
import type { JournalEntry, Rating } from './journalEntry';
import { getMean } from './statistics';

export const TREND_DAY_COUNT = 30;
const AVERAGE_DAY_COUNT = 7;
/** An average of fewer entries is not used for the change. */
const MIN_COMPARED_ENTRY_COUNT = 3;

export interface TrendPoint {
  date: LocalDate;
  /** Null when the date has no entry. */
  rating: Rating | null;
  /** The mean of the entries in the 7 calendar days that end on `date`. Null without any. */
  average: number | null;
  /** The number of entries in `average`. */
  entryCount: number;
}

export interface TrendChange {
  difference: number;
  daysAgo: number;
}

export interface Trend {
  /** One point for each of the last 30 dates, oldest first. */
  points: TrendPoint[];
  loggedDayCount: number;
  currentAverage: number | null;
  /** Null until two separate 7-day windows each have 3 entries. */
  change: TrendChange | null;
}

function findOldestAverageIndex(points: TrendPoint[]): number {
  return points.findIndex((point) => point.average !== null);
}

/** Returns the oldest point whose window has enough entries and starts inside the journal. */
function findBaselineIndex(points: TrendPoint[], entries: readonly JournalEntry[]): number {
  return points.findIndex(({ date, entryCount }) => {
    if (entryCount < MIN_COMPARED_ENTRY_COUNT) return false;
    const windowStartDate = addLocalDays(date, 1 - AVERAGE_DAY_COUNT);
    return entries.some((entry) => entry.date <= windowStartDate);
  });
}

function findChange(points: TrendPoint[], entries: readonly JournalEntry[]): TrendChange | null {
  const baselineIndex = findBaselineIndex(points, entries);
  const baseline = points[baselineIndex];
  const current = points.at(-1);
  if (!baseline?.average || !current?.average) return null;
  const daysAgo = points.length - 1 - baselineIndex;
  if (daysAgo < AVERAGE_DAY_COUNT || current.entryCount < MIN_COMPARED_ENTRY_COUNT) return null;
  return { difference: current.average - baseline.average, daysAgo };
}

/** Returns the 7-day moving average over the 30 days that end on `today`. */
export function computeTrend(entries: readonly JournalEntry[], today: LocalDate): Trend {
  // The first point's window reaches 6 days before the chart.
  const dateCount = TREND_DAY_COUNT + AVERAGE_DAY_COUNT - 1;
  const firstDate = addLocalDays(today, 1 - dateCount);
  const ratingsByDate = new Map(
    entries.filter(({ date }) => date >= firstDate).map(({ date, rating }) => [date, rating]),
  );
  const days = Array.from({ length: dateCount }, (_, index) => {
    const date = addLocalDays(firstDate, index);
    return { date, rating: ratingsByDate.get(date) ?? null };
  });
  const points = days.slice(-TREND_DAY_COUNT).map((day, index) => {
    const ratings = days
      .slice(index, index + AVERAGE_DAY_COUNT)
      .flatMap(({ rating }) => rating ?? []);
    const entryCount = ratings.length;
    return { ...day, average: entryCount > 0 ? getMean(ratings) : null, entryCount };
  });
  return {
    points,
    loggedDayCount: points.filter((point) => point.rating !== null).length,
    currentAverage: points.at(-1)?.average ?? null,
    change: findChange(points, entries),
  };
}

/** Omits leading points without an average, keeping at least a week, to fit a new journal. */
export function listChartPoints({ points }: Trend): TrendPoint[] {
  const oldestIndex = Math.max(0, findOldestAverageIndex(points));
  return points.slice(Math.min(oldestIndex, points.length - AVERAGE_DAY_COUNT));
}

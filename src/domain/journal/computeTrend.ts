import { addLocalDays, type LocalDate } from '../calendar/localDate';
import type { JournalEntry, Rating } from './journalEntry';
import { getMean } from './statistics';

export const TREND_DAY_COUNT = 30;
const AVERAGE_DAY_COUNT = 7;

export interface TrendPoint {
  date: LocalDate;
  /** Null when the date has no entry. */
  rating: Rating | null;
  /** The mean of the entries in the 7 calendar days that end on `date`. Null without any. */
  average: number | null;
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
  /** Compares `currentAverage` with the oldest average. Null while their 7-day windows overlap. */
  change: TrendChange | null;
}

function findOldestAverageIndex(points: TrendPoint[]): number {
  return points.findIndex((point) => point.average !== null);
}

function findChange(points: TrendPoint[], currentAverage: number | null): TrendChange | null {
  const oldestIndex = findOldestAverageIndex(points);
  const oldestAverage = points[oldestIndex]?.average ?? null;
  const daysAgo = points.length - 1 - oldestIndex;
  if (currentAverage === null || oldestAverage === null || daysAgo < AVERAGE_DAY_COUNT) return null;
  return { difference: currentAverage - oldestAverage, daysAgo };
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
    return { ...day, average: ratings.length > 0 ? getMean(ratings) : null };
  });
  const currentAverage = points.at(-1)?.average ?? null;
  return {
    points,
    loggedDayCount: points.filter((point) => point.rating !== null).length,
    currentAverage,
    change: findChange(points, currentAverage),
  };
}

/** Omits leading points without an average, keeping at least a week, to fit a new journal. */
export function listChartPoints({ points }: Trend): TrendPoint[] {
  const oldestIndex = Math.max(0, findOldestAverageIndex(points));
  return points.slice(Math.min(oldestIndex, points.length - AVERAGE_DAY_COUNT));
}

import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import {
  addLocalDays,
  getWeekday,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../calendar/localDate';
import { listWeekdaysFrom, WEEKDAYS, type Weekday } from '../calendar/weekday';
import type { JournalEntry } from './journalEntry';

/** A calendar month as YYYY-MM. String order is date order. */
export type Month = string;

/** Each month's entries, newest first. */
export type EntriesByMonth = Readonly<Record<Month, readonly JournalEntry[]>>;

/** Six rows fit every month, so the calendar's height is constant. */
const CALENDAR_WEEK_COUNT = 6;

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return getMonth(toLocalDate(addMonths(parseLocalDate(`${month}-01`), monthCount)));
}

/** Returns the rows of a month calendar. A cell outside `month` is null. */
export function listMonthWeeks(month: Month, firstWeekday: Weekday): (LocalDate | null)[][] {
  const firstDate = `${month}-01`;
  const dayCount = getDaysInMonth(parseLocalDate(firstDate));
  const firstColumnIndex = listWeekdaysFrom(firstWeekday).indexOf(getWeekday(firstDate));
  return Array.from({ length: CALENDAR_WEEK_COUNT }, (_, rowIndex) =>
    WEEKDAYS.map((_weekday, columnIndex) => {
      const dayIndex = rowIndex * WEEKDAYS.length + columnIndex - firstColumnIndex;
      return dayIndex >= 0 && dayIndex < dayCount ? addLocalDays(firstDate, dayIndex) : null;
    }),
  );
}

/** Returns the months that have entries, newest first. */
function listLoggedMonths(entriesByMonth: EntriesByMonth): Month[] {
  return Object.keys(entriesByMonth)
    .filter((month) => entriesByMonth[month]?.length)
    .sort()
    .reverse();
}

/** Returns every entry, newest first. */
export function listEntries(entriesByMonth: EntriesByMonth): JournalEntry[] {
  return listLoggedMonths(entriesByMonth).flatMap((month) => entriesByMonth[month] ?? []);
}

export function findEntry(
  entriesByMonth: EntriesByMonth,
  date: LocalDate,
): JournalEntry | undefined {
  return entriesByMonth[getMonth(date)]?.find((entry) => entry.date === date);
}

/** A future date is refused unless it has an entry already, as happens after a flight west. */
export function canLogDate(
  entriesByMonth: EntriesByMonth,
  date: LocalDate,
  today: LocalDate,
): boolean {
  return date <= today || findEntry(entriesByMonth, date) !== undefined;
}

import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { listWeekdaysFrom, type Weekday } from './weekday';

export const LocalDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => isValid(parseISO(date)), 'The date does not exist in the calendar.'),
);

/** A calendar date as YYYY-MM-DD, without a time zone. String order is date order. */
export type LocalDate = v.InferOutput<typeof LocalDateSchema>;

/** Returns the date of `time` in the phone's time zone. */
export function toLocalDate(time: Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the phone's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function getWeekday(date: LocalDate): Weekday {
  return parseLocalDate(date).getDay() as Weekday;
}

/** Returns the seven dates of the week that contains `date`. */
export function listWeekDates(date: LocalDate, firstWeekday: Weekday): LocalDate[] {
  const weekdays = listWeekdaysFrom(firstWeekday);
  const dateIndex = weekdays.indexOf(getWeekday(date));
  return weekdays.map((_weekday, index) => addLocalDays(date, index - dateIndex));
}

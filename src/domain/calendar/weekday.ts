/** 0 is Sunday, as in date-fns. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  0: 'Sunday',
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
};

/** Returns the seven weekdays, starting with `firstWeekday`. */
export function listWeekdaysFrom(firstWeekday: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}

/** Returns short names in the order of the locale's week, such as "Tue, Sat". */
export function formatWeekdays(weekdays: readonly Weekday[], firstWeekday: Weekday): string {
  return listWeekdaysFrom(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3))
    .join(', ');
}

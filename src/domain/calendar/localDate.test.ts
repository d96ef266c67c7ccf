import * as v from 'valibot';

import { listWeekDates, LocalDateSchema } from './localDate';

test.each([
  [1, '2026-12-28'],
  [0, '2026-12-27'],
  [6, '2026-12-26'],
])('with firstWeekday %i the week of 2027-01-01 starts on %s', (firstWeekday, expectedDate) => {
  expect(listWeekDates('2027-01-01', firstWeekday)[0]).toBe(expectedDate);
});

test.each(['2027-02-29', '2027-13-01', '10.01.2027', '2027-01-10T00:00:00Z'])(
  '%s is not a local date',
  (text) => {
    expect(v.is(LocalDateSchema, text)).toBe(false);
  },
);

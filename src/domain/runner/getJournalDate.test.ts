import { getJournalDate } from './getJournalDate';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';

it.each([
  [MONDAY, `${MONDAY}T21:00`, MONDAY],
  [MONDAY, `${TUESDAY}T00:20`, MONDAY],
  [SUNDAY, `${MONDAY}T21:00`, SUNDAY],
  [WEDNESDAY, `${MONDAY}T21:00`, MONDAY],
  [WEDNESDAY, `${TUESDAY}T00:20`, MONDAY],
  [TUESDAY, `${TUESDAY}T03:30`, TUESDAY],
])('the routine of %s, started at %s, logs to %s', (date, localStartTime, expectedDate) => {
  const startedAt = new Date(localStartTime).toISOString();

  expect(getJournalDate({ date, startedAt })).toBe(expectedDate);
});

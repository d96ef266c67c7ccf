/** @jest-environment <rootDir>/test/TimeZoneEnvironment.js */
import {
  createDailyEntries,
  createJournalEntry,
  repeatDay,
} from '../../../test/createJournalEntry';
import { switchTimeZone, TIME_ZONES } from '../../../test/timeZones';
import { toLocalDate } from '../calendar/localDate';
import { computeTrend } from './computeTrend';
import { formatFullDate } from './formatJournalDate';
import { listMonthWeeks } from './journalCalendar';
import { listObservations } from './listObservations';

/** Returns the dates of `month` from day 1 to `lastDay`, without any date arithmetic. */
function listDates(month: string, lastDay: number): string[] {
  return Array.from(
    { length: lastDay },
    (_, index) => `${month}-${`${index + 1}`.padStart(2, '0')}`,
  );
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => switchTimeZone(timeZone));

  it.each(['00:00', '23:59'])('dates an entry made at %s on the 10th to the 10th', (time) => {
    expect(toLocalDate(new Date(`2027-01-10T${time}`))).toBe('2027-01-10');
  });

  it('shows an entry for 2027-01-10 as the 10th', () => {
    expect(formatFullDate('2027-01-10')).toBe('Sunday 10 January 2027');
  });

  it('plots an entry for 2027-01-10 on the 10th', () => {
    const { points } = computeTrend([createJournalEntry('2027-01-10')], '2027-01-20');

    expect(points.filter((point) => point.rating !== null)).toMatchObject([{ date: '2027-01-10' }]);
  });

  // Clocks change on 14 March and 7 November in Los Angeles, on 28 March and 31 October in Berlin,
  // and on 4 April and 26 September in Auckland.
  describe.each([
    ['2027-03', 31],
    ['2027-04', 30],
    ['2027-09', 30],
    ['2027-10', 31],
    ['2027-11', 30],
  ])('across the clock changes of %s', (month, dayCount) => {
    const expectedDates = listDates(month, dayCount);

    it('the trend has each date once', () => {
      const { points } = computeTrend([], `${month}-${dayCount}`);

      expect(points.map((point) => point.date)).toEqual(expectedDates.slice(-30));
    });

    it('the calendar has each date once', () => {
      expect(listMonthWeeks(month, 1).flat().filter(Boolean)).toEqual(expectedDates);
    });

    it('every day but the last has a next day', () => {
      const entries = createDailyEntries(`${month}-01`, repeatDay(dayCount, {}));

      expect(listObservations(entries, 'nextDay')).toHaveLength(dayCount - 1);
    });
  });
});

import {
  createDailyEntries,
  createJournalEntry,
  repeatDay,
} from '../../../test/createJournalEntry';
import { computeTrend, listChartPoints } from './computeTrend';

const TODAY = '2027-01-30';

describe('computeTrend', () => {
  it('has one point for each of the last 30 dates', () => {
    const dates = computeTrend([], TODAY).points.map((point) => point.date);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, '2027-01-01', TODAY]);
  });

  it('has no average and no change without entries', () => {
    expect(computeTrend([], TODAY)).toMatchObject({ currentAverage: null, change: null });
  });

  it('does not count a missing day as a zero', () => {
    const entries = [
      createJournalEntry('2027-01-25', { rating: 5 }),
      createJournalEntry(TODAY, { rating: 4 }),
    ];

    expect(computeTrend(entries, TODAY).currentAverage).toBe(4.5);
  });

  it('averages seven calendar days, not seven entries', () => {
    const entries = createDailyEntries('2027-01-23', [{ rating: 1 }, { rating: 4 }]);

    expect(computeTrend(entries, TODAY).currentAverage).toBe(4);
  });

  it('includes the six days before the chart in the first average', () => {
    const entries = createDailyEntries('2026-12-25', [{ rating: 1 }, { rating: 5 }]);

    expect(computeTrend(entries, TODAY).points[0]).toEqual({
      date: '2027-01-01',
      rating: null,
      average: 5,
      entryCount: 1,
    });
  });

  it('has no average from the seventh day of a gap', () => {
    const { points } = computeTrend([createJournalEntry('2027-01-01')], TODAY);

    expect(points.slice(6, 8).map((point) => point.average)).toEqual([3, null]);
  });

  it('counts only the logged days inside the chart', () => {
    const entries = ['2026-12-31', '2027-01-01', TODAY, '2027-01-31'].map((date) =>
      createJournalEntry(date),
    );

    expect(computeTrend(entries, TODAY).loggedDayCount).toBe(2);
  });
});

describe('the change', () => {
  const currentEntries = createDailyEntries('2027-01-28', repeatDay(3, { rating: 4 }));

  it("is measured from a new journal's first full week, not its first entry", () => {
    const firstWeek = createDailyEntries('2027-01-01', [
      { rating: 5 },
      ...repeatDay(6, { rating: 1 }),
    ]);

    expect(computeTrend([...firstWeek, ...currentEntries], TODAY).change).toEqual({
      difference: 4 - 11 / 7,
      daysAgo: 23,
    });
  });

  it("is measured from the chart's first point in an older journal", () => {
    const olderEntries = createDailyEntries('2026-12-20', repeatDay(13, { rating: 2 }));

    expect(computeTrend([...olderEntries, ...currentEntries], TODAY).change).toEqual({
      difference: 2,
      daysAgo: 29,
    });
  });

  it('is null when no earlier window has 3 entries', () => {
    const olderEntries = createDailyEntries('2027-01-05', repeatDay(2, {}));

    expect(computeTrend([...olderEntries, ...currentEntries], TODAY).change).toBeNull();
  });

  it('is null when the current window has fewer than 3 entries', () => {
    const olderEntries = createDailyEntries('2027-01-05', repeatDay(7, {}));

    expect(computeTrend([...olderEntries, ...currentEntries.slice(1)], TODAY).change).toBeNull();
  });

  it('is null while the two windows overlap', () => {
    const entries = createDailyEntries('2027-01-18', repeatDay(13, {}));

    expect(computeTrend(entries, TODAY).change).toBeNull();
  });
});

describe('listChartPoints', () => {
  it.each([
    ['at the first entry of a new journal', '2027-01-15', '2027-01-15'],
    ['a week back when the first entry is more recent', TODAY, '2027-01-24'],
    ['30 days back without recent entries', '2026-06-01', '2027-01-01'],
  ])('starts %s', (_description, entryDate, expectedDate) => {
    const trend = computeTrend([createJournalEntry(entryDate)], TODAY);

    expect(listChartPoints(trend)[0]?.date).toBe(expectedDate);
  });
});

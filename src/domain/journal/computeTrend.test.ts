import { createDailyEntries, createJournalEntry } from '../../../test/createJournalEntry';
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

  it('measures the change from the oldest average', () => {
    const entries = [
      createJournalEntry('2027-01-18', { rating: 2 }),
      createJournalEntry(TODAY, { rating: 5 }),
    ];

    expect(computeTrend(entries, TODAY).change).toEqual({ difference: 3, daysAgo: 12 });
  });

  it('reports no change while the two averages share entries', () => {
    const entries = [
      createJournalEntry('2027-01-24', { rating: 2 }),
      createJournalEntry(TODAY, { rating: 5 }),
    ];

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

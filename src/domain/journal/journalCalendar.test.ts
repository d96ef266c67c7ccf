import { createJournalEntry } from '../../../test/createJournalEntry';
import { canLogDate, listEntries, listMonthWeeks, shiftMonth } from './journalCalendar';

describe('listMonthWeeks', () => {
  it.each([
    ['Sunday', 0, 5],
    ['Monday', 1, 4],
    ['Saturday', 6, 6],
  ] as const)('aligns Friday 1 January in a week from %s', (_name, firstWeekday, columnIndex) => {
    expect(listMonthWeeks('2027-01', firstWeekday)[0]?.indexOf('2027-01-01')).toBe(columnIndex);
  });

  it.each([
    ['a leap day', '2028-02', '2028-02-29'],
    ['the last day of a month that spans six weeks', '2027-05', '2027-05-31'],
  ])('ends with %s', (_description, month, lastDate) => {
    expect(listMonthWeeks(month, 1).flat().filter(Boolean).at(-1)).toBe(lastDate);
  });
});

describe('shiftMonth', () => {
  it('crosses the start of a year', () => {
    expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  });
});

describe('listEntries', () => {
  it('lists the newest month first', () => {
    const december = createJournalEntry('2026-12-31');
    const january = createJournalEntry('2027-01-01');

    expect(listEntries({ '2026-12': [december], '2027-01': [january] })).toEqual([
      january,
      december,
    ]);
  });
});

describe('canLogDate', () => {
  it.each([
    ['today', '2027-01-10', true],
    ['a future date', '2027-01-12', false],
    ['a future date that has an entry', '2027-01-11', true],
  ])('decides for %s', (_description, date, expected) => {
    const entriesByMonth = { '2027-01': [createJournalEntry('2027-01-11')] };

    expect(canLogDate(entriesByMonth, date, '2027-01-10')).toBe(expected);
  });
});

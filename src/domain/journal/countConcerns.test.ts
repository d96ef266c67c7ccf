import { createDailyEntries, createJournalEntry } from '../../../test/createJournalEntry';
import { countConcerns } from './countConcerns';

const TODAY = '2027-01-30';

describe('countConcerns', () => {
  it('lists the logged concerns, most frequent first', () => {
    const entries = createDailyEntries('2027-01-10', [
      { concerns: ['breakouts', 'redness'] },
      { concerns: ['redness'] },
    ]);

    expect(countConcerns(entries, TODAY)).toEqual([
      { concern: 'redness', dayCount: 2 },
      { concern: 'breakouts', dayCount: 1 },
    ]);
  });

  it('counts only the last 30 days', () => {
    const entries = ['2026-12-31', '2027-01-01', TODAY, '2027-01-31'].map((date) =>
      createJournalEntry(date, { concerns: ['dryness'] }),
    );

    expect(countConcerns(entries, TODAY)).toEqual([{ concern: 'dryness', dayCount: 2 }]);
  });
});

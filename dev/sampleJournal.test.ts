import * as v from 'valibot';

import { getWeekday } from '@/domain/calendar/localDate';
import { JournalEntrySchema } from '@/domain/journal/journalEntry';

import { createProduct } from '../test/createProduct';
import { createSampleJournal } from './sampleJournal';

const options = {
  products: [createProduct({ name: 'Sunday mask', weekdays: [0] })],
  lastDate: '2027-01-10',
  dayCount: 365,
};

describe('createSampleJournal', () => {
  it('creates a valid entry for every day of a year', () => {
    const entries = createSampleJournal(options);

    expect(v.parse(v.array(JournalEntrySchema), entries)).toHaveLength(365);
  });

  it('lists a product only on its weekdays', () => {
    const weekdays = createSampleJournal(options)
      .filter((entry) => entry.productIds.length > 0)
      .map((entry) => getWeekday(entry.date));

    expect(new Set(weekdays)).toEqual(new Set([0]));
  });

  it('gives every note the requested length', () => {
    const entries = createSampleJournal({ ...options, noteLength: 500 });

    expect(new Set(entries.map((entry) => entry.note?.length))).toEqual(new Set([500]));
  });
});

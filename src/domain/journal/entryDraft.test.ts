import { createJournalEntry } from '../../../test/createJournalEntry';
import { createProduct } from '../../../test/createProduct';
import { areDraftsEqual, buildEntry, createEntryDraft, type EntryDraft } from './entryDraft';
import type { JournalEntry } from './journalEntry';

const MONDAY = '2027-01-11';

describe('createEntryDraft', () => {
  const source = {
    date: MONDAY,
    savedEntry: undefined,
    skippedProductIds: [],
    products: [
      createProduct({ name: 'Night oil', category: 'oil', usage: 'pm' }),
      createProduct({ name: 'Sunscreen', category: 'sunscreen', usage: 'am' }),
      createProduct({ name: 'Wash', category: 'cleanser' }),
      createProduct({ name: 'Sunday mask', weekdays: [0] }),
      createProduct({ name: 'Paused serum', isPaused: true }),
    ],
  };

  it("pre-fills each product of the date's two routines once", () => {
    expect(createEntryDraft(source).productIds).toEqual(['Wash', 'Sunscreen', 'Night oil']);
  });

  it('omits skipped products', () => {
    const draft = createEntryDraft({ ...source, skippedProductIds: ['Night oil'] });

    expect(draft.productIds).toEqual(['Wash', 'Sunscreen']);
  });

  it('prefers the saved entry to the routines', () => {
    const fields: Partial<JournalEntry> = {
      rating: 2,
      concerns: ['redness'],
      note: 'Stung',
      productIds: ['Old toner'],
    };
    const savedEntry = createJournalEntry(MONDAY, fields);

    expect(createEntryDraft({ ...source, savedEntry })).toEqual(fields);
  });
});

const DRAFT: EntryDraft = { rating: 4, concerns: [], note: '', productIds: ['wash', 'cream'] };

describe('areDraftsEqual', () => {
  it('ignores the order of products', () => {
    expect(areDraftsEqual(DRAFT, { ...DRAFT, productIds: ['cream', 'wash'] })).toBe(true);
  });

  it.each<Partial<EntryDraft>>([
    { rating: 5 },
    { concerns: ['dryness'] },
    { note: 'Tight' },
    { productIds: ['wash', 'oil'] },
  ])('detects the change %j', (changes) => {
    expect(areDraftsEqual(DRAFT, { ...DRAFT, ...changes })).toBe(false);
  });
});

describe('buildEntry', () => {
  const identity = { id: 'id-1', date: MONDAY };

  it('requires a rating', () => {
    expect(buildEntry({ ...DRAFT, rating: null }, identity)).toBeNull();
  });

  it.each([
    [500, true],
    [501, false],
  ])('with a note of %i characters, succeeds: %s', (noteLength, expected) => {
    const entry = buildEntry({ ...DRAFT, note: 'a'.repeat(noteLength) }, identity);

    expect(entry !== null).toBe(expected);
  });

  it('omits a blank note', () => {
    expect(buildEntry({ ...DRAFT, note: ' \n' }, identity)).not.toHaveProperty('note');
  });

  it('trims the note', () => {
    expect(buildEntry({ ...DRAFT, note: ' Calm ' }, identity)?.note).toBe('Calm');
  });
});

import { createJournalEntry } from '../../../test/createJournalEntry';
import { createProduct } from '../../../test/createProduct';
import {
  type AppliedRoutine,
  areDraftsEqual,
  buildEntry,
  createEntryDraft,
  type EntryDraft,
} from './entryDraft';
import type { JournalEntry } from './journalEntry';

const MONDAY = '2027-01-11';

describe('createEntryDraft', () => {
  const source = {
    date: MONDAY,
    savedEntry: undefined,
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

  it.each([
    ['includes a product created on the date', `${MONDAY}T23:30`, ['Toner']],
    ['omits a product created after the date', '2027-01-12T00:30', []],
  ])('%s', (_description, localCreationTime, expectedIds) => {
    const createdAt = new Date(localCreationTime).toISOString();
    const products = [createProduct({ name: 'Toner', createdAt })];

    expect(createEntryDraft({ ...source, products }).productIds).toEqual(expectedIds);
  });

  describe('after an evening run', () => {
    function listPrefilledIds(appliedIds: string[], savedIds?: string[]): string[] {
      const appliedRoutine: AppliedRoutine = { slot: 'pm', productIds: appliedIds };
      const savedEntry = savedIds && createJournalEntry(MONDAY, { productIds: savedIds });
      return createEntryDraft({ ...source, savedEntry, appliedRoutine }).productIds;
    }

    it('omits a skipped evening product', () => {
      expect(listPrefilledIds(['Wash'])).toEqual(['Wash', 'Sunscreen']);
    });

    it('keeps a skipped product that is in the morning routine', () => {
      expect(listPrefilledIds(['Night oil'])).toContain('Wash');
    });

    it('includes an applied product that is not scheduled on the date', () => {
      expect(listPrefilledIds(['Sunday mask'])).toContain('Sunday mask');
    });

    it('keeps a skipped product of the saved entry', () => {
      expect(listPrefilledIds([], ['Night oil'])).toEqual(['Night oil']);
    });

    it('adds the applied products to those of the saved entry', () => {
      expect(listPrefilledIds(['Night oil'], ['Wash'])).toEqual(['Wash', 'Night oil']);
    });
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

import { createProduct, createProductRecord } from '../../../test/createProduct';
import { createBlankRecord, hasDraftChanges, resolveDraft, validateProduct } from './productDraft';

const createNewDraft = (changes) => ({
  original: createBlankRecord('id', new Date(0)),
  isNew: true,
  changes,
});
const createEditDraft = (fields, changes) => ({
  original: createProductRecord({ name: 'Serum', ...fields }),
  isNew: false,
  changes,
});

describe('resolveDraft', () => {
  test('guesses the category of a new product from its name', () => {
    expect(resolveDraft(createNewDraft({ name: 'Rose Toner' })).category).toBe('toner');
  });

  test('prefers the chosen category to the guess', () => {
    expect(resolveDraft(createNewDraft({ name: 'Rose Toner', category: 'essence' })).category).toBe(
      'essence',
    );
  });

  test('keeps the category of a stored product that is renamed', () => {
    expect(resolveDraft(createEditDraft({}, { name: 'Rose Toner' })).category).toBe('serum');
  });

  test('locks a new product with a prescription active', () => {
    expect(
      resolveDraft(createNewDraft({ ingredientsText: 'Tretinoin 0.05%' })).isScheduleLocked,
    ).toBe(true);
  });

  test('locks a stored product that gains a prescription active', () => {
    expect(
      resolveDraft(createEditDraft({}, { ingredientsText: 'Tretinoin' })).isScheduleLocked,
    ).toBe(true);
  });

  test('lets the user unlock a prescription', () => {
    const draft = createNewDraft({ ingredientsText: 'Tretinoin', isScheduleLocked: false });

    expect(resolveDraft(draft).isScheduleLocked).toBe(false);
  });

  test('does not lock a prescription again that was saved unlocked', () => {
    const draft = createEditDraft({ ingredientsText: 'Tretinoin' }, { brand: 'Plainly' });

    expect(resolveDraft(draft).isScheduleLocked).toBe(false);
  });
});

describe('hasDraftChanges', () => {
  test('is true for a changed field', () => {
    expect(hasDraftChanges(createEditDraft({}, { weekdays: [1] }))).toBe(true);
  });

  test('is false for a field that was changed back', () => {
    expect(hasDraftChanges(createEditDraft({ weekdays: [1] }, { weekdays: [1] }))).toBe(false);
  });
});

describe('validateProduct', () => {
  test('returns an unchanged product as its stored record, without derived fields', () => {
    const fields = {
      name: 'Serum',
      ingredientsText: ' Retinol*\n',
      activeOverrides: { retinoid: false },
    };

    expect(validateProduct(createProduct(fields))).toEqual({ record: createProductRecord(fields) });
  });

  test('collapses the white space of a pasted name', () => {
    const { record } = validateProduct(createProductRecord({ name: ' Rose\u00a0\nToner ' }));

    expect(record.name).toBe('Rose Toner');
  });

  test('accepts a name of 80 characters', () => {
    expect(validateProduct(createProductRecord({ id: 'id', name: 'n'.repeat(80) }))).toHaveProperty(
      'record',
    );
  });

  test('refuses a name of 81 characters', () => {
    expect(validateProduct(createProductRecord({ id: 'id', name: 'n'.repeat(81) }))).toEqual({
      errors: { name: 'Keep the name to 80 characters.' },
    });
  });

  test('refuses more than 300 ingredients', () => {
    const ingredientsText = Array.from({ length: 301 }, (_, index) => `Extract ${index}`).join(
      ', ',
    );

    expect(validateProduct(createProductRecord({ name: 'Serum', ingredientsText }))).toEqual({
      errors: { ingredientsText: expect.stringContaining('300') },
    });
  });
});

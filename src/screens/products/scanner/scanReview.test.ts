import type { ParsedLabel } from './scanLabel';
import { addCapture, createReview, getKeptNames, renameItem, replaceItem } from './scanReview';

function createLabel(names: string[], droppedCount = 0): ParsedLabel {
  return {
    ingredients: names.map((name) => ({ name, rawText: name, isCorrected: false })),
    droppedCount,
  };
}

const CORRECTED_ITEM = {
  id: '0-0',
  name: 'Retinol',
  rawText: 'Retlnol',
  isCorrected: true,
  isKept: true,
};

describe('addCapture', () => {
  it('puts a capture of the start of the label first', () => {
    const review = createReview(createLabel(['Glycerin', 'Squalane', 'Retinol']));

    const merged = addCapture(review, createLabel(['Aqua', 'Glycerin', 'Squalane']));

    expect(getKeptNames(merged)).toEqual(['Aqua', 'Glycerin', 'Squalane', 'Retinol']);
  });

  it('leaves an item switched off when the next capture repeats it', () => {
    const review = createReview(createLabel(['Retinol', 'Squalane']));
    const editedReview = replaceItem(review, { ...CORRECTED_ITEM, isKept: false });

    const merged = addCapture(editedReview, createLabel(['Retinol', 'Squalane', 'Tocopherol']));

    expect(getKeptNames(merged)).toEqual(['Squalane', 'Tocopherol']);
  });

  it('gives each item a unique id', () => {
    const merged = addCapture(createReview(createLabel(['Aqua'])), createLabel(['Retinol']));

    expect(new Set(merged.items.map((item) => item.id)).size).toBe(2);
  });

  it('counts only new ingredients in addedCount', () => {
    const review = createReview(createLabel(['Aqua', 'Glycerin', 'Squalane']));

    expect(addCapture(review, createLabel(['Glycerin', 'Squalane', 'Retinol'])).addedCount).toBe(1);
  });

  it('sums droppedCount over the captures', () => {
    const review = createReview(createLabel(['Aqua'], 1));

    expect(addCapture(review, createLabel(['Retinol'], 2)).droppedCount).toBe(3);
  });

  it('keeps isOrderUnknown after a later capture that overlaps', () => {
    const review = createReview(createLabel(['Aqua', 'Glycerin']));
    const unorderedReview = addCapture(review, createLabel(['Retinol', 'Squalane']));

    const merged = addCapture(unorderedReview, createLabel(['Retinol', 'Squalane', 'Tocopherol']));

    expect(merged.isOrderUnknown).toBe(true);
  });
});

describe('renameItem', () => {
  it('clears isCorrected when the name changes', () => {
    expect(renameItem(CORRECTED_ITEM, 'Retinal')).toMatchObject({
      name: 'Retinal',
      isCorrected: false,
    });
  });

  it('keeps isCorrected when the name is unchanged', () => {
    expect(renameItem(CORRECTED_ITEM, 'Retinol').isCorrected).toBe(true);
  });
});

import * as fc from 'fast-check';

import { mergeCaptures } from './mergeCaptures';

function mergeNames(first: string[], second: string[]) {
  const createItems = (names: string[]) => names.map((name) => ({ name }));
  const { ingredients, isOrderUnknown } = mergeCaptures(createItems(first), createItems(second));
  return { names: ingredients.map(({ name }) => name), isOrderUnknown };
}

test('any two overlapping parts of a label merge into the label, in either order', () => {
  const label = Array.from({ length: 12 }, (_, index) => `PEG-${index}`);
  const indexArbitrary = fc.nat(label.length - 1);
  fc.assert(
    fc.property(indexArbitrary, indexArbitrary, (a, b) => {
      const [start, end] = [label.slice(0, Math.max(a, b) + 1), label.slice(Math.min(a, b))];
      expect(mergeNames(start, end)).toEqual({ names: label, isOrderUnknown: false });
      expect(mergeNames(end, start)).toEqual({ names: label, isOrderUnknown: false });
    }),
  );
});

test('inserts an entry that the first capture missed', () => {
  expect(mergeNames(['Aqua', 'Mica'], ['Aqua', 'Urea', 'Mica']).names).toEqual([
    'Aqua',
    'Urea',
    'Mica',
  ]);
});

test('ignores case, punctuation and translations of water when comparing', () => {
  expect(mergeNames(['Aqua (Water)', 'Alcohol Denat.'], ['WATER', 'ALCOHOL DENAT']).names).toEqual([
    'Aqua (Water)',
    'Alcohol Denat.',
  ]);
});

test('keeps different names in another script apart', () => {
  expect(mergeNames(['정제수'], ['글리세린']).names).toHaveLength(2);
});

test('the order is unknown without an overlap', () => {
  expect(mergeNames(['Aqua'], ['Mica'])).toEqual({ names: ['Aqua', 'Mica'], isOrderUnknown: true });
});

test('the order is unknown when the captures disagree on it', () => {
  expect(mergeNames(['Aqua', 'Mica'], ['Mica', 'Aqua']).isOrderUnknown).toBe(true);
});

test('the order is known when one capture is empty', () => {
  expect(mergeNames([], ['Mica'])).toEqual({ names: ['Mica'], isOrderUnknown: false });
});

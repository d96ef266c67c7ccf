import * as fc from 'fast-check';

import { createRecognizedLine } from '../../../test/createRecognizedLine';
import { arrangeInReadingOrder } from './arrangeInReadingOrder';
import type { Point, RecognizedLine } from './RecognizedLine';

function rotateLines(lines: RecognizedLine[], degrees: number): RecognizedLine[] {
  const angle = (degrees * Math.PI) / 180;
  const rotatePoint = ({ x, y }: Point): Point => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  });
  return lines.map((line) => ({
    text: line.text,
    topLeft: rotatePoint(line.topLeft),
    topRight: rotatePoint(line.topRight),
    bottomRight: rotatePoint(line.bottomRight),
    bottomLeft: rotatePoint(line.bottomLeft),
  }));
}

function createColumn(texts: string[], left: number): RecognizedLine[] {
  return texts.map((text, index) =>
    createRecognizedLine(text, { left, top: index * 24, width: 200 }),
  );
}

const LABEL_LINES = [
  createRecognizedLine('Ingredients: Aqua, Glycerin,', { left: 0, top: 0, width: 600 }),
  createRecognizedLine('Glycolic', { left: 0, top: 24, width: 280 }),
  createRecognizedLine('Acid, Squalane,', { left: 300, top: 26, width: 300 }),
  createRecognizedLine('Retinol', { left: 0, top: 48, width: 90 }),
];
const LABEL_ROWS = ['Ingredients: Aqua, Glycerin,', 'Glycolic Acid, Squalane,', 'Retinol'];

describe('arrangeInReadingOrder', () => {
  it('returns no rows for no lines', () => {
    expect(arrangeInReadingOrder([])).toEqual([]);
  });

  it('orders rows from top to bottom', () => {
    const lines = createColumn(['Aqua,', 'Glycerin,', 'Retinol'], 0).reverse();

    expect(arrangeInReadingOrder(lines)).toEqual(['Aqua,', 'Glycerin,', 'Retinol']);
  });

  it('joins a split row from left to right when its right part is higher', () => {
    const lines = [
      createRecognizedLine('Acid', { left: 220, top: 96, width: 100 }),
      createRecognizedLine('Glycolic', { left: 0, top: 100, width: 200 }),
    ];

    expect(arrangeInReadingOrder(lines)).toEqual(['Glycolic Acid']);
  });

  it('keeps tightly spaced rows apart when their boxes overlap', () => {
    const lines = [
      createRecognizedLine('Aqua,', { left: 0, top: 0, width: 200 }),
      createRecognizedLine('Retinol', { left: 0, top: 9, width: 200 }),
    ];

    expect(arrangeInReadingOrder(lines)).toEqual(['Aqua,', 'Retinol']);
  });

  it('returns the same rows at any rotation and in any input order', () => {
    const shuffledLines = fc.shuffledSubarray(LABEL_LINES, { minLength: LABEL_LINES.length });

    fc.assert(
      fc.property(shuffledLines, fc.integer({ min: -180, max: 180 }), (lines, degrees) => {
        expect(arrangeInReadingOrder(rotateLines(lines, degrees))).toEqual(LABEL_ROWS);
      }),
    );
  });

  it('follows rows that curve by more than the row spacing', () => {
    const createCurvedRow = (name: string, top: number): RecognizedLine[] => [
      createRecognizedLine(`${name}1`, { left: 0, top, width: 190, slope: 0.2 }),
      createRecognizedLine(`${name}2`, { left: 200, top: top + 40, width: 190 }),
      createRecognizedLine(`${name}3`, { left: 400, top: top + 38, width: 190, slope: -0.2 }),
    ];
    const lines = [...createCurvedRow('b', 24), ...createCurvedRow('a', 0)];

    expect(arrangeInReadingOrder(lines)).toEqual(['a1 a2 a3', 'b1 b2 b3']);
  });

  it('keeps the rows intact beside a batch code printed sideways', () => {
    const batchCode = rotateLines(
      [createRecognizedLine('LOT 24B117', { left: 100, top: -700, width: 300 })],
      90,
    );

    expect(arrangeInReadingOrder([...batchCode, ...LABEL_LINES])).toEqual([
      ...LABEL_ROWS,
      'LOT 24B117',
    ]);
  });

  it('reads two columns one after the other', () => {
    const ingredientRows = ['Ingredients:', 'Aqua,', 'Glycerin,', 'Retinol'];
    const directionRows = ['Directions:', 'Apply', 'at', 'night.'];
    const lines = [...createColumn(directionRows, 300), ...createColumn(ingredientRows, 0)];

    expect(arrangeInReadingOrder(lines)).toEqual([...ingredientRows, ...directionRows]);
  });

  it('reads the cells of a short table row by row', () => {
    const lines = [
      ...createColumn(['Active ingredient', 'Adapalene 0.1%'], 0),
      ...createColumn(['Purpose', 'Acne treatment'], 400),
    ];

    expect(arrangeInReadingOrder(lines)).toEqual([
      'Active ingredient Purpose',
      'Adapalene 0.1% Acne treatment',
    ]);
  });
});

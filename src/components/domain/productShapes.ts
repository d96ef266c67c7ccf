import type { Category } from '@/domain/products/product';

export interface ShapePart {
  /** SVG path data, with the origin at the shape's top left corner. */
  path: string;
  fill: 'body' | 'cap' | 'collar' | 'label' | 'highlight';
}

export interface ProductShape {
  width: number;
  height: number;
  parts: ShapePart[];
}

type Bounds = [x: number, y: number, width: number, height: number];

function createRectangle(
  fill: ShapePart['fill'],
  [x, y, width, height]: Bounds,
  radius: number,
): ShapePart {
  const createCorner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const edges = [
    `h${innerWidth}${createCorner(1, 1)}`,
    `v${innerHeight}${createCorner(-1, 1)}`,
    `h${-innerWidth}${createCorner(-1, -1)}`,
    `v${-innerHeight}${createCorner(1, -1)}`,
  ];
  return { fill, path: `M${x + radius} ${y}${edges.join('')}z` };
}

function createCircle(fill: ShapePart['fill'], x: number, y: number, radius: number): ShapePart {
  return createRectangle(fill, [x - radius, y - radius, 2 * radius, 2 * radius], radius);
}

/** A paper label with two lines of print. */
function createLabel(bounds: Bounds): ShapePart[] {
  const [x, y, width, height] = bounds;
  const lineY = y + height * 0.3;
  return [
    createRectangle('label', bounds, 4),
    createRectangle('collar', [x + 4, lineY, width - 8, 2.4], 1.2),
    createRectangle('body', [x + 4, lineY + 5, (width - 8) * 0.6, 2.4], 1.2),
  ];
}

function createHighlight(x: number, y: number, height: number): ShapePart {
  return createRectangle('highlight', [x, y, 2.6, height], 1.3);
}

export const PRODUCT_SHAPES: Record<Category, ProductShape> = {
  cleanser: {
    width: 36,
    height: 82,
    parts: [
      createRectangle('cap', [15, 3, 6, 11], 1),
      createRectangle('cap', [11, 0, 23, 6], 3),
      createRectangle('collar', [10, 12, 16, 10], 2),
      createRectangle('body', [0, 20, 36, 62], 11),
      createHighlight(3, 29, 38),
      ...createLabel([8, 41, 21, 22]),
    ],
  },
  toner: {
    width: 31,
    height: 84,
    parts: [
      createRectangle('cap', [6.5, 0, 18, 19], 4),
      createRectangle('body', [0, 16, 31, 68], 9),
      createHighlight(3, 25, 46),
      ...createLabel([7.5, 38, 18, 27]),
    ],
  },
  essence: {
    width: 36,
    height: 76,
    parts: [
      createRectangle('cap', [11, 0, 14, 16], 6),
      createRectangle('collar', [9, 13, 18, 6], 2),
      {
        fill: 'body',
        path: 'M12 18h12c3 8 12 12 12 24v25a9 9 0 0 1-9 9H9a9 9 0 0 1-9-9V42c0-12 9-16 12-24z',
      },
      createHighlight(3, 41, 25),
      ...createLabel([8, 44, 21, 20]),
    ],
  },
  serum: {
    width: 34,
    height: 72,
    parts: [
      createRectangle('cap', [12, 0, 10, 22], 5),
      createRectangle('collar', [8, 16, 18, 12], 2),
      createRectangle('body', [0, 26, 34, 46], 10),
      createHighlight(3, 34, 28),
      ...createLabel([8, 40, 19, 21]),
    ],
  },
  treatment: {
    width: 27,
    height: 78,
    parts: [
      createRectangle('cap', [7, 0, 13, 14], 3),
      createRectangle('cap', [16, 3, 9, 4], 2),
      createRectangle('body', [0, 16, 27, 62], 6),
      createRectangle('collar', [0, 12, 27, 11], 3),
      createHighlight(2.5, 28, 40),
      ...createLabel([6.5, 36, 16, 28]),
    ],
  },
  eye: {
    width: 24,
    height: 60,
    parts: [
      createRectangle('cap', [7, 44, 10, 16], 3),
      { fill: 'body', path: 'M0 3h24l-4.5 41a3 3 0 0 1-3 3h-9a3 3 0 0 1-3-3z' },
      createRectangle('collar', [0, 0, 24, 4], 1),
      { fill: 'label', path: 'M4.5 21q7.5-10 15 0q-7.5 10-15 0z' },
      createCircle('cap', 12, 21, 2.6),
    ],
  },
  moisturizer: {
    width: 50,
    height: 42,
    parts: [
      createRectangle('body', [0, 11, 50, 31], 11),
      createRectangle('cap', [1.5, 0, 47, 13], 4),
      createHighlight(4, 18, 16),
      ...createLabel([11, 19, 28, 16]),
    ],
  },
  oil: {
    width: 44,
    height: 68,
    parts: [
      createRectangle('cap', [17, 0, 10, 21], 5),
      createRectangle('collar', [14, 16, 16, 12], 2),
      createRectangle('body', [0, 26, 44, 42], 19),
      createHighlight(4.5, 40, 14),
      { fill: 'label', path: 'M22 35c5 7 8 10.5 8 15a8 8 0 0 1-16 0c0-4.5 3-8 8-15z' },
    ],
  },
  sunscreen: {
    width: 40,
    height: 76,
    parts: [
      { fill: 'body', path: 'M0 3h40l-7 59H7z' },
      createRectangle('collar', [0, 0, 40, 5], 1.5),
      createRectangle('cap', [8, 61, 24, 15], 4),
      createCircle('label', 20, 29, 10),
      createCircle('cap', 20, 29, 4.5),
    ],
  },
  mask: {
    width: 52,
    height: 48,
    parts: [
      { fill: 'body', path: 'M2 10h48l-4 31a8 8 0 0 1-8 7H14a8 8 0 0 1-8-7z' },
      createRectangle('cap', [0, 0, 52, 11], 4),
      createRectangle('label', [15, 17, 22, 25], 11),
      createRectangle('collar', [19, 26, 5, 2.6], 1.3),
      createRectangle('collar', [28, 26, 5, 2.6], 1.3),
      createRectangle('collar', [23, 34, 6, 2.4], 1.2),
    ],
  },
};

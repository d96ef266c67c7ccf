// Draws the PNG files in assets/ from the app's own product shapes.
import { chromium } from '@playwright/test';

import { PRODUCT_SHAPES, type ShapePart } from '@/components/domain/productShapes';
import type { Category } from '@/domain/products/product';
import { GRADIENTS } from '@/theme/colors';
import { ILLUSTRATION_COLORS, PRODUCT_TINTS, type ProductTint } from '@/theme/illustrationColors';

import { findChromium } from './findChromium';

type FillResolver = (part: ShapePart, tint: ProductTint) => string;

const [BLUE_TINT, , VIOLET_TINT, , PINK_TINT] = PRODUCT_TINTS;
/** Coordinates have their origin at the centre of the image. */
const SHELF_Y = 38;
const SHELF_PRODUCTS: { category: Category; tint: ProductTint; x: number }[] = [
  { category: 'toner', tint: BLUE_TINT, x: -64 },
  { category: 'serum', tint: VIOLET_TINT, x: -26.5 },
  { category: 'moisturizer', tint: PINK_TINT, x: 14 },
];

function drawShelf(resolveFill: FillResolver, boardColor: string): string {
  const products = SHELF_PRODUCTS.map(({ category, tint, x }) => {
    const { height, parts } = PRODUCT_SHAPES[category];
    const paths = parts.map((part) => `<path d="${part.path}" fill="${resolveFill(part, tint)}"/>`);
    return `<g transform="translate(${x} ${SHELF_Y - height})">${paths.join('')}</g>`;
  });
  return `${products.join('')}<rect x="-72" y="${SHELF_Y}" width="144" height="8" rx="4" fill="${boardColor}"/>`;
}

const colorShelf = drawShelf(
  (part, tint) => ({ ...ILLUSTRATION_COLORS, ...tint })[part.fill],
  ILLUSTRATION_COLORS.shelf.dark,
);

/** Android reads only the alpha channel of these icons, so the labels are cut out. */
const silhouette = `
  <mask id="shelf">${drawShelf((part) => (part.fill === 'label' ? 'black' : 'white'), 'white')}</mask>
  <rect x="-80" y="-80" width="160" height="160" fill="white" mask="url(#shelf)"/>`;

const [skyTopColor, skyBottomColor] = GRADIENTS.light.morningSky;
const sky = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${skyTopColor}"/><stop offset="1" stop-color="${skyBottomColor}"/>
  </linearGradient>
  <rect x="-100" y="-100" width="200" height="200" fill="url(#sky)"/>
  <circle cx="42" cy="-38" r="27" fill="${ILLUSTRATION_COLORS.sunHalo}"/>
  <circle cx="42" cy="-38" r="19" fill="${ILLUSTRATION_COLORS.sun}"/>`;

/** `viewSize` sets the margin: an adaptive icon keeps its content inside the middle 61%. */
const IMAGES = [
  {
    name: 'icon',
    pixelSize: 1024,
    viewSize: 180,
    content: `${sky}<g transform="translate(0 10)">${colorShelf}</g>`,
  },
  { name: 'adaptive-icon', pixelSize: 1024, viewSize: 280, content: colorShelf },
  { name: 'monochrome-icon', pixelSize: 1024, viewSize: 280, content: silhouette },
  { name: 'notification-icon', pixelSize: 96, viewSize: 150, content: silhouette },
  { name: 'splash-icon', pixelSize: 1024, viewSize: 190, content: colorShelf },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, pixelSize, viewSize, content } of IMAGES) {
    const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void renderIcons();

import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Category } from '@/domain/products/product';
import { ILLUSTRATION_COLORS, PRODUCT_TINTS, type ProductTint } from '@/theme/illustrationColors';

import { PRODUCT_SHAPES } from './productShapes';

/** Returns the same tint for `productId` on every screen and after every launch. */
export function getProductTint(productId: string): ProductTint {
  const codeSum = Array.from(productId).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return PRODUCT_TINTS[codeSum % PRODUCT_TINTS.length] ?? PRODUCT_TINTS[0];
}

interface ProductDrawingProps {
  category: Category;
  tint: ProductTint;
  x?: number;
  y?: number;
}

/** One container, for use inside an Svg. */
export function ProductDrawing({
  category,
  tint,
  x = 0,
  y = 0,
}: ProductDrawingProps): ReactElement {
  const fills = { ...ILLUSTRATION_COLORS, ...tint };
  return (
    <G transform={`translate(${x} ${y})`}>
      {PRODUCT_SHAPES[category].parts.map(({ path, fill }) => (
        <Path key={path} d={path} fill={fills[fill]} />
      ))}
    </G>
  );
}

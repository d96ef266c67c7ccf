import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { ProductSummary } from '@/domain/products/product';
import { PLACEHOLDER_TINT } from '@/theme/illustrationColors';

import { getProductTint, ProductDrawing } from './ProductDrawing';
import { PRODUCT_SHAPES } from './productShapes';

const TALLEST_SHAPE_HEIGHT = 84;
const PRODUCT_GAP = 18;
/** More containers than this are too small to tell apart. */
const MAX_PRODUCT_COUNT = 16;

interface ProductShelfProps {
  products: readonly Pick<ProductSummary, 'id' | 'category'>[];
  height?: number;
  /** Draws grey outlines in place of tinted products. */
  isPlaceholder?: boolean;
}

/** Draws products side by side on one baseline, scaled down to fit the available width. */
export function ProductShelf({
  products,
  height = TALLEST_SHAPE_HEIGHT,
  isPlaceholder = false,
}: ProductShelfProps): ReactElement {
  const drawings: ReactElement[] = [];
  let shelfWidth = PRODUCT_GAP;
  for (const { id, category } of products.slice(0, MAX_PRODUCT_COUNT)) {
    const shape = PRODUCT_SHAPES[category];
    drawings.push(
      <ProductDrawing
        key={id}
        category={category}
        tint={isPlaceholder ? PLACEHOLDER_TINT : getProductTint(id)}
        x={shelfWidth}
        y={TALLEST_SHAPE_HEIGHT - shape.height}
      />,
    );
    shelfWidth += shape.width + PRODUCT_GAP;
  }
  return (
    <View aria-hidden style={{ opacity: isPlaceholder ? 0.5 : 1 }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${shelfWidth} ${TALLEST_SHAPE_HEIGHT}`}
        preserveAspectRatio="xMidYMax meet"
      >
        {drawings}
      </Svg>
    </View>
  );
}

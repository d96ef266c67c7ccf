import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { ProductSummary } from '@/domain/products/product';
import { useTheme } from '@/theme/theme';

import { getProductTint, ProductDrawing } from './ProductDrawing';
import { PRODUCT_SHAPES } from './productShapes';

interface ProductThumbnailProps {
  product: Pick<ProductSummary, 'id' | 'category'>;
  size?: number;
  /** False draws the container without its tile. */
  hasTile?: boolean;
}

export const ProductThumbnail = memo(function ProductThumbnail({
  product,
  size = 44,
  hasTile = true,
}: ProductThumbnailProps): ReactElement {
  const { colors, scheme } = useTheme();
  const tint = getProductTint(product.id);
  const { width, height } = PRODUCT_SHAPES[product.category];
  // Wide jars get a larger margin, so that they look as heavy as tall bottles.
  const side = Math.max(height, width * 1.35) * (hasTile ? 1.35 : 1);
  const tileColor = scheme === 'light' ? tint.tile : colors.surfaceMuted;
  return (
    <View aria-hidden style={hasTile && { borderRadius: size * 0.28, backgroundColor: tileColor }}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <ProductDrawing
          category={product.category}
          tint={tint}
          x={(side - width) / 2}
          y={(side - height) / 2}
        />
      </Svg>
    </View>
  );
});

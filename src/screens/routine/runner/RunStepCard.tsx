import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import type { ProductSummary } from '@/domain/products/product';
import { RADII, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface RunStepCardProps {
  product: ProductSummary;
  caption: string;
  trailing?: ReactNode;
}

export function RunStepCard({ product, caption, trailing }: RunStepCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <ProductThumbnail product={product} />
      <View style={styles.text}>
        <AppText variant="caption" color="textOnSky">
          {caption}
        </AppText>
        <AppText variant="heading">{product.name}</AppText>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceTranslucent,
  },
  text: { flex: 1 },
}));

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { SPACING } from '@/theme/metrics';
import { useLargeText } from '@/theme/useLargeText';

import type { JournalProduct } from './useJournalProducts';

interface ProductRowProps {
  product: JournalProduct;
  isCompact?: boolean;
  trailing?: ReactNode;
  /** Lines below the name. */
  children?: ReactNode;
}

/** A product inside a "list" Card. */
export function ProductRow({
  product,
  isCompact = false,
  trailing,
  children,
}: ProductRowProps): ReactElement {
  const isLargeText = useLargeText();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {!isLargeText && <ProductThumbnail product={product} size={isCompact ? 36 : 44} />}
      <View style={styles.text}>
        <AppText variant={isCompact ? 'body' : 'bodyStrong'}>
          {product.name}
          {product.isDeleted && <AppText color="textSecondary"> (deleted)</AppText>}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  compactRow: { paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProductShelf } from '@/components/domain/ProductShelf';
import { DIAGONAL_GRADIENT, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

/** Consecutive ids give each container a different tint. */
const ILLUSTRATED_PRODUCTS = (
  ['cleanser', 'toner', 'serum', 'oil', 'moisturizer', 'sunscreen'] as const
).map((category, index) => ({ id: String(index), category }));

export function UpgradeIllustration(): ReactElement {
  const { gradients } = useTheme();
  return (
    <LinearGradient colors={gradients.tile} {...DIAGONAL_GRADIENT} style={styles.frame}>
      <ProductShelf products={ILLUSTRATED_PRODUCTS} height={72} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  // The horizontal padding clears the sheet's Close button.
  frame: {
    paddingTop: SPACING.lg,
    paddingHorizontal: MIN_TOUCH_SIZE - SPACING.md,
    borderRadius: RADII.row,
  },
});

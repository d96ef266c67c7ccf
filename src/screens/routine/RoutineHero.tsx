import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProductShelf } from '@/components/domain/ProductShelf';
import type { Product, Slot } from '@/domain/products/product';
import { ILLUSTRATION_COLORS } from '@/theme/illustrationColors';
import { GUTTER, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { SkyScenery } from './SkyScenery';

const PLACEHOLDER_PRODUCTS = [
  { id: 'cleanser', category: 'cleanser' },
  { id: 'serum', category: 'serum' },
  { id: 'moisturizer', category: 'moisturizer' },
] as const;

interface RoutineHeroProps {
  slot: Slot;
  products: Product[];
}

/** The routine's products on a shelf, in layering order, under the slot's sky. */
export function RoutineHero({ slot, products }: RoutineHeroProps): ReactElement {
  const styles = useStyles();
  const isEmpty = products.length === 0;
  return (
    <View aria-hidden style={styles.hero}>
      <SkyScenery slot={slot} />
      <View style={styles.shelf}>
        <ProductShelf
          products={isEmpty ? PLACEHOLDER_PRODUCTS : products}
          isPlaceholder={isEmpty}
        />
        <View style={styles.board} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ scheme, shadows }) => ({
  hero: {
    justifyContent: 'flex-end',
    height: 140,
    marginTop: -SPACING.xs,
    marginHorizontal: -GUTTER,
  },
  shelf: { paddingHorizontal: GUTTER + SPACING.lg, paddingBottom: SPACING.xs },
  board: {
    height: 8,
    borderRadius: 4,
    backgroundColor: ILLUSTRATION_COLORS.shelf[scheme],
    boxShadow: shadows.shelf,
  },
}));

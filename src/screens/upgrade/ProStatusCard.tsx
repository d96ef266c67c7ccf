import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { FREE_PRODUCT_LIMIT } from '@/domain/entitlement/proAccess';
import { useEntitlementStore, useProductStore, useUpgradeStore } from '@/store/appContext';
import { DIAGONAL_GRADIENT, RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { useLargeText } from '@/theme/useLargeText';

/** On a narrower window the icon would wrap the plan's name. */
const MIN_WIDTH_WITH_ICON = 360;

function describeFreePlan(productCount: number, isPurchasePending: boolean): string {
  if (isPurchasePending) return 'Pro payment pending';
  if (productCount > FREE_PRODUCT_LIMIT)
    return `${productCount} products, limit ${FREE_PRODUCT_LIMIT}`;
  return `${productCount} of ${FREE_PRODUCT_LIMIT} products`;
}

export function ProStatusCard(): ReactElement {
  const { gradients } = useTheme();
  const isLargeText = useLargeText();
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON;
  const isPro = useEntitlementStore((state) => state.entitlement.isPro);
  const isPurchasePending = useEntitlementStore((state) => state.isPurchasePending);
  const productCount = useProductStore((state) => state.products.length);
  const openSheet = useUpgradeStore((state) => state.openSheet);
  return (
    <LinearGradient
      colors={gradients.primary}
      {...DIAGONAL_GRADIENT}
      style={[styles.card, !isLargeText && styles.row]}
    >
      <View style={[styles.row, styles.status]}>
        {hasIcon && <Icon name="sparkles" size={28} color="onFill" />}
        <View accessible style={styles.text}>
          <AppText variant="heading" color="onFill">
            {isPro ? 'Dewlayer Pro' : 'Dewlayer Free'}
          </AppText>
          <AppText variant="caption" color="onFill">
            {isPro ? 'Everything is unlocked' : describeFreePlan(productCount, isPurchasePending)}
          </AppText>
        </View>
        {isPro && <Icon name="checkmark-circle" size={28} color="onFill" />}
      </View>
      {!isPro && <Button label="Upgrade" variant="inverse" size="small" onPress={openSheet} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  status: { flexGrow: 1, flexShrink: 1, gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});

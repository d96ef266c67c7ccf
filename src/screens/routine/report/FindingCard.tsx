import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Tag } from '@/components/base/Tag';
import { WrappingRow } from '@/components/base/WrappingRow';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import type { Finding } from '@/domain/interactions/findInteractions';
import type { Evidence } from '@/domain/interactions/interactionRule';
import type { Product } from '@/domain/products/product';
import { SPACING } from '@/theme/metrics';

import { formatActivePair } from '../describeRoutine';

const EVIDENCE_LABELS: Record<Evidence, string> = {
  label: 'Drug label',
  study: 'Study',
  practice: 'Common practice',
};

interface FindingCardProps {
  finding: Finding;
  products: Product[];
  /** True for a warning that a trace amount would have raised. */
  isTrace: boolean;
  onFixWeek: () => void;
}

export function FindingCard({
  finding,
  products,
  isTrace,
  onFixWeek,
}: FindingCardProps): ReactElement {
  const { rule, isRinsedOff } = finding;
  return (
    <Card>
      <WrappingRow gap={6}>
        <AppText variant="heading" style={styles.title}>
          {formatActivePair(rule)}
        </AppText>
        {isTrace && (
          <Tag label={`${LEVEL_STYLES[rule.level].label} at full strength`} tone="neutral" />
        )}
        {isRinsedOff && <Tag label="Rinsed off" />}
      </WrappingRow>
      <WrappingRow>
        {products.map((product) => (
          <View key={product.id} style={styles.product}>
            <ProductThumbnail product={product} size={32} />
            <AppText variant="caption" numberOfLines={2} style={styles.productName}>
              {product.name}
            </AppText>
          </View>
        ))}
      </WrappingRow>
      <View style={styles.explanation}>
        <AppText>{rule.note}</AppText>
        <AppText variant="caption" color="textSecondary">
          Evidence: {EVIDENCE_LABELS[rule.evidence]}
        </AppText>
      </View>
      {!isTrace && <Banner tone={rule.level} icon="bulb-outline" message={rule.advice} />}
      {!isTrace && rule.level === 'avoid' && (
        <Button
          label="Fix my week"
          icon="color-wand"
          variant="secondary"
          size="small"
          onPress={onFixWeek}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  product: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
  },
  productName: { flexShrink: 1 },
  explanation: { gap: SPACING.xs },
});

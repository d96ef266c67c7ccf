import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Tag, type TagProps } from '@/components/base/Tag';
import { WrappingRow } from '@/components/base/WrappingRow';
import { formatProductType } from '@/components/domain/productLabels';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import type { RoutineStep } from '@/domain/routine/buildRoutineSteps';
import { formatWait } from '@/domain/routine/formatWait';
import { SPACING } from '@/theme/metrics';

interface StepCardProps {
  step: RoutineStep;
  stepNumber: number;
  tags: TagProps[];
  onPress: () => void;
}

export function StepCard({ step, stepNumber, tags, onPress }: StepCardProps): ReactElement {
  const { product, waitSec } = step;
  const labelParts = [
    `Step ${stepNumber}: ${product.name}`,
    formatProductType(product),
    ...tags.map(({ label }) => label),
    waitSec > 0 ? `then wait ${formatWait(waitSec)}` : 'no wait',
  ];
  return (
    <Card variant="row" accessibilityLabel={labelParts.join(', ')} onPress={onPress}>
      <AppText variant="bodyStrong" color="textSecondary" align="center" style={styles.number}>
        {stepNumber}
      </AppText>
      <ProductThumbnail product={product} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {product.name}
        </AppText>
        <WrappingRow gap={0} style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {formatProductType(product)}
          </AppText>
          {waitSec > 0 && (
            <View style={styles.wait}>
              <Icon name="timer-outline" size={14} color="textSecondary" />
              <AppText variant="label" color="textSecondary">
                {formatWait(waitSec)}
              </AppText>
            </View>
          )}
        </WrappingRow>
        {tags.length > 0 && (
          <WrappingRow gap={SPACING.xs} style={styles.tags}>
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </WrappingRow>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: SPACING.lg },
  text: { flex: 1, gap: 1 },
  details: { justifyContent: 'space-between', columnGap: SPACING.sm },
  wait: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  tags: { paddingTop: SPACING.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import type { Weekday } from '@/domain/calendar/weekday';
import { isSunProtection } from '@/domain/ingredients/isSunProtection';
import type { Product } from '@/domain/products/product';
import type { UnresolvedFinding, UnresolvedReason } from '@/domain/schedule/resolveConflicts';
import { SPACING } from '@/theme/metrics';

import { formatActivePair } from '../describeRoutine';
import { formatRoutines } from './formatSchedule';

const EXPLANATIONS: Record<UnresolvedReason, { cause: string; nextStep: string }> = {
  needsPrescriber: {
    cause: 'These are two antibiotics, and different days won’t settle that.',
    nextStep: 'Ask your prescriber whether you need both.',
  },
  fixedSchedules: {
    cause: 'We never move sun protection or a product with locked days, so both stay put.',
    nextStep: 'If either was prescribed, ask your prescriber. Otherwise unlock or pause one.',
  },
  heldByAntibioticConflict: {
    cause: 'One of these also clashes with another antibiotic, so we leave its days as they are.',
    nextStep: 'Ask your prescriber about the antibiotics first, then plan your week again.',
  },
  noFreeRoutine: {
    cause: 'We found no free morning or night that suits either one, so we can’t keep them apart.',
    nextStep: 'Pause one that wasn’t prescribed, or ask your prescriber about a day off.',
  },
};

interface UnresolvedFindingCardProps {
  finding: UnresolvedFinding;
  firstWeekday: Weekday;
  onOpenProduct: (productId: string) => void;
}

export function UnresolvedFindingCard({
  finding: { rule, products, routines, reason },
  firstWeekday,
  onOpenProduct,
}: UnresolvedFindingCardProps): ReactElement {
  const { cause, nextStep } = EXPLANATIONS[reason];
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {formatActivePair(rule)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Still together {formatRoutines(routines, firstWeekday)}
        </AppText>
      </View>
      <View style={styles.products}>
        {products.map((product) => (
          <ProductLink key={product.id} product={product} onPress={onOpenProduct} />
        ))}
      </View>
      <AppText>{cause}</AppText>
      <Banner tone="avoid" icon="bulb-outline" message={nextStep} />
    </Card>
  );
}

interface ProductLinkProps {
  product: Product;
  onPress: (productId: string) => void;
}

function ProductLink({ product, onPress }: ProductLinkProps): ReactElement {
  const fixedLabel = getFixedLabel(product);
  return (
    <Touchable
      aria-label={`Edit ${product.name}${fixedLabel ? `, ${fixedLabel}` : ''}`}
      onPress={() => onPress(product.id)}
      style={styles.link}
    >
      <ProductThumbnail product={product} size={38} />
      <View style={styles.linkText}>
        <AppText variant="bodyStrong">{product.name}</AppText>
        {fixedLabel && (
          <AppText variant="caption" color="textSecondary">
            {fixedLabel}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

function getFixedLabel(product: Product): string | null {
  if (product.isScheduleLocked) return 'Days locked';
  return isSunProtection(product) ? 'Sun protection' : null;
}

const styles = StyleSheet.create({
  products: { gap: SPACING.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  linkText: { flex: 1 },
});

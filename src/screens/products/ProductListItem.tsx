import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Tag, type TagProps } from '@/components/base/Tag';
import { WrappingRow } from '@/components/base/WrappingRow';
import { formatProductType, SLOT_STYLES } from '@/components/domain/productLabels';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { UNCHECKED_TAG } from '@/components/domain/uncheckedLabels';
import { formatWeekdays, type Weekday, WEEKDAYS } from '@/domain/calendar/weekday';
import { getUncheckedReason } from '@/domain/ingredients/getUncheckedReason';
import type { Product } from '@/domain/products/product';
import { getProductSlots } from '@/domain/routine/getProductSlots';
import { formatCount } from '@/domain/text/formatCount';
import { GUTTER, SPACING } from '@/theme/metrics';
import { useNarrowLayout } from '@/theme/useNarrowLayout';

interface ProductListItemProps {
  product: Product;
  firstWeekday: Weekday;
  onOpen: (productId: string) => void;
}

export const ProductListItem = memo(function ProductListItem({
  product,
  firstWeekday,
  onOpen,
}: ProductListItemProps): ReactElement {
  const isNarrow = useNarrowLayout();
  const slotTags = getProductSlots(product).map((slot) => SLOT_STYLES[slot]);
  const statusTags = listStatusTags(product, firstWeekday);
  const inlineTags = isNarrow ? [...slotTags, ...statusTags] : statusTags;
  const ingredientCount = formatCount(product.ingredients.length, 'ingredient');
  const labelParts = [
    product.name,
    formatProductType(product),
    product.brand,
    ingredientCount,
    ...[...slotTags, ...statusTags].map(({ label }) => label),
  ];
  return (
    <Card
      variant="row"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(product.id)}
      style={styles.card}
    >
      <ProductThumbnail product={product} size={60} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {product.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatProductType(product)}
        </AppText>
        <View style={!isNarrow && styles.details}>
          {product.brand && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.brand}>
              {product.brand}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary" style={styles.ingredientCount}>
            {product.brand && !isNarrow ? `\u00a0· ${ingredientCount}` : ingredientCount}
          </AppText>
        </View>
        {inlineTags.length > 0 && (
          <WrappingRow gap={SPACING.xs} style={styles.inlineTags}>
            {inlineTags.map(renderTag)}
          </WrappingRow>
        )}
      </View>
      {!isNarrow && <View style={styles.slotTags}>{slotTags.map(renderTag)}</View>}
    </Card>
  );
});

function renderTag(tag: TagProps): ReactElement {
  return <Tag key={tag.label} {...tag} />;
}

function listStatusTags(product: Product, firstWeekday: Weekday): TagProps[] {
  const tags: TagProps[] = [];
  if (product.isPaused) tags.push({ label: 'Paused', tone: 'neutral', icon: 'pause' });
  if (product.weekdays.length < WEEKDAYS.length)
    tags.push({ label: formatWeekdays(product.weekdays, firstWeekday) });
  if (product.isScheduleLocked)
    tags.push({ label: 'Locked', tone: 'neutral', icon: 'lock-closed' });
  if (getUncheckedReason(product)) tags.push(UNCHECKED_TAG);
  return tags;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginBottom: 10 },
  text: { flex: 1, gap: 1 },
  details: { flexDirection: 'row' },
  brand: { flexShrink: 1 },
  ingredientCount: { flexShrink: 0 },
  inlineTags: { paddingTop: SPACING.xs },
  slotTags: { alignItems: 'flex-end', gap: 6 },
});

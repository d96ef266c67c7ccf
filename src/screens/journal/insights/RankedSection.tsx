import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { SectionTitle } from '@/components/base/SectionTitle';
import { Tag } from '@/components/base/Tag';
import type { ProductInsight } from '@/domain/journal/computeProductInsights';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';

import { ProductRow } from '../ProductRow';
import { useJournalProducts } from '../useJournalProducts';
import { describeDayGroup, formatDifference } from './insightText';

const DIRECTIONS = {
  positive: { title: 'Better days', icon: 'trending-up', color: 'synergy' },
  negative: { title: 'Worse days', icon: 'trending-down', color: 'avoid' },
} as const;

interface RankedSectionProps {
  direction: keyof typeof DIRECTIONS;
  insights: ProductInsight[];
}

export function RankedSection({ direction, insights }: RankedSectionProps): ReactElement | null {
  const getProduct = useJournalProducts();
  if (insights.length === 0) return null;

  return (
    <>
      <SectionTitle {...DIRECTIONS[direction]} />
      <Card variant="list">
        {insights.map((insight, index) => (
          <Fragment key={insight.productId}>
            {index > 0 && <Divider />}
            <View accessible>
              <ProductRow
                product={getProduct(insight.productId)}
                trailing={
                  <AppText
                    variant="title"
                    color={insight.couldBeChance ? 'textSecondary' : DIRECTIONS[direction].color}
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  >
                    {formatDifference(insight.ratingDifference)}
                  </AppText>
                }
              >
                <AppText variant="caption" color="textSecondary">
                  With: {describeDayGroup(insight.usedDays)}
                  {'\n'}Without: {describeDayGroup(insight.unusedDays)}
                </AppText>
                {insight.couldBeChance && (
                  <View style={styles.tag}>
                    <Tag label="Could be chance" />
                  </View>
                )}
              </ProductRow>
            </View>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  tag: { alignItems: 'flex-start', paddingTop: 2 },
});

import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { MessageState } from '@/components/state/MessageState';
import { computeProductInsights } from '@/domain/journal/computeProductInsights';
import { listEntries } from '@/domain/journal/journalCalendar';
import type { InsightView } from '@/domain/journal/listObservations';
import { useJournalStore, useProductStore } from '@/store/appContext';
import { SPACING } from '@/theme/metrics';

import { explainMissingRanking } from './insightText';
import { PendingSection } from './PendingSection';
import { RankedSection } from './RankedSection';

const VIEW_OPTIONS = [
  { value: 'sameDay', label: 'Same day' },
  { value: 'nextDay', label: 'Next day' },
] as const;

const VIEW_DESCRIPTIONS: Record<InsightView, string> = {
  sameDay: 'Your average rating on days with and without each product, out of 5 and rounded.',
  nextDay: 'Your average rating the day after, when evening products show their effect.',
};

function Note({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {children}
    </AppText>
  );
}

export function InsightsReport(): ReactElement {
  const [view, setView] = useState<InsightView>('sameDay');
  const entriesByMonth = useJournalStore((state) => state.entriesByMonth);
  const products = useProductStore((state) => state.products);
  const insights = useMemo(
    () =>
      computeProductInsights(listEntries(entriesByMonth), {
        view,
        currentProductIds: products.map((product) => product.id),
      }),
    [entriesByMonth, products, view],
  );
  const rankedInsights = [...insights.positiveInsights, ...insights.negativeInsights];

  if (products.length === 0 && insights.comparedProductCount === 0) {
    return (
      <MessageState
        icon="flask-outline"
        title="No products to compare"
        message="Add your products in the Products tab, then tick the ones you use in each entry."
      />
    );
  }

  return (
    <>
      <SegmentedControl
        label="Compare with"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      <Note>{VIEW_DESCRIPTIONS[view]}</Note>
      {rankedInsights.length === 0 && (
        <Card style={styles.explanation}>
          <MessageState icon="analytics-outline" {...explainMissingRanking(insights)} />
        </Card>
      )}
      <RankedSection direction="positive" insights={insights.positiveInsights} />
      <RankedSection direction="negative" insights={insights.negativeInsights} />
      {rankedInsights.some((insight) => insight.couldBeChance) && (
        <Note>
          “Could be chance” means that your ordinary ups and downs could explain the difference.
        </Note>
      )}
      <PendingSection pendingProducts={insights.pendingProducts} />
      <Note>
        These are patterns in your own entries. They don’t prove that a product is the cause. Don’t
        skip sunscreen or a prescription just to compare.
      </Note>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
  explanation: { paddingVertical: 0 },
});

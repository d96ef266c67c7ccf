import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/base/Card';
import { FeatureRow } from '@/components/base/FeatureRow';
import { Icon } from '@/components/base/Icon';
import { computeProductInsights } from '@/domain/journal/computeProductInsights';
import type { JournalEntry } from '@/domain/journal/journalEntry';

import { summarizeInsights } from '../insights/insightText';

interface InsightsLinkProps {
  entries: JournalEntry[];
  onPress: () => void;
}

export function InsightsLink({ entries, onPress }: InsightsLinkProps): ReactElement {
  // The summary reads the whole journal, so it is computed after the render that shows a save.
  const deferredEntries = useDeferredValue(entries);
  const summary = useMemo(
    () => summarizeInsights(computeProductInsights(deferredEntries)),
    [deferredEntries],
  );
  return (
    <Card variant="row" accessibilityLabel={`Insights, ${summary}`} onPress={onPress}>
      <View style={styles.feature}>
        <FeatureRow icon="analytics-outline" title="Insights" description={summary} />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  feature: { flex: 1 },
});

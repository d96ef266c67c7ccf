import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { ProgressBar } from '@/components/base/ProgressBar';
import { WrappingRow } from '@/components/base/WrappingRow';
import { TREND_DAY_COUNT } from '@/domain/journal/computeTrend';
import type { ConcernCount } from '@/domain/journal/countConcerns';
import { formatCount } from '@/domain/text/formatCount';
import { SPACING } from '@/theme/metrics';
import { useLargeText } from '@/theme/useLargeText';

import { CONCERN_LABELS } from '../journalLabels';

interface ConcernsCardProps {
  concernCounts: ConcernCount[];
  /** A full bar is a concern on every logged day. */
  loggedDayCount: number;
}

export function ConcernsCard({ concernCounts, loggedDayCount }: ConcernsCardProps): ReactElement {
  const isLargeText = useLargeText();
  return (
    <Card style={styles.card}>
      <WrappingRow style={styles.titleRow}>
        <AppText role="heading" variant="heading">
          Concerns
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Last {TREND_DAY_COUNT} days
        </AppText>
      </WrappingRow>
      {concernCounts.length === 0 && <AppText color="textSecondary">None logged.</AppText>}
      {concernCounts.map(({ concern, dayCount }) => (
        <View key={concern} style={isLargeText ? styles.stackedRow : styles.row}>
          <AppText style={!isLargeText && styles.name}>{CONCERN_LABELS[concern]}</AppText>
          <View style={!isLargeText && styles.bar}>
            <ProgressBar
              label={`Share of logged days with ${concern}`}
              fraction={dayCount / loggedDayCount}
            />
          </View>
          <AppText variant="caption" color="textSecondary" style={!isLargeText && styles.count}>
            {formatCount(dayCount, 'day')}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleRow: { justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: { gap: SPACING.xs },
  name: { width: 98 },
  bar: { flex: 1 },
  count: { width: 66, textAlign: 'right' },
});

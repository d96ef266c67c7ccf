import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconButton } from '@/components/base/IconButton';
import { Tag, type TagProps } from '@/components/base/Tag';
import { TrendChart } from '@/components/chart/TrendChart';
import type { LocalDate } from '@/domain/calendar/localDate';
import { listChartPoints, type Trend, type TrendPoint } from '@/domain/journal/computeTrend';
import { formatRelativeDate, formatShortDate } from '@/domain/journal/formatJournalDate';
import { SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';

import { RATING_LABELS } from '../journalLabels';
import { describeChange, summarizeTrend } from './trendText';

const TICKS = ([1, 3, 5] as const).map((rating) => ({
  rating,
  label: RATING_LABELS[rating].emoji,
}));

function describeTrend({ currentAverage, change }: Trend): TagProps {
  if (currentAverage === null) return { label: 'No entries in the last 7 days', tone: 'neutral' };
  return change ? describeChange(change) : { label: 'Too few days for a trend' };
}

function describeDay({ rating }: TrendPoint): TagProps {
  if (rating === null) return { label: 'Not logged that day', tone: 'neutral' };
  const { emoji, name } = RATING_LABELS[rating];
  return { label: `${emoji} ${name} that day` };
}

export function TrendCard({ trend, today }: { trend: Trend; today: LocalDate }): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const points = listChartPoints(trend);
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  const average = selectedPoint ? selectedPoint.average : trend.currentAverage;

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          7-day average{selectedPoint && ` · ${formatRelativeDate(selectedPoint.date, today)}`}
        </AppText>
        <View style={styles.figureRow}>
          <AppText
            variant="figure"
            color={average === null ? 'textSecondary' : 'accent'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {average?.toFixed(1) ?? '–'}
          </AppText>
          <View style={styles.tag}>
            <Tag {...(selectedPoint ? describeDay(selectedPoint) : describeTrend(trend))} />
          </View>
        </View>
      </View>
      <TrendChart
        points={points}
        ticks={TICKS}
        summary={summarizeTrend(trend)}
        startLabel={formatShortDate(points[0]?.date ?? today)}
        endLabel="Today"
        hint="Each entry adds to the line"
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
      {selectedPoint && (
        <IconButton
          icon="close"
          label="Show the latest average"
          color="textSecondary"
          onPress={() => setSelectedIndex(null)}
          style={styles.clearButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  caption: { paddingRight: SPACING.xxxl },
  figureRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tag: { flexShrink: 1 },
  clearButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});

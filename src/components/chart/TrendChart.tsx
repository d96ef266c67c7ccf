import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';

import { AppText } from '../base/AppText';
import { findNearestIndex, getRatingY, PLOT_HEIGHT } from './chartScale';
import { TrendPlot, type TrendPlotProps } from './TrendPlot';

const AXIS_LABEL_SIZE = 22;

interface TrendChartProps extends Omit<TrendPlotProps, 'width'> {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  startLabel: string;
  endLabel: string;
  /** Shown inside the plot while it has too few averages for a line. */
  hint: string;
  onSelectIndex: (index: number) => void;
}

/** An area chart of averages with ratings as dots. A tap or a sideways drag selects a point. */
export function TrendChart({
  summary,
  startLabel,
  endLabel,
  hint,
  onSelectIndex,
  ...plotProps
}: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const hasLine = plotProps.points.filter((point) => point.average !== null).length > 1;

  function selectNearestPoint({ x }: { x: number }): void {
    onSelectIndex(findNearestIndex(x, plotProps.points.length, width));
  }

  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).onStart(selectNearestPoint),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SPACING.sm, SPACING.sm])
      .failOffsetY([-SPACING.md, SPACING.md])
      .onUpdate(selectNearestPoint),
  );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.ratingAxis}>
        {plotProps.ticks.map(({ rating, label }) => (
          <AppText
            key={rating}
            allowFontScaling={false}
            style={[styles.tickLabel, { top: getRatingY(rating) - AXIS_LABEL_SIZE / 2 }]}
          >
            {label}
          </AppText>
        ))}
      </View>
      <View style={styles.plotColumn}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.plot}
          >
            {width > 0 && <TrendPlot width={width} {...plotProps} />}
            {!hasLine && (
              <AppText
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.hint}
              >
                {hint}
              </AppText>
            )}
          </View>
        </GestureDetector>
        <View style={styles.dateAxis}>
          {[startLabel, endLabel].map((label) => (
            <AppText
              key={label}
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  ratingAxis: { width: AXIS_LABEL_SIZE },
  tickLabel: { position: 'absolute', lineHeight: AXIS_LABEL_SIZE },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  hint: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.xxxl },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});

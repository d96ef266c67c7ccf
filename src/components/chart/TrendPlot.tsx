import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { TrendPoint } from '@/domain/journal/computeTrend';
import { useTheme } from '@/theme/theme';

import { buildAreaPath, buildLinePath, type Coordinate, splitAtGaps } from './chartPaths';
import { BASELINE_Y, getPointX, getRatingY, PLOT_HEIGHT } from './chartScale';

const AREA_GRADIENT_ID = 'trend-area';

export interface TrendPlotProps {
  width: number;
  points: readonly TrendPoint[];
  /** The ratings that get a grid line. */
  ticks: readonly { rating: number; label: string }[];
  /** Null puts the marker on the last point, without a cursor. */
  selectedIndex: number | null;
}

export function TrendPlot({ width, points, ticks, selectedIndex }: TrendPlotProps): ReactElement {
  const { colors, gradients } = useTheme();
  const [areaColor, dotColor] = gradients.chart;

  function toCoordinate(rating: number | null, index: number): Coordinate | null {
    if (rating === null) return null;
    return { x: getPointX(index, points.length, width), y: getRatingY(rating) };
  }

  const dots = points.map(({ rating }, index) => toCoordinate(rating, index));
  const averages = points.map(({ average }, index) => toCoordinate(average, index));
  const runs = splitAtGaps(averages);
  const marker = averages.at(selectedIndex ?? -1);
  const cursorX = selectedIndex === null ? null : getPointX(selectedIndex, points.length, width);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient
          id={AREA_GRADIENT_ID}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={BASELINE_Y}
        >
          <Stop offset={0} stopColor={areaColor} stopOpacity={0.45} />
          <Stop offset={1} stopColor={areaColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={ticks.map(({ rating }) => `M0 ${getRatingY(rating)}H${width}`).join('')}
        stroke={colors.divider}
      />
      {runs.map((run, index) => (
        <Path key={index} d={buildAreaPath(run, BASELINE_Y)} fill={`url(#${AREA_GRADIENT_ID})`} />
      ))}
      {cursorX !== null && (
        <Line
          x1={cursorX}
          x2={cursorX}
          y1={0}
          y2={BASELINE_Y}
          stroke={colors.inputBorder}
          strokeDasharray="3 3"
        />
      )}
      {dots.map(
        (dot, index) =>
          dot && (
            <Circle
              key={index}
              cx={dot.x}
              cy={dot.y}
              r={index === selectedIndex ? 4.5 : 3}
              fill={dotColor}
            />
          ),
      )}
      {runs.map((run, index) => (
        <Path
          key={index}
          d={buildLinePath(run)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
      {marker && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={6}
          fill={colors.selectedFillAlternate}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
}

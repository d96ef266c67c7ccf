import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Slot } from '@/domain/products/product';
import { ILLUSTRATION_COLORS } from '@/theme/illustrationColors';
import { useTheme } from '@/theme/theme';

const STARS = [
  { cx: 26, cy: 44, r: 1.3 },
  { cx: 70, cy: 80, r: 0.9 },
  { cx: 104, cy: 20, r: 1.1 },
  { cx: 170, cy: 8, r: 1.4 },
  { cx: 218, cy: 34, r: 0.9 },
  { cx: 258, cy: 12, r: 1 },
  { cx: 372, cy: 14, r: 1 },
  { cx: 358, cy: 94, r: 1.4 },
];

/** The sun and clouds, or the moon and stars. It fills its parent. */
export function SkyScenery({ slot }: { slot: Slot }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 140"
      preserveAspectRatio="xMaxYMin slice"
      style={StyleSheet.absoluteFill}
    >
      {slot === 'am' ? <MorningScenery /> : <NightScenery />}
    </Svg>
  );
}

function MorningScenery(): ReactElement {
  const isDark = useTheme().scheme === 'dark';
  return (
    <G>
      <Circle
        cx={358}
        cy={43}
        r={42}
        fill={ILLUSTRATION_COLORS.sunHalo}
        opacity={isDark ? 0.1 : 0.4}
      />
      <Circle
        cx={358}
        cy={43}
        r={29}
        fill={ILLUSTRATION_COLORS.sunHalo}
        opacity={isDark ? 0.25 : 1}
      />
      <Circle cx={358} cy={43} r={22} fill={ILLUSTRATION_COLORS.sun} />
      <G fill={ILLUSTRATION_COLORS.cloud} opacity={isDark ? 0.16 : 0.65}>
        <Path d="M-2 24h26a12 12 0 0 1 12 11h13a9 9 0 0 1 0 18H-2z" />
        <Path d="M392 52h-24a10 10 0 0 0-10 9h-6a8 8 0 0 0 0 16h40z" />
      </G>
    </G>
  );
}

function NightScenery(): ReactElement {
  return (
    <G>
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={ILLUSTRATION_COLORS.star} opacity={0.85} />
      ))}
      <Circle cx={330} cy={41} r={40} fill={ILLUSTRATION_COLORS.moon} opacity={0.08} />
      <Path d="M334 18a23 23 0 1 0 18 32a20 20 0 0 1-18-32z" fill={ILLUSTRATION_COLORS.moon} />
    </G>
  );
}

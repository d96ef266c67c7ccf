import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_BOX_SIZE = 200;
const STROKE_WIDTH = 10;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Clockwise from the top. Rotating a Circle to start there would also rotate its gradient. */
const RING_PATH = `M ${CENTER} ${CENTER - RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

interface CountdownRingProps {
  size: number;
  /** The part of the ring that is filled, from 0 to 1. */
  fraction: number;
  /** The value of `fraction` one second from now. */
  nextFraction?: number;
  children: ReactNode;
}

/** Animates to `nextFraction` on the UI thread. With reduced motion it moves in steps. */
export function CountdownRing({
  size,
  fraction,
  nextFraction = fraction,
  children,
}: CountdownRingProps): ReactElement {
  const { colors, gradients } = useTheme();
  const gradientId = useId();
  const animatedFraction = useSharedValue(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));

  useEffect(() => {
    animatedFraction.set(withTiming(nextFraction, { duration: 1000, easing: Easing.linear }));
  }, [animatedFraction, nextFraction]);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={gradients.chart[0]} />
              <Stop offset="1" stopColor={gradients.chart[1]} />
            </LinearGradient>
          </Defs>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={CENTER - STROKE_WIDTH}
            fill={colors.surfaceTranslucent}
            opacity={0.4}
          />
          <Path
            d={RING_PATH}
            fill="none"
            stroke={colors.surfaceTranslucent}
            strokeWidth={STROKE_WIDTH}
          />
          {fraction > 0 && (
            <AnimatedPath
              d={RING_PATH}
              fill="none"
              stroke={`url(#${gradientId})`}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADII } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: { justifyContent: 'center' },
  track: { width: 48, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.selectedFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
}));

import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorRole } from '@/theme/colors';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles, useTheme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  trackColor?: ColorRole;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  trackColor = 'surfaceMuted',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const segmentPercentage = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentPercentage}%`, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View style={[styles.thumbFrame, { width: `${segmentPercentage}%` }, thumbPosition]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onThumb' : 'textPrimary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon name={option.icon} size={15} color={color} />}
            <AppText
              variant="bodyStrong"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.pill },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xs },
  thumb: {
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { gradients } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <LinearGradient
        colors={gradients.chart}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${percentage}%` }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 8, borderRadius: 4 },
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Slot } from '@/domain/products/product';
import { useTheme } from '@/theme/theme';

const SKY_HEIGHT = 300;

export function SkyBackground({ slot }: { slot: Slot }): ReactElement {
  const { colors, gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const sky = slot === 'am' ? gradients.morningSky : gradients.nightSky;
  return (
    <LinearGradient
      colors={[...sky, colors.background]}
      locations={[0, 0.68, 1]}
      style={[styles.sky, { height: insets.top + SKY_HEIGHT }]}
    />
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0 },
});

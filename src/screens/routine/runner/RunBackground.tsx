import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Slot } from '@/domain/products/product';
import { useTheme } from '@/theme/theme';

export function RunBackground({ slot }: { slot: Slot }): ReactElement {
  const { gradients } = useTheme();
  const colors = slot === 'am' ? gradients.morningSky : gradients.nightSky;
  return <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />;
}

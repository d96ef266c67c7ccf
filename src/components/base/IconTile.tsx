import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { DIAGONAL_GRADIENT } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorRole;
}

export function IconTile({ icon, size = 34, color }: IconTileProps): ReactElement {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients.tile}
      {...DIAGONAL_GRADIENT}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

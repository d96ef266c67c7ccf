import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

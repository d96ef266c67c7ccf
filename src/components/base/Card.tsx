import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** "row" lays its children out side by side. "list" leaves the vertical padding to its rows. */
  variant?: 'block' | 'row' | 'list';
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'block',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { backgroundColor: colors.surface, boxShadow: shadows.card },
  block: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.row,
  },
  list: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg, borderRadius: RADII.card },
}));

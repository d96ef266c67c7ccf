import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { DIAGONAL_GRADIENT, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'selectedFill', text: 'onFill' },
  filled: { fill: 'selectedFill', text: 'onFill' },
  secondary: { fill: 'surfaceMuted', text: 'accent' },
  translucent: { fill: 'surfaceTranslucent', text: 'textPrimary' },
  inverse: { fill: 'thumb', text: 'onThumb' },
  destructive: { fill: 'destructiveFill', text: 'onFill' },
  text: { fill: 'backgroundTransparent', text: 'accent' },
  destructiveText: { fill: 'backgroundTransparent', text: 'avoid' },
} as const satisfies Record<string, { fill: ColorRole; text: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** "small" is a 44 pt pill. Text variants are always small. */
  size?: 'large' | 'small';
  icon?: IconName;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, gradients, shadows } = useTheme();
  const { fill, text } = VARIANTS[variant];
  const isTextOnly = fill === 'backgroundTransparent';
  const shape = isTextOnly ? 'textOnly' : size;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[shape],
        { backgroundColor: colors[fill] },
        variant === 'primary' && !isDisabled && { boxShadow: shadows.primaryButton },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.primary}
          {...DIAGONAL_GRADIENT}
          style={[StyleSheet.absoluteFill, { borderRadius: styles[shape].borderRadius }]}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} size={shape === 'large' ? 20 : 18} color={text} />}
      <AppText
        variant={shape === 'large' ? 'heading' : 'bodyStrong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: 54, gap: SPACING.sm, paddingHorizontal: SPACING.xl, borderRadius: RADII.row },
  small: { gap: 6, paddingHorizontal: SPACING.lg, borderRadius: MIN_TOUCH_SIZE / 2 },
  textOnly: { gap: 6, borderRadius: RADII.input },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});

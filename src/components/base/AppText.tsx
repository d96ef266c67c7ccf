import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/textStyles';
import { useTheme } from '@/theme/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

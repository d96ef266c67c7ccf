import type { ReactElement } from 'react';
import { PixelRatio, Platform, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/textStyles';
import { useTheme } from '@/theme/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  maxFontSizeMultiplier?: number;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  // Android scales lineHeight past maxFontSizeMultiplier, so the font's own height applies then.
  const isScaleLimited =
    Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontSizeMultiplier;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        style,
        isScaleLimited && { lineHeight: undefined },
      ]}
      {...textProps}
    />
  );
}

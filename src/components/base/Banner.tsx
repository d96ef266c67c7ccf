import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  /** Without a title the banner is a compact note. */
  title?: string;
  message?: string;
  onPress?: () => void;
  /** Controls below the text. Not for use with `onPress`. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  const style = [
    styles.banner,
    title ? styles.titled : styles.compact,
    { backgroundColor: colors[fill] },
  ];
  const content = (
    <>
      <Icon name={icon} size={title ? 24 : 18} color={text} />
      <View style={styles.text}>
        {title && (
          <AppText variant="bodyStrong" color={text}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="caption" color={text}>
            {message}
          </AppText>
        )}
        {children}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={text} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titled: {
    minHeight: 62,
    paddingVertical: 11,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.row,
  },
  compact: { paddingVertical: 10, paddingHorizontal: SPACING.md, borderRadius: RADII.input },
  text: { flex: 1, gap: 2 },
});

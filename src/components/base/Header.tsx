import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { GUTTER, SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorRole;
  /** Adds the back button and makes the title compact. */
  onBack?: () => void;
  /** Makes the title compact without a back button. */
  isCompact?: boolean;
  /** A control at the end of the row. */
  action?: ReactNode;
}

export function Header({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  onBack,
  isCompact = onBack !== undefined,
  action,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText
            variant="caption"
            color={subtitleColor}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingVertical: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
  back: { marginLeft: -SPACING.lg, marginRight: -SPACING.sm },
  titles: { flex: 1 },
});

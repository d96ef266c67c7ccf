import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useLargeText } from '@/theme/useLargeText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  titleColor?: ColorRole;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** Replaces the chevron, for example with a Toggle or a spinner. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Set on a row that folds and unfolds a section. */
  isExpanded?: boolean;
}

/** A row inside a "list" Card. */
export function ListRow({
  title,
  subtitle,
  icon,
  titleColor,
  value,
  trailing,
  onPress,
  isDisabled,
  isExpanded,
}: ListRowProps): ReactElement {
  const isLargeText = useLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} color={titleColor} />}
      <View style={styles.text}>
        <AppText color={titleColor}>{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value && (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  value: { maxWidth: '40%' },
});

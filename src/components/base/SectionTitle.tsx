import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SectionTitleProps {
  title: string;
  /** With an icon the title is prominent. Without one it is a small label. */
  icon?: IconName;
  color?: ColorRole;
  count?: number;
}

export function SectionTitle({
  title,
  icon,
  color = 'textSecondary',
  count,
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        role="heading"
        variant={icon ? 'heading' : 'label'}
        color={color}
        style={styles.title}
      >
        {title}
      </AppText>
      {count !== undefined && <AppText color={color}>{count}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1 },
});

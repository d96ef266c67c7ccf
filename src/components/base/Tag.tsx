import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'accent', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="tag" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 9,
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
});

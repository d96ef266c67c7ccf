import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  description: string;
}

/** One benefit in an empty state, a locked state or the Upgrade sheet. */
export function FeatureRow({ icon, title, description }: FeatureRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} size={44} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});

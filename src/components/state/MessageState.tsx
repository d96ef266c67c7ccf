import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import type { IconName } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { SPACING } from '@/theme/metrics';

interface MessageStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** An empty, locked or error state, centred in the space that it gets. */
export function MessageState({ icon, title, message, children }: MessageStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} size={72} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: { gap: SPACING.sm, maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, paddingTop: SPACING.xs },
});

import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  children: ReactNode;
  /** A control at the end of the label's line. */
  action?: ReactNode;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A form control with its label above and its error below. */
export function Field({ label, children, action, error, style }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[!action && styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {action}
      </View>
      {children}
      {error && (
        <AppText role="alert" variant="caption" color="avoid" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  error: { paddingTop: 2 },
});

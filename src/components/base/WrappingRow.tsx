import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface WrappingRowProps extends ViewProps {
  gap?: number;
}

/** Lays tags or chips out side by side and wraps them onto further lines. */
export function WrappingRow({
  gap = SPACING.sm,
  style,
  ...viewProps
}: WrappingRowProps): ReactElement {
  return <View style={[styles.row, { rowGap: gap, columnGap: gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});

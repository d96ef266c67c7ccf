import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { RADII, SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles } from '@/theme/theme';

/** The top-left bracket is rotated into each corner. */
const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function FrameGuide({ instruction }: { instruction: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.guide]}>
      <View style={styles.instruction}>
        <AppText variant="label" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {instruction}
        </AppText>
      </View>
      <View style={styles.frame}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  guide: { gap: SPACING.md, padding: SPACING.lg },
  instruction: {
    alignSelf: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.row,
    backgroundColor: colors.scrim,
  },
  // The outline keeps the frame visible on a white label.
  frame: { flex: 1, borderWidth: 1, borderColor: colors.scrim, borderRadius: RADII.row },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    margin: -2,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADII.row,
    borderColor: colors.accent,
  },
}));

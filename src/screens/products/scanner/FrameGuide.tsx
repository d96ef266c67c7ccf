import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { RADII, SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles } from '@/theme/theme';

const MASK_WIDTH = 160;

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
      <AppText
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.instruction}
      >
        {instruction}
      </AppText>
      <View style={styles.frame}>
        <View style={styles.mask} />
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  guide: { gap: SPACING.md, padding: SPACING.lg },
  instruction: { zIndex: 1 },
  frame: { flex: 1 },
  // A border around the frame dims the rest of the image. The viewfinder clips its outer edge.
  mask: {
    position: 'absolute',
    inset: -MASK_WIDTH,
    borderWidth: MASK_WIDTH,
    borderRadius: MASK_WIDTH + RADII.row,
    borderColor: colors.scrim,
  },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    margin: -4,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADII.row + 4,
    borderColor: colors.accent,
  },
}));

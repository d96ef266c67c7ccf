import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Header } from '@/components/base/Header';
import type { Run } from '@/domain/runner/run';
import { GUTTER, RADII, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface RunHeaderProps {
  run: Run;
  /** Leaves the screen. The run continues. */
  onBack: () => void;
  onStop: () => void;
}

export function RunHeader({ run, onBack, onStop }: RunHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Header
        title={`Step ${run.stepIndex + 1} of ${run.steps.length}`}
        onBack={onBack}
        action={<Button label="Stop" variant="translucent" size="small" onPress={onStop} />}
      />
      <View aria-hidden style={styles.segments}>
        {run.steps.map(({ product }, index) => (
          <View
            key={product.id}
            style={[styles.segment, index <= run.stepIndex && styles.reachedSegment]}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segments: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: GUTTER,
  },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceTranslucent,
  },
  reachedSegment: { backgroundColor: colors.accent },
}));

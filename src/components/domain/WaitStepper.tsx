import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { MAX_WAIT_SEC } from '@/domain/products/product';
import { formatWait } from '@/domain/routine/formatWait';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';

const WAIT_CHOICES_SEC = [
  0,
  15,
  30,
  45,
  60,
  90,
  120,
  180,
  240,
  300,
  420,
  600,
  900,
  1200,
  1500,
  MAX_WAIT_SEC,
];

interface WaitStepperProps {
  /** What waits. The buttons are labelled "Shorter wait for <label>" and "Longer wait for <label>". */
  label: string;
  waitSec: number;
  onChange: (waitSec: number) => void;
}

export function WaitStepper({ label, waitSec, onChange }: WaitStepperProps): ReactElement {
  const shorterWaitSec = Math.max(0, ...WAIT_CHOICES_SEC.filter((choice) => choice < waitSec));
  const longerWaitSec = Math.min(
    MAX_WAIT_SEC,
    ...WAIT_CHOICES_SEC.filter((choice) => choice > waitSec),
  );

  function changeWait(newWaitSec: number): void {
    onChange(newWaitSec);
    AccessibilityInfo.announceForAccessibility(formatWait(newWaitSec));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Shorter wait for ${label}`}
        color="accent"
        fill="surfaceMuted"
        isDisabled={waitSec === 0}
        onPress={() => changeWait(shorterWaitSec)}
      />
      <AppText
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {formatWait(waitSec)}
      </AppText>
      <IconButton
        icon="add"
        label={`Longer wait for ${label}`}
        color="accent"
        fill="surfaceMuted"
        isDisabled={waitSec === MAX_WAIT_SEC}
        onPress={() => changeWait(longerWaitSec)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 64 },
});

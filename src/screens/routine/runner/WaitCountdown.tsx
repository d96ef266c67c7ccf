import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { CountdownRing } from '@/components/chart/CountdownRing';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { formatWait } from '@/domain/routine/formatWait';
import { formatCountdown } from '@/domain/runner/formatCountdown';
import type { RunStep } from '@/domain/runner/run';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';

import { getRemainingSec, startCountdown } from './startCountdown';

interface WaitCountdownProps {
  step: RunStep;
  endsAt: string;
  size: number;
}

/** Holds the remaining seconds, so that a tick renders nothing outside the ring. */
export function WaitCountdown({ step, endsAt, size }: WaitCountdownProps): ReactElement {
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(endsAt));
  useEffect(() => startCountdown(endsAt, setRemainingSec), [endsAt]);

  return (
    <CountdownRing
      size={size}
      fraction={remainingSec / step.waitSec}
      nextFraction={Math.max(0, remainingSec - 1) / step.waitSec}
    >
      <ProductThumbnail product={step.product} size={size * 0.23} hasTile={false} />
      <View accessible role="timer" style={styles.timer}>
        {/* The figure scales with the ring and is already larger than any system text size. */}
        <AppText
          variant="figure"
          allowFontScaling={false}
          style={[styles.figure, { fontSize: size * 0.22, lineHeight: size * 0.28 }]}
        >
          {formatCountdown(remainingSec)}
        </AppText>
        <AppText variant="caption" color="textOnSky" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          of {formatWait(step.waitSec)}
        </AppText>
      </View>
    </CountdownRing>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
});

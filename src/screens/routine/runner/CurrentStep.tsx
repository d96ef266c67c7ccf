import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { CountdownRing } from '@/components/chart/CountdownRing';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { formatWait } from '@/domain/routine/formatWait';
import { getCurrentStep, getNextStep, type Run } from '@/domain/runner/run';
import { NotificationNotice } from '@/screens/settings/NotificationNotice';
import { useNotificationStore, useSettingsStore } from '@/store/appContext';
import { SPACING } from '@/theme/metrics';

import { StepCard } from './StepCard';
import { WaitCountdown } from './WaitCountdown';

const MAX_RING_SIZE = 300;

function getInstruction(run: Run, willNotify: boolean): string {
  if (run.status === 'waiting') {
    return willNotify
      ? 'Let it sink in. We’ll tell you when it’s time.'
      : 'Let it sink in, and watch the timer here.';
  }
  if (!getNextStep(run)) return 'Apply it, and you’re done.';
  const { waitSec } = getCurrentStep(run);
  return waitSec === 0
    ? 'Apply it, then go straight on.'
    : `Apply it, then tap Next to wait ${formatWait(waitSec)}.`;
}

export function CurrentStep({ run }: { run: Run }): ReactElement {
  const isGranted = useNotificationStore(({ access }) => access?.permission === 'granted');
  const isEnabled = useSettingsStore(({ settings }) => settings.areNotificationsEnabled);
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height * 0.32);
  const step = getCurrentStep(run);
  const nextStep = getNextStep(run);
  const instruction = getInstruction(run, isGranted && isEnabled);
  useAnnouncement(`${step.product.name}. ${instruction}`);

  return (
    <>
      <View style={styles.step}>
        {run.status === 'waiting' ? (
          <WaitCountdown key={run.endsAt} step={step} endsAt={run.endsAt} size={ringSize} />
        ) : (
          <CountdownRing size={ringSize} fraction={0}>
            <ProductThumbnail product={step.product} size={ringSize * 0.52} hasTile={false} />
          </CountdownRing>
        )}
        <View style={styles.text}>
          <AppText role="heading" variant="display" align="center" style={styles.name}>
            {step.product.name}
          </AppText>
          <AppText color="textOnSky" align="center">
            {instruction}
          </AppText>
        </View>
      </View>
      {run.status === 'waiting' && <NotificationNotice isNeeded />}
      {nextStep && <StepCard product={nextStep.product} caption="Up next" />}
    </>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.xxl, paddingTop: '10%', paddingBottom: SPACING.lg },
  text: { gap: SPACING.xs },
  name: { fontSize: 24, lineHeight: 30 },
});

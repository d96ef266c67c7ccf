import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Tag } from '@/components/base/Tag';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { WrappingRow } from '@/components/base/WrappingRow';
import { CountdownRing } from '@/components/chart/CountdownRing';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { getCurrentStep, getNextStep, type Run } from '@/domain/runner/run';
import { NotificationNotice } from '@/screens/settings/NotificationNotice';
import { useNotificationStore, useProductStore, useSettingsStore } from '@/store/appContext';
import { SPACING } from '@/theme/metrics';

import { getInstruction } from './getInstruction';
import { listWarningTags } from './listWarningTags';
import { RunStepCard } from './RunStepCard';
import { WaitCountdown } from './WaitCountdown';

const MAX_RING_SIZE = 300;

export function CurrentStep({ run }: { run: Run }): ReactElement {
  const isGranted = useNotificationStore(({ access }) => access?.permission === 'granted');
  const isEnabled = useSettingsStore(({ settings }) => settings.areNotificationsEnabled);
  const products = useProductStore((state) => state.products);
  const warningTags = useMemo(() => listWarningTags(run, products), [products, run]);
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height * 0.32);
  const step = getCurrentStep(run);
  const nextStep = getNextStep(run);
  const instruction = getInstruction(run, isGranted && isEnabled);
  useAnnouncement(
    [step.product.name, ...warningTags.map(({ label }) => label), instruction].join('. '),
  );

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
          {warningTags.length > 0 && (
            <WrappingRow gap={SPACING.xs} style={styles.tags}>
              {warningTags.map((tag) => (
                <Tag key={tag.label} {...tag} />
              ))}
            </WrappingRow>
          )}
          <AppText color="textOnSky" align="center">
            {instruction}
          </AppText>
        </View>
      </View>
      {run.status === 'waiting' && <NotificationNotice isNeeded />}
      {nextStep && <RunStepCard product={nextStep.product} caption="Up next" />}
    </>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.xxl, paddingTop: '10%', paddingBottom: SPACING.lg },
  text: { gap: SPACING.xs },
  tags: { justifyContent: 'center', paddingVertical: SPACING.xs },
  name: { fontSize: 24, lineHeight: 30 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Screen } from '@/components/base/Screen';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { CountdownRing } from '@/components/chart/CountdownRing';
import type { Slot } from '@/domain/products/product';
import type { Run } from '@/domain/runner/run';
import { formatCount } from '@/domain/text/formatCount';
import { SPACING } from '@/theme/metrics';

import { SkyBackground } from './SkyBackground';
import { StepCard } from './StepCard';

const TITLES: Record<Slot, string> = { am: 'Morning routine done', pm: 'Evening routine done' };

interface FinishedRunViewProps {
  run: Run;
  onLog: () => void;
  onClose: () => void;
}

function formatSummary({ steps, skippedProductIds }: Run): string {
  const skippedCount = skippedProductIds.length;
  const appliedText = `${formatCount(steps.length - skippedCount, 'product')} applied`;
  return skippedCount === 0 ? appliedText : `${appliedText}, ${skippedCount} skipped`;
}

export function FinishedRunView({ run, onLog, onClose }: FinishedRunViewProps): ReactElement {
  useAnnouncement(TITLES[run.slot]);
  return (
    <Screen
      background={<SkyBackground slot={run.slot} />}
      footer={
        <>
          <Button label="Log today in journal" icon="book-outline" onPress={onLog} />
          <Button label="Done" variant="translucent" onPress={onClose} />
        </>
      }
    >
      <View style={styles.summary}>
        <CountdownRing size={132} fraction={1}>
          <Icon name="checkmark" size={60} color="textPrimary" />
        </CountdownRing>
        <View style={styles.text}>
          <AppText role="heading" variant="display" align="center">
            {TITLES[run.slot]}
          </AppText>
          <AppText color="textOnSky" align="center">
            {formatSummary(run)}
          </AppText>
        </View>
      </View>
      {run.steps.map(({ product }) => {
        const isSkipped = run.skippedProductIds.includes(product.id);
        return (
          <StepCard
            key={product.id}
            product={product}
            caption={isSkipped ? 'Skipped' : 'Applied'}
            trailing={
              isSkipped ? (
                <Icon name="remove-circle-outline" size={24} color="textOnSky" />
              ) : (
                <Icon name="checkmark-circle" size={24} />
              )
            }
          />
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xl, paddingTop: SPACING.xxxl, paddingBottom: SPACING.md },
  text: { gap: SPACING.xs },
});

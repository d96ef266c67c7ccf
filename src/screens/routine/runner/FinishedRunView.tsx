import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Screen } from '@/components/base/Screen';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { CountdownRing } from '@/components/chart/CountdownRing';
import { getWeekday } from '@/domain/calendar/localDate';
import { WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import type { Slot } from '@/domain/products/product';
import { getRoutineMoment } from '@/domain/routine/getRoutineMoment';
import { getJournalDate } from '@/domain/runner/getJournalDate';
import type { Run } from '@/domain/runner/run';
import { formatCount } from '@/domain/text/formatCount';
import { useCurrentTime } from '@/store/useCurrentTime';
import { SPACING } from '@/theme/metrics';

import { RunBackground } from './RunBackground';
import { RunStepCard } from './RunStepCard';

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

function formatLogLabel(run: Run, now: Date): string {
  const date = getJournalDate(run);
  const dayName = date === getRoutineMoment(now).date ? 'today' : WEEKDAY_NAMES[getWeekday(date)];
  return `Log ${dayName} in journal`;
}

export function FinishedRunView({ run, onLog, onClose }: FinishedRunViewProps): ReactElement {
  const now = useCurrentTime();
  useAnnouncement(TITLES[run.slot]);
  return (
    <Screen
      background={<RunBackground slot={run.slot} />}
      footer={
        <>
          <Button label={formatLogLabel(run, now)} icon="book-outline" onPress={onLog} />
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
          <RunStepCard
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

import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { Button } from '@/components/base/Button';
import { Screen } from '@/components/base/Screen';
import { ScreenTheme } from '@/components/base/ScreenTheme';
import { MessageState } from '@/components/state/MessageState';
import { getJournalDate } from '@/domain/runner/getJournalDate';
import { listUnskippedProductIds, type Run } from '@/domain/runner/run';
import { useRunnerStore, useUpgradeStore } from '@/store/appContext';

import { ActiveRunView } from './ActiveRunView';
import { FinishedRunView } from './FinishedRunView';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export function RoutineRunnerScreen({
  navigation,
}: StackScreenProps<'RoutineRunner'>): ReactElement {
  const run = useRunnerStore((state) => state.run);
  const requirePro = useUpgradeStore((state) => state.requirePro);
  const guardPress = useDoubleTapGuard();

  function closeRunner(): void {
    navigation.goBack();
  }

  function openJournalEntry(finishedRun: Run): void {
    const params = {
      date: getJournalDate(finishedRun),
      appliedRoutine: { slot: finishedRun.slot, productIds: listUnskippedProductIds(finishedRun) },
    };
    requirePro('journal', () => navigation.replace('JournalEntry', params));
  }

  if (!run) {
    return (
      <Screen footer={<Button label="Back to my routine" onPress={closeRunner} />}>
        <MessageState
          icon="hourglass-outline"
          title="This routine has ended"
          message="A routine stays open for 3 hours. Start again whenever you’re ready."
        />
      </Screen>
    );
  }

  return (
    <ScreenTheme isDark={run.slot === 'pm'}>
      {run.status === 'done' ? (
        <FinishedRunView
          run={run}
          onLog={() => guardPress(() => openJournalEntry(run))}
          onClose={() => guardPress(closeRunner)}
        />
      ) : (
        <ActiveRunView run={run} guardPress={guardPress} onClose={closeRunner} />
      )}
    </ScreenTheme>
  );
}

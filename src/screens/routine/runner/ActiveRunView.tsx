import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Screen } from '@/components/base/Screen';
import { getNextStep, type Run } from '@/domain/runner/run';
import { useSaveFailureToast } from '@/screens/useSaveFailureToast';
import { useRunnerStore } from '@/store/appContext';
import { SPACING } from '@/theme/metrics';

import { CurrentStep } from './CurrentStep';
import { PermissionDialog } from './PermissionDialog';
import { RunHeader } from './RunHeader';
import { RunBackground } from './RunBackground';
import type { GuardPress } from './useDoubleTapGuard';

interface ActiveRunViewProps {
  run: Run;
  guardPress: GuardPress;
  onClose: () => void;
}

export function ActiveRunView({ run, guardPress, onClose }: ActiveRunViewProps): ReactElement {
  const completeStep = useRunnerStore((state) => state.completeStep);
  const skipStep = useRunnerStore((state) => state.skipStep);
  const skipWait = useRunnerStore((state) => state.skipWait);
  const stopRun = useRunnerStore((state) => state.stopRun);
  const showSaveFailure = useSaveFailureToast();

  function runAction(action: () => Promise<void>): void {
    guardPress(() => void action().catch(showSaveFailure));
  }

  function handleStop(): void {
    // Closing first keeps the idle state out of the screen's exit transition.
    onClose();
    stopRun().catch(showSaveFailure);
  }

  const footer =
    run.status === 'waiting' ? (
      <Button
        label="Skip wait"
        icon="play-skip-forward"
        variant="translucent"
        onPress={() => runAction(skipWait)}
      />
    ) : (
      <View style={styles.buttons}>
        <Button label="Skip" variant="translucent" onPress={() => runAction(skipStep)} />
        <Button
          label={getNextStep(run) ? 'Next' : 'Finish'}
          onPress={() => runAction(completeStep)}
          style={styles.mainButton}
        />
      </View>
    );

  return (
    <Screen
      background={<RunBackground slot={run.slot} />}
      header={<RunHeader run={run} onBack={onClose} onStop={handleStop} />}
      footer={footer}
    >
      <CurrentStep run={run} />
      <PermissionDialog isWaiting={run.status === 'waiting'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  mainButton: { flex: 1 },
});

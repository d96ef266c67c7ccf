import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StackNavigation } from '@/app/routes';
import { Button } from '@/components/base/Button';
import type { RoutineMoment } from '@/domain/routine/getRoutineMoment';
import { useRunnerStore, useToastStore, useUpgradeStore } from '@/store/appContext';
import { selectActiveRun } from '@/store/runnerStore';

interface StartRoutineButtonProps extends RoutineMoment {
  hasSteps: boolean;
}

export function StartRoutineButton({
  date,
  slot,
  hasSteps,
}: StartRoutineButtonProps): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const hasActiveRun = useRunnerStore((state) => selectActiveRun(state) !== null);
  const startRun = useRunnerStore((state) => state.startRun);
  const requirePro = useUpgradeStore((state) => state.requirePro);
  const showToast = useToastStore((state) => state.showToast);
  const openRunner = (): void => navigation.navigate('RoutineRunner');

  function startRoutine(): void {
    startRun({ date, slot }).then(openRunner, () =>
      showToast({ message: 'Couldn’t start the routine. Try again' }),
    );
  }

  if (hasActiveRun) return <Button label="Resume routine" icon="play" onPress={openRunner} />;
  if (!hasSteps) return null;
  return (
    <Button label="Start routine" icon="play" onPress={() => requirePro('runner', startRoutine)} />
  );
}

import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { ScreenTheme } from '@/components/base/ScreenTheme';
import { LoadingState } from '@/components/state/LoadingState';

import type { CameraOptions } from './CameraControls';
import { LabelCamera } from './LabelCamera';
import { PermissionMessage } from './PermissionMessage';
import { ScanFailureMessage } from './ScanFailureMessage';
import type { ParsedLabel, ScanFailure } from './scanLabel';
import { useCameraPermission } from './useCameraPermission';

interface CaptureStepProps {
  isAdditionalCapture: boolean;
  exitLabel: string;
  onExit: () => void;
  onScanned: (label: ParsedLabel) => void;
}

/** Shows the camera, or the reason why it is not shown. */
export function CaptureStep({
  isAdditionalCapture,
  exitLabel,
  onExit,
  onScanned,
}: CaptureStepProps): ReactElement {
  const { permission, requestPermission } = useCameraPermission();
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  // Held here, so that a retry keeps them.
  const [options, setOptions] = useState<CameraOptions>({ isTorchOn: false, isZoomedIn: false });

  const header = <Header title="Scan label" onBack={onExit} />;
  const exitButton = <Button variant="text" label={exitLabel} onPress={onExit} />;

  if (permission === null) {
    return (
      <ScreenTheme isDark>
        <Screen header={header}>
          <LoadingState label="Starting the camera…" />
        </Screen>
      </ScreenTheme>
    );
  }
  if (permission !== 'granted') {
    return (
      <Screen header={header}>
        <PermissionMessage permission={permission} onRequest={requestPermission}>
          {exitButton}
        </PermissionMessage>
      </Screen>
    );
  }
  if (failure) {
    return (
      <Screen header={header}>
        <ScanFailureMessage failure={failure} onRetry={() => setFailure(null)}>
          {exitButton}
        </ScanFailureMessage>
      </Screen>
    );
  }
  return (
    <ScreenTheme isDark>
      <LabelCamera
        header={header}
        instruction={
          isAdditionalCapture
            ? 'Turn the bottle, keeping a few names in view'
            : 'Fit the ingredient list in the frame'
        }
        options={options}
        onChangeOptions={setOptions}
        onScanned={onScanned}
        onFailed={setFailure}
      />
    </ScreenTheme>
  );
}

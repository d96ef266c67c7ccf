import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CameraHandle } from '@/services/camera/CameraService';
import { useServices } from '@/store/appContext';

import { type ParsedLabel, type ScanFailure, scanLabel, type LabelScanOutcome } from './scanLabel';

export const CAMERA_START_TIMEOUT_MS = 10_000;

type CaptureState =
  { status: 'starting' | 'ready' | 'capturing' } | { status: 'reading'; photoUri: string };

export interface CaptureCallbacks {
  onScanned: (label: ParsedLabel) => void;
  onFailed: (failure: ScanFailure) => void;
}

interface LabelCapture {
  state: CaptureState;
  cameraRef: RefObject<CameraHandle | null>;
  markCameraReady: () => void;
  captureLabel: () => void;
}

/** Runs one capture and reports its result, unless the component has unmounted by then. */
export function useLabelCapture({ onScanned, onFailed }: CaptureCallbacks): LabelCapture {
  const services = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [state, setState] = useState<CaptureState>({ status: 'starting' });
  const [result, setResult] = useState<LabelScanOutcome | null>(null);

  const reportResult = useEffectEvent((scanResult: LabelScanOutcome) =>
    'label' in scanResult ? onScanned(scanResult.label) : onFailed(scanResult.failure),
  );
  useEffect(() => {
    if (result) reportResult(result);
  }, [result]);

  // Android reports no error while it waits for a camera that another app holds.
  useEffect(() => {
    if (state.status !== 'starting') return;
    const timer = setTimeout(() => setResult({ failure: 'cameraFailed' }), CAMERA_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state.status]);

  // Android reports readiness again after each return to the foreground.
  const markCameraReady = useCallback(
    () => setState((current) => (current.status === 'starting' ? { status: 'ready' } : current)),
    [],
  );

  function captureLabel(): void {
    if (!cameraRef.current) return;
    setState({ status: 'capturing' });
    void scanLabel({
      services,
      capture: cameraRef.current.capturePhoto(),
      onCaptured: (photoUri) => setState({ status: 'reading', photoUri }),
    }).then(setResult);
  }

  return { state, cameraRef, markCameraReady, captureLabel };
}

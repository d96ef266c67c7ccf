import { useCallback, useEffect, useState } from 'react';

import type { CameraPermission } from '@/services/camera/CameraService';
import { useServices } from '@/store/appContext';
import { useOnForeground } from '@/store/useOnForeground';

interface CameraPermissionState {
  /** Null until the first query settles. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

/** Queries again on each return to the foreground, which follows a visit to the system settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const applyAnswer = useCallback((answer: Promise<CameraPermission>) => {
    // The `denied` state offers a new request, the system settings and manual entry.
    answer.then(setPermission, () => setPermission('denied'));
  }, []);
  const refreshPermission = useCallback(
    () => applyAnswer(camera.getPermission()),
    [applyAnswer, camera],
  );

  useEffect(refreshPermission, [refreshPermission]);
  useOnForeground(refreshPermission);

  return { permission, requestPermission: () => applyAnswer(camera.requestPermission()) };
}

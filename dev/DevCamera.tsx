import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';

import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
} from '@/services/camera/CameraService';
import { phoneCamera } from '@/services/camera/phoneCamera';

/** The real camera, with switches for the states that are hard to reach by hand. */
export class DevCamera implements CameraService {
  /** Replaces the system's permission. A request clears it, unless it is `blocked`. */
  permissionOverride: CameraPermission | null = null;
  shouldFailToStart = false;

  Preview = (props: CameraPreviewProps): ReactElement =>
    this.shouldFailToStart ? <FailingPreview {...props} /> : <phoneCamera.Preview {...props} />;

  deletePhoto = (photoUri: string): void => {
    // A browser returns the photo as a data URI, so there is no file.
    if (Platform.OS !== 'web') phoneCamera.deletePhoto(photoUri);
  };

  getPermission = async (): Promise<CameraPermission> =>
    this.permissionOverride ?? phoneCamera.getPermission();

  requestPermission = async (): Promise<CameraPermission> => {
    if (this.permissionOverride === 'blocked') return 'blocked';
    this.permissionOverride = null;
    return phoneCamera.requestPermission();
  };
}

function FailingPreview({ onError }: CameraPreviewProps): null {
  useEffect(onError, [onError]);
  return null;
}

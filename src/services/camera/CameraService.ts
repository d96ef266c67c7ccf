import type { ComponentType, Ref } from 'react';

/** `denied` can be requested again. `blocked` changes only in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraHandle {
  /**
   * Writes a photo to a temporary file and resolves to its URI. The caller deletes the file.
   * On Android the promise may never settle, in particular before `onReady`.
   */
  capturePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  isZoomedIn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  /** The back camera's live image. It fills its parent and holds the camera while mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  deletePhoto: (photoUri: string) => void;
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
}

import { type PermissionResponse, PermissionStatus } from 'expo';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';

import type { CameraPermission, CameraService } from './CameraService';
import { PhoneCameraPreview } from './PhoneCameraPreview';

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export const phoneCamera: CameraService = {
  Preview: PhoneCameraPreview,
  deletePhoto: (photoUri) => new File(photoUri).delete(),
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
};

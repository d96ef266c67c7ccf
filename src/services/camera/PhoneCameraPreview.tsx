import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps } from './CameraService';

/**
 * About 2× on a typical phone. The magnification is `maxZoom ** zoom` on iOS and `maxZoom * zoom`
 * on Android, and expo-camera does not expose `maxZoom`.
 */
const ZOOMED_IN_VALUE = Platform.select({ ios: 0.15, default: 0.25 });

export function PhoneCameraPreview({
  ref,
  isTorchOn,
  isZoomedIn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const photo = await cameraViewRef.current?.takePictureAsync({ shutterSound: false });
      if (!photo) throw new Error('capturePhoto was called after CameraView unmounted.');
      return photo.uri;
    },
  }));

  // `autofocus` keeps its default: "on" would focus once and lock.
  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      zoom={isZoomedIn ? ZOOMED_IN_VALUE : 0}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
} from '@/services/camera/CameraService';

import { waitForDuration } from './waitForDuration';

export class FakeCamera implements CameraService {
  permission: CameraPermission = 'granted';
  /** The user's answer to the system's permission dialog. */
  permissionAnswer: CameraPermission = 'granted';
  startResult: 'ready' | 'error' | 'pending' = 'ready';
  captureDelayMs = 0;
  shouldCaptureFail = false;
  captureCount = 0;
  /** The photos that have been written and not deleted. */
  photoUris: string[] = [];
  /** The props of the mounted preview, or null while the camera is released. */
  previewProps: CameraPreviewProps | null = null;

  Preview = (props: CameraPreviewProps): ReactElement => <FakePreview camera={this} {...props} />;

  capturePhoto = async (): Promise<string> => {
    const photoUri = `file:///cache/photo-${++this.captureCount}.jpg`;
    await waitForDuration(this.captureDelayMs);
    if (this.shouldCaptureFail)
      throw new Error('FakeCamera rejected the capture: shouldCaptureFail=true.');
    this.photoUris.push(photoUri);
    return photoUri;
  };

  deletePhoto = (photoUri: string): void => {
    this.photoUris = this.photoUris.filter((uri) => uri !== photoUri);
  };

  getPermission = async (): Promise<CameraPermission> => this.permission;

  requestPermission = async (): Promise<CameraPermission> => {
    this.permission = this.permissionAnswer;
    return this.permission;
  };

  /** Records `props` until the returned function is called. */
  attachPreview = (props: CameraPreviewProps): (() => void) => {
    this.previewProps = props;
    return () => {
      this.previewProps = null;
    };
  };
}

function FakePreview({ camera, ...props }: CameraPreviewProps & { camera: FakeCamera }) {
  const { ref, onReady, onError } = props;

  useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }));
  useEffect(() => camera.attachPreview(props));
  useEffect(() => {
    if (camera.startResult === 'ready') onReady();
    if (camera.startResult === 'error') onError();
  }, [camera, onReady, onError]);

  return <View />;
}

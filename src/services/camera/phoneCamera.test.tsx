import { render } from '@testing-library/react-native';
import { type CameraViewProps } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { createRef, type Ref } from 'react';

import type { CameraHandle, CameraPreviewProps } from './CameraService';
import { phoneCamera } from './phoneCamera';

const mockGetPermissions = jest.fn();
const mockRequestPermissions = jest.fn();
const mockRenderCameraView = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: () => mockGetPermissions(),
    requestCameraPermissionsAsync: () => mockRequestPermissions(),
  },
  CameraView: function CameraView({ ref, ...props }: CameraViewProps & { ref: Ref<unknown> }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: 'file:///cache/Camera/photo.jpg' }),
    }));
    mockRenderCameraView(props);
    return null;
  },
}));

/** Renders the preview and returns the props that expo-camera received. */
function renderPreview(props: Partial<CameraPreviewProps>): CameraViewProps {
  render(
    <phoneCamera.Preview
      ref={null}
      isTorchOn={false}
      isZoomedIn={false}
      onReady={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return mockRenderCameraView.mock.lastCall[0];
}

describe('phoneCamera', () => {
  it.each([
    { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
    { status: 'granted', canAskAgain: true, expected: 'granted' },
    { status: 'denied', canAskAgain: true, expected: 'denied' },
    { status: 'denied', canAskAgain: false, expected: 'blocked' },
  ])('maps $status with canAskAgain $canAskAgain to $expected', async (response) => {
    mockGetPermissions.mockResolvedValue(response);

    expect(await phoneCamera.getPermission()).toBe(response.expected);
  });

  it('returns the answer to a permission request', async () => {
    mockRequestPermissions.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect(await phoneCamera.requestPermission()).toBe('blocked');
  });

  it('resolves a capture to the URI of the photo', async () => {
    const ref = createRef<CameraHandle>();
    renderPreview({ ref });

    expect(await ref.current?.capturePhoto()).toBe('file:///cache/Camera/photo.jpg');
  });

  it('enables the torch', () => {
    expect(renderPreview({ isTorchOn: true }).enableTorch).toBe(true);
  });

  it('zooms only when isZoomedIn is true', () => {
    expect(renderPreview({ isZoomedIn: false }).zoom).toBe(0);
    expect(renderPreview({ isZoomedIn: true }).zoom).toBeGreaterThan(0);
  });

  it('deletes the file of a photo', () => {
    const photo = new File(Paths.cache, 'photo.jpg');
    photo.create();

    phoneCamera.deletePhoto(photo.uri);

    expect(photo.exists).toBe(false);
  });
});

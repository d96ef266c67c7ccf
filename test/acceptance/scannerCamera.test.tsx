import { act, screen } from '@testing-library/react-native';

import { CAPTURE_TIMEOUT_MS, RECOGNITION_TIMEOUT_MS } from '@/screens/products/scanner/scanLabel';
import { CAMERA_START_TIMEOUT_MS } from '@/screens/products/scanner/useLabelCapture';

import { advanceTime, pressControl, setAppState, typeText } from '../renderApp';
import { captureText, getListedNames, openProductForm } from '../scannerActions';

describe('camera permission', () => {
  it('check 7: a denied permission shows the explanation and a settings link, and typing works', async () => {
    const { camera, device } = await openProductForm();
    camera.permission = 'blocked';

    await pressControl('Scan label');
    expect(screen.getByText(/needs the camera to read a label/)).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(device.systemSettingsOpenCount).toBe(1);

    await pressControl('Type the ingredients');
    await typeText('Name', 'Night serum');
    await typeText('Ingredients', 'Aqua, Retinol');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Night serum.*2 ingredients/ })).toBeOnTheScreen();
  });

  it('gives the reason before the first request', async () => {
    const { camera } = await openProductForm();
    camera.permission = 'undetermined';

    await pressControl('Scan label');

    expect(screen.getByText(/uses the camera to read/)).toBeOnTheScreen();
    expect(camera.permission).toBe('undetermined');
  });

  it('opens the camera when the request is granted', async () => {
    const { camera } = await openProductForm();
    camera.permission = 'undetermined';
    await pressControl('Scan label');

    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('offers only the settings link when the request cannot be repeated', async () => {
    const { camera } = await openProductForm();
    camera.permission = 'undetermined';
    camera.permissionAnswer = 'blocked';
    await pressControl('Scan label');

    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ask me again' })).toBeNull();
  });

  it('repeats a denied request while the system allows it', async () => {
    const { camera } = await openProductForm();
    camera.permission = 'denied';
    await pressControl('Scan label');

    await pressControl('Ask me again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('opens the camera after the permission is granted in the system settings', async () => {
    const { camera } = await openProductForm();
    camera.permission = 'blocked';
    await pressControl('Scan label');

    await setAppState('background');
    camera.permission = 'granted';
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('camera', () => {
  it('disables the shutter until the camera is ready', async () => {
    const { camera } = await openProductForm();
    camera.startResult = 'pending';

    await pressControl('Scan label');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('takes one photo when the shutter is pressed twice', async () => {
    const { camera } = await openProductForm();
    camera.captureDelayMs = 500;
    await pressControl('Scan label');

    await pressControl('Take photo');
    await pressControl('Take photo');

    expect(camera.captureCount).toBe(1);
  });

  it('passes the torch and zoom switches to the preview', async () => {
    const { camera } = await openProductForm();
    await pressControl('Scan label');

    await pressControl('Torch', 'switch');
    await pressControl('Zoom', 'switch');

    expect(camera.previewProps).toMatchObject({ isTorchOn: true, isZoomedIn: true });
  });

  it('releases the camera while it reads the photo', async () => {
    const { camera, textRecognizer } = await openProductForm();
    textRecognizer.delayMs = 1_000;
    await pressControl('Scan label');

    await pressControl('Take photo');

    expect(screen.getByText('Reading the label…')).toBeOnTheScreen();
    expect(camera.previewProps).toBeNull();
  });
});

describe('scan failures', () => {
  it('reports a camera error', async () => {
    const { camera } = await openProductForm();
    await pressControl('Scan label');

    act(() => camera.previewProps?.onError());

    expect(screen.getByText('The camera isn’t responding')).toBeOnTheScreen();
  });

  it('reports a camera that never becomes ready', async () => {
    const { camera } = await openProductForm();
    camera.startResult = 'pending';
    await pressControl('Scan label');

    await advanceTime(CAMERA_START_TIMEOUT_MS);

    expect(screen.getByText('The camera isn’t responding')).toBeOnTheScreen();
  });

  it('restarts the camera on a retry', async () => {
    const { camera } = await openProductForm();
    camera.startResult = 'error';
    await pressControl('Scan label');
    camera.startResult = 'ready';

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('reports a recognition timeout', async () => {
    const { textRecognizer } = await openProductForm();
    textRecognizer.delayMs = 2 * RECOGNITION_TIMEOUT_MS;
    await pressControl('Scan label');
    await pressControl('Take photo');

    await advanceTime(RECOGNITION_TIMEOUT_MS);

    expect(screen.getByText('Reading took too long')).toBeOnTheScreen();
  });

  it('refuses text past the length limit', async () => {
    const services = await openProductForm();
    await pressControl('Scan label');

    await captureText(services, 'Aqua, Glycerin,\n'.repeat(2_000));

    expect(screen.getByText('That’s too much text for one label')).toBeOnTheScreen();
  });

  it('offers a retry when the photo has no ingredients', async () => {
    const services = await openProductForm();
    await pressControl('Scan label');
    await captureText(services, '');
    expect(screen.getByText('No ingredients found. Try better light')).toBeOnTheScreen();

    await pressControl('Try again');
    await captureText(services, 'Ingredients: Aqua, Retinol');

    expect(getListedNames()).toEqual(['Aqua', 'Retinol']);
  });
});

describe('photo deletion', () => {
  it('deletes a photo that is written after the capture timeout', async () => {
    const { camera } = await openProductForm();
    camera.captureDelayMs = 2 * CAPTURE_TIMEOUT_MS;
    await pressControl('Scan label');
    await pressControl('Take photo');

    await advanceTime(camera.captureDelayMs);

    expect(camera).toMatchObject({ captureCount: 1, photoUris: [] });
  });

  it('deletes a photo that is written after the user leaves', async () => {
    const { camera } = await openProductForm();
    camera.captureDelayMs = 1_000;
    await pressControl('Scan label');
    await pressControl('Take photo');

    await pressControl('Back');
    await advanceTime(camera.captureDelayMs);

    expect(camera).toMatchObject({ captureCount: 1, photoUris: [] });
  });

  it('deletes the photo when the user leaves during recognition', async () => {
    const { camera, textRecognizer } = await openProductForm();
    textRecognizer.delayMs = 1_000;
    await pressControl('Scan label');
    await pressControl('Take photo');

    await pressControl('Back');
    await advanceTime(textRecognizer.delayMs);

    expect(camera).toMatchObject({ captureCount: 1, photoUris: [] });
  });
});

import type { CameraPermission } from '@/services/camera/CameraService';

import type { DevControl, DevControlGroup } from './DevControl';

const FIRST_HALF_LINES = [
  'Smooth two drops over clean skin at night.',
  'Ingredients: Aqua, Niacinamide, Glycerin,',
  'Retlnol, Caprylic/Capric Triglyceride, 1,2-Hex-',
  'anediol, Ceramide NP, Phenoxyethanol',
];

const SECOND_HALF_LINES = [
  'Ceramide NP, Phenoxyethanol, Squalane,',
  'Tocopherol, Xanthan Gum, Disodium EDTA.',
  'Warning: avoid contact with eyes.',
];

const UNRELATED_LINES = [
  'Ingredients: Panthenol, Allantoin, Carbomer,',
  'Hydroxyethyl Acrylate/Sodium Acryloyldimethyl Taurate,',
  'Qxv wvrtk nnmlo prrst vvkq zzrtw mmnb kkqr ttvwx llmnp qqrst vwxzz bbcdf, Betaine',
];

function createCameraControl(
  label: string,
  permissionOverride: CameraPermission | null,
  shouldFailToStart = false,
): DevControl {
  return {
    label,
    run: ({ services }) => {
      services.camera.permissionOverride = permissionOverride;
      services.camera.shouldFailToStart = shouldFailToStart;
    },
  };
}

function createScanControl(label: string, lines: string[], delayMs = 600): DevControl {
  return {
    label,
    run: ({ services }) => {
      services.textRecognizer.lines = lines;
      services.textRecognizer.delayMs = delayMs;
    },
  };
}

export const scannerControls: DevControlGroup = {
  title: 'Scanner',
  controls: [
    createCameraControl('Camera works', null),
    createCameraControl('Camera permission not asked', 'undetermined'),
    createCameraControl('Camera permission denied', 'denied'),
    createCameraControl('Camera permission blocked', 'blocked'),
    createCameraControl('Camera fails to start', null, true),
    createScanControl('Scan reads the first half', FIRST_HALF_LINES),
    createScanControl('Scan reads the second half', SECOND_HALF_LINES),
    createScanControl('Scan reads an unrelated part', UNRELATED_LINES),
    createScanControl('Scan reads nothing', []),
    createScanControl('Scan reads too much text', Array<string>(2_000).fill('Aqua, Glycerin,')),
    createScanControl('Scan times out', FIRST_HALF_LINES, 60_000),
  ],
};

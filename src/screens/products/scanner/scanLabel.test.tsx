import { FakeCamera } from '../../../../test/FakeCamera';
import { FakeRecognizer } from '../../../../test/FakeRecognizer';
import {
  CAPTURE_TIMEOUT_MS,
  RECOGNITION_TIMEOUT_MS,
  scanLabel,
  type LabelScanOutcome,
} from './scanLabel';

let camera: FakeCamera;
let textRecognizer: FakeRecognizer;

beforeEach(() => {
  jest.useFakeTimers();
  camera = new FakeCamera();
  textRecognizer = new FakeRecognizer();
});

afterEach(() => jest.useRealTimers());

function startScan(): Promise<LabelScanOutcome> {
  return scanLabel({
    services: { camera, textRecognizer },
    capture: camera.capturePhoto(),
    onCaptured: jest.fn(),
  });
}

async function completeScan(): Promise<LabelScanOutcome> {
  const result = startScan();
  await jest.runAllTimersAsync();
  return result;
}

const FAILURE_CASES = [
  {
    cause: 'the capture fails',
    expectedFailure: 'cameraFailed',
    setUp: () => (camera.shouldCaptureFail = true),
  },
  {
    cause: 'the capture settles after its timeout',
    expectedFailure: 'cameraFailed',
    setUp: () => (camera.captureDelayMs = CAPTURE_TIMEOUT_MS + 1),
  },
  {
    cause: 'recognition fails',
    expectedFailure: 'noIngredients',
    setUp: () => (textRecognizer.shouldFail = true),
  },
  {
    cause: 'recognition times out',
    expectedFailure: 'recognitionTimedOut',
    setUp: () => (textRecognizer.delayMs = RECOGNITION_TIMEOUT_MS + 1),
  },
  {
    cause: 'the photo has no text',
    expectedFailure: 'noIngredients',
    setUp: () => (textRecognizer.lines = []),
  },
  {
    cause: 'the text exceeds the length limit',
    expectedFailure: 'tooMuchText',
    setUp: () => (textRecognizer.lines = Array(2_000).fill('Aqua, Glycerin,')),
  },
];

describe('scanLabel', () => {
  it('returns the ingredients in the photo', async () => {
    expect(await completeScan()).toMatchObject({
      label: { ingredients: [{ name: 'Aqua' }, { name: 'Niacinamide' }, { name: 'Glycerin' }] },
    });
  });

  it('deletes the photo after a successful scan', async () => {
    await completeScan();

    expect(camera.photoUris).toEqual([]);
  });

  it('keeps the photo while recognition is in progress', async () => {
    textRecognizer.delayMs = 1_000;

    void startScan();
    await jest.advanceTimersByTimeAsync(999);

    expect(camera.photoUris).toHaveLength(1);
  });

  it('returns the ingredients when the photo cannot be deleted', async () => {
    camera.deletePhoto = () => {
      throw new Error('The file does not exist.');
    };

    expect(await completeScan()).toHaveProperty('label');
  });

  it.each(FAILURE_CASES)('returns $expectedFailure when $cause', async (failureCase) => {
    failureCase.setUp();

    expect(await completeScan()).toEqual({ failure: failureCase.expectedFailure });
  });

  it.each(FAILURE_CASES)('leaves no photo when $cause', async ({ setUp }) => {
    setUp();

    await completeScan();

    expect(camera.photoUris).toEqual([]);
  });
});

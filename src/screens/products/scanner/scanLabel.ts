import { LabelTooLongError, parseLabelLines } from '@/domain/scanner/parseLabelLines';
import type { Services } from '@/services/Services';
import { TimeoutError, withTimeout } from '@/services/withTimeout';

export const CAPTURE_TIMEOUT_MS = 10_000;
export const RECOGNITION_TIMEOUT_MS = 20_000;

export type ParsedLabel = ReturnType<typeof parseLabelLines>;
export type ScanFailure = 'cameraFailed' | 'recognitionTimedOut' | 'noIngredients' | 'tooMuchText';
export type LabelScanOutcome = { label: ParsedLabel } | { failure: ScanFailure };

interface ScanOptions {
  services: Pick<Services, 'camera' | 'textRecognizer'>;
  /** A capture in progress, which resolves to the photo's URI. */
  capture: Promise<string>;
  onCaptured: (photoUri: string) => void;
}

/** Reads the ingredients in the photo from `capture`, then deletes the photo. Never rejects. */
export async function scanLabel({
  services,
  capture,
  onCaptured,
}: ScanOptions): Promise<LabelScanOutcome> {
  try {
    const photoUri = await withTimeout(capture, CAPTURE_TIMEOUT_MS);
    onCaptured(photoUri);
    return await readPhoto(services.textRecognizer, photoUri);
  } catch {
    return { failure: 'cameraFailed' };
  } finally {
    // Chained to `capture`, so that a photo that is written after the timeout is deleted too.
    capture.then(services.camera.deletePhoto).catch(() => {
      // Either no photo exists, or it stays in the cache directory until the system clears it.
    });
  }
}

async function readPhoto(
  textRecognizer: Services['textRecognizer'],
  photoUri: string,
): Promise<LabelScanOutcome> {
  try {
    const lines = await withTimeout(textRecognizer.recognize(photoUri), RECOGNITION_TIMEOUT_MS);
    const label = parseLabelLines(lines);
    return label.ingredients.length > 0 ? { label } : { failure: 'noIngredients' };
  } catch (error) {
    if (error instanceof TimeoutError) return { failure: 'recognitionTimedOut' };
    if (error instanceof LabelTooLongError) return { failure: 'tooMuchText' };
    return { failure: 'noIngredients' };
  }
}

import type { TextRecognizer } from '@/services/textRecognition/TextRecognizer';

import { waitForDuration } from './waitForDuration';

export class FakeRecognizer implements TextRecognizer {
  /** The result of every call. */
  lines = ['Ingredients: Aqua, Niacinamide, Glycerin'];
  delayMs = 0;
  shouldFail = false;

  recognize = async (imageUri: string): Promise<string[]> => {
    await waitForDuration(this.delayMs);
    if (this.shouldFail) throw new Error(`Text recognition failed for ${imageUri}.`);
    return this.lines;
  };
}

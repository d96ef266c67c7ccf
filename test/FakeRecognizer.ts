import type { TextRecognizer } from '@/services/textRecognition/TextRecognizer';

export class FakeRecognizer implements TextRecognizer {
  /** The result of every call. */
  lines = ['Ingredients: Aqua, Niacinamide, Glycerin'];
  delayMs = 0;
  shouldFail = false;

  recognize = async (imageUri: string): Promise<string[]> => {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.shouldFail) throw new Error(`Text recognition failed for ${imageUri}.`);
    return this.lines;
  };
}

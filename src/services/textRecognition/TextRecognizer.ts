export interface TextRecognizer {
  /** Resolves to the lines of text in the image at `imageUri`, in reading order. */
  recognize: (imageUri: string) => Promise<string[]>;
}

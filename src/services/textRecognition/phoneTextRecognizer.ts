import { requireNativeModule } from 'expo';

import { arrangeInReadingOrder } from './arrangeInReadingOrder';
import type { RecognizedLine } from './RecognizedLine';
import type { TextRecognizer } from './TextRecognizer';

/** Implemented in modules/text-recognition. */
interface TextRecognitionModule {
  recognizeLines: (imageUri: string) => Promise<RecognizedLine[]>;
}

export const phoneTextRecognizer: TextRecognizer = {
  recognize: async (imageUri) => {
    const nativeModule = requireNativeModule<TextRecognitionModule>('TextRecognition');
    return arrangeInReadingOrder(await nativeModule.recognizeLines(imageUri));
  },
};

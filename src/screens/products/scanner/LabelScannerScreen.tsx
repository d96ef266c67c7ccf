import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { StackScreenProps } from '@/app/routes';

import { CaptureStep } from './CaptureStep';
import { ReviewStep } from './ReviewStep';
import type { ParsedLabel } from './scanLabel';
import { addCapture, createReview, getKeptNames, type ScanReview } from './scanReview';

type ScannerStep = 'capture' | 'additionalCapture' | 'review';

export function LabelScannerScreen({ navigation }: StackScreenProps<'LabelScanner'>): ReactElement {
  const [step, setStep] = useState<ScannerStep>('capture');
  const [review, setReview] = useState<ScanReview | null>(null);

  // Going back from a retake or an additional capture returns to the unchanged review.
  usePreventRemove(review !== null && step !== 'review', () => setStep('review'));

  function showScannedLabel(label: ParsedLabel): void {
    setReview(
      review && step === 'additionalCapture' ? addCapture(review, label) : createReview(label),
    );
    setStep('review');
  }

  if (!review || step !== 'review') {
    return (
      <CaptureStep
        isAdditionalCapture={step === 'additionalCapture'}
        exitLabel={review ? 'Back to the list' : 'Type the ingredients'}
        onExit={() => navigation.goBack()}
        onScanned={showScannedLabel}
      />
    );
  }

  const scannedLabel = {
    ingredientNames: getKeptNames(review),
    isOrderUnknown: review.isOrderUnknown,
  };
  return (
    <ReviewStep
      review={review}
      onChange={setReview}
      onBack={() => navigation.goBack()}
      onRetake={() => setStep('capture')}
      onAdditionalCapture={() => setStep('additionalCapture')}
      onConfirm={() => navigation.popTo('ProductEdit', { scannedLabel }, { merge: true })}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import type { IconName } from '@/components/base/Icon';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { MessageState } from '@/components/state/MessageState';

import type { ScanFailure } from './scanLabel';

const FAILURE_MESSAGES: Record<ScanFailure, { icon: IconName; title: string; message: string }> = {
  cameraFailed: {
    icon: 'camera-outline',
    title: 'The camera isn’t responding',
    message: 'Close any other app that is using it, then try again.',
  },
  recognitionTimedOut: {
    icon: 'hourglass-outline',
    title: 'Reading took too long',
    message: 'Try again with only the ingredient list in the frame.',
  },
  noIngredients: {
    icon: 'sunny-outline',
    title: 'No ingredients found.\nTry better light',
    message: 'Switch on the torch, or tilt the label away from glare, and hold the phone still.',
  },
  tooMuchText: {
    icon: 'document-text-outline',
    title: 'That’s too much text for one label',
    message: 'Zoom in until only the ingredient list is in the frame.',
  },
};

interface ScanFailureMessageProps {
  failure: ScanFailure;
  onRetry: () => void;
  /** Further buttons. */
  children: ReactNode;
}

export function ScanFailureMessage({
  failure,
  onRetry,
  children,
}: ScanFailureMessageProps): ReactElement {
  useAnnouncement(FAILURE_MESSAGES[failure].title);
  return (
    <MessageState {...FAILURE_MESSAGES[failure]}>
      <Button label="Try again" onPress={onRetry} />
      {children}
    </MessageState>
  );
}

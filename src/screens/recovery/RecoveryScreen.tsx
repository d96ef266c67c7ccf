import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ErrorBanner } from '@/components/state/ErrorBanner';
import { useDataStore } from '@/store/appContext';
import type { DataFailure } from '@/store/dataStore';

import { RecoveryLayout, type RecoveryNotice } from './RecoveryLayout';

interface FailureText {
  notice: RecoveryNotice;
  actionLabel: string;
  /** Shown when the action did not help. */
  retryMessage: string;
}

const FAILURE_TEXTS: Record<DataFailure, FailureText> = {
  readFailed: {
    notice: {
      icon: 'file-tray-full-outline',
      title: 'Couldn’t open your data',
      message: 'This phone’s storage didn’t respond. It can happen when the phone is nearly full.',
    },
    actionLabel: 'Try again',
    retryMessage: 'Still couldn’t open it. Free up some space or restart your phone.',
  },
  newerFormat: {
    notice: {
      icon: 'arrow-up-circle-outline',
      title: 'Update Dewlayer to open your data',
      message: 'A newer version of the app saved it. Install the update from your app store.',
    },
    actionLabel: 'Check again',
    retryMessage: 'This version is still too old. Update Dewlayer, then open it again.',
  },
  rootMissing: {
    notice: {
      icon: 'bandage-outline',
      title: 'Your data needs a quick repair',
      message: 'Dewlayer found your data on this phone, but lost its link to it.',
    },
    actionLabel: 'Recover my data',
    retryMessage: 'Couldn’t recover it. Free up some space and try again.',
  },
};

export function RecoveryScreen(): ReactElement | null {
  const status = useDataStore((state) => state.status);
  const retry = useDataStore((state) =>
    state.status === 'rootMissing' ? state.recoverData : state.loadData,
  );
  const [isRetrying, setIsRetrying] = useState(false);
  const [retriedStatus, setRetriedStatus] = useState<typeof status | null>(null);
  if (status === 'loading' || status === 'ready') return null;

  async function runRetry(): Promise<void> {
    setIsRetrying(true);
    // After a success the status changes and this screen unmounts.
    await Promise.allSettled([retry()]);
    setRetriedStatus(status);
    setIsRetrying(false);
  }

  const { notice, actionLabel, retryMessage } = FAILURE_TEXTS[status];
  return (
    <RecoveryLayout
      notice={notice}
      footer={
        <>
          {retriedStatus === status && !isRetrying && <ErrorBanner message={retryMessage} />}
          <Button label={actionLabel} isLoading={isRetrying} onPress={() => void runRetry()} />
        </>
      }
    />
  );
}

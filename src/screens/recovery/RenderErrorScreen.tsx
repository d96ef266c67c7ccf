import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { useSaveBackup } from '@/screens/settings/data/useSaveBackup';

import { RecoveryLayout, type RecoveryNotice } from './RecoveryLayout';

const NOTICE: RecoveryNotice = {
  icon: 'construct-outline',
  title: 'Something went wrong',
  message:
    'Dewlayer couldn’t show this screen. If it keeps happening, save a backup and check your app store for an update.',
};

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { progress, startBackup, resultNotice } = useSaveBackup();
  return (
    <RecoveryLayout
      notice={NOTICE}
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button
            label="Save a backup"
            variant="secondary"
            isLoading={progress !== null}
            onPress={startBackup}
          />
        </>
      }
    >
      {resultNotice}
    </RecoveryLayout>
  );
}

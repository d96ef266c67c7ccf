import type { ReactElement } from 'react';

import { Divider } from '@/components/base/Divider';

import { RestoreBackupRow } from './RestoreBackupRow';
import { SaveBackupRow } from './SaveBackupRow';

export function BackupRows(): ReactElement {
  return (
    <>
      <SaveBackupRow />
      <Divider />
      <RestoreBackupRow />
    </>
  );
}

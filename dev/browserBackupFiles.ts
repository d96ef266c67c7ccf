import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFileService } from '@/services/backupFiles/BackupFileService';

/** For the browser preview, where a download replaces the share sheet. */
export const browserBackupFiles: BackupFileService = {
  shareFile: (fileName, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  pickFile: async (maxByteCount) => {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  removeTemporaryFiles: () => Promise.resolve(),
};

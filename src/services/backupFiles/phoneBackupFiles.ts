import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileService } from './BackupFileService';

const SHARE_DIRECTORY_NAME = 'Backups';
/** expo-document-picker copies the chosen file into this cache directory on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function removeCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const phoneBackupFiles: BackupFileService = {
  shareFile: async (fileName, text) => {
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // The receiving app may read the file after this resolves, so it stays until
    // removeTemporaryFiles runs.
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: 'Save a backup',
    });
  },

  pickFile: async (maxByteCount) => {
    try {
      // No type filter: mail clients and cloud drives report JSON under several MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return { status: 'cancelled' };
      const file = new File(asset.uri);
      if (file.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', bytes: await file.bytes() };
    } finally {
      removeCacheDirectory(PICKER_DIRECTORY_NAME);
    }
  },

  removeTemporaryFiles: () =>
    Promise.resolve().then(() => {
      removeCacheDirectory(SHARE_DIRECTORY_NAME);
      removeCacheDirectory(PICKER_DIRECTORY_NAME);
    }),
};

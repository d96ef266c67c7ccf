import type { BackupFileService, PickedFile } from '@/services/backupFiles/BackupFileService';

export class FakeBackupFiles implements BackupFileService {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** The content of the file that the user chooses. Null cancels the picker. */
  textToPick: string | null = null;
  hasTemporaryFiles = false;
  shouldFail = false;

  shareFile = async (fileName: string, text: string): Promise<void> => {
    if (this.shouldFail) throw new Error(`Unable to write ${fileName}.`);
    this.sharedFiles.push({ fileName, text });
    this.hasTemporaryFiles = true;
  };

  pickFile = async (maxByteCount: number): Promise<PickedFile> => {
    if (this.shouldFail) throw new Error('Failed to read the selected document.');
    if (this.textToPick === null) return { status: 'cancelled' };
    const bytes = new TextEncoder().encode(this.textToPick);
    return bytes.length > maxByteCount ? { status: 'tooLarge' } : { status: 'picked', bytes };
  };

  removeTemporaryFiles = async (): Promise<void> => {
    this.hasTemporaryFiles = false;
  };
}

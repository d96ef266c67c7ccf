export type PickedFile =
  { status: 'cancelled' } | { status: 'tooLarge' } | { status: 'picked'; bytes: Uint8Array };

export interface BackupFileService {
  /** Hands `text` to the share sheet. Resolves when the sheet closes, whatever the user chose. */
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Lets the user choose a file, and reads it unless it is larger than `maxByteCount`. */
  pickFile: (maxByteCount: number) => Promise<PickedFile>;
  /** Removes the copies that `shareFile` and `pickFile` left in the cache. */
  removeTemporaryFiles: () => Promise<void>;
}

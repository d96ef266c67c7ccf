import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backup';
import type { BackupRefusal } from '@/domain/backup/parseBackup';

export type RefusalReason = BackupRefusal | 'readFailed';

export const REFUSAL_NOTICES: Record<RefusalReason, { title: string; message: string }> = {
  readFailed: {
    title: 'Couldn’t open this file',
    message: 'If it’s in a cloud drive, download it to this phone first.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: `Dewlayer opens backups of up to ${MAX_BACKUP_MEGABYTES} MB. Check that you chose the right file.`,
  },
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Download it again, or choose another backup.',
  },
  notUtf8: {
    title: 'This file isn’t in the backup format',
    message: 'Choose the original backup. If you edited it, save it again as UTF-8 text.',
  },
  foreign: {
    title: 'This isn’t a Dewlayer backup',
    message: 'Look for a file whose name starts with “dewlayer-backup”.',
  },
  tooDeep: {
    title: 'This file isn’t laid out like a backup',
    message: 'Its contents are nested too deeply to open. Choose a backup that Dewlayer saved.',
  },
  tooManyContainers: {
    title: 'This file holds too many items',
    message: 'It has more in it than any backup can. Choose a backup that Dewlayer saved.',
  },
  malformedJson: {
    title: 'This backup is damaged',
    message:
      'It may have been cut short on its way here. Download it again, or use an earlier one.',
  },
  newerFormat: {
    title: 'Update Dewlayer to open this backup',
    message: 'A newer version of the app made it. Update from your app store, then try again.',
  },
  invalidRecord: {
    title: 'Part of this backup can’t be read',
    message:
      'Some details are missing or were changed. Use the original file or an earlier backup.',
  },
  duplicateDate: {
    title: 'This backup lists a day twice',
    message: 'The journal holds one entry a day. Use the original file or an earlier backup.',
  },
  duplicateId: {
    title: 'This backup lists an item twice',
    message: 'A product or journal entry is repeated. Use the original file or an earlier backup.',
  },
};

import backup from './fixtures/backup-v1.json';

/** Returns the JSON text of the backup fixture, with `fields` applied at the top level. */
export function stringifyBackup(fields: object): string {
  return JSON.stringify({ ...backup, ...fields });
}

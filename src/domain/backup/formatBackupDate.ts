import { format } from 'date-fns/format';

/** Returns the local date of the ISO `timestamp`, such as "10 Jan 2027". */
export function formatBackupDate(timestamp: string): string {
  return format(new Date(timestamp), 'd MMM yyyy');
}

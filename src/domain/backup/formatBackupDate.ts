import { format } from 'date-fns/format';

/** Returns the local date of the ISO `timestamp`, such as "Jan 10, 2027". */
export function formatBackupDate(timestamp: string): string {
  return format(new Date(timestamp), 'MMM d, yyyy');
}

import { type LocalDate, toLocalDate } from '../calendar/localDate';
import { getRoutineMoment } from '../routine/getRoutineMoment';
import type { Run } from './run';

/** Returns `date`, or the routine date at `startedAt` when a later day's routine was run early. */
export function getJournalDate({ date, startedAt }: Pick<Run, 'date' | 'startedAt'>): LocalDate {
  const startTime = new Date(startedAt);
  return date > toLocalDate(startTime) ? getRoutineMoment(startTime).date : date;
}

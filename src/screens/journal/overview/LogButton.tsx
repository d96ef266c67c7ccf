import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { getWeekday, type LocalDate, toLocalDate } from '@/domain/calendar/localDate';
import { WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import { findEntry } from '@/domain/journal/journalCalendar';
import { getRoutineMoment } from '@/domain/routine/getRoutineMoment';
import { useJournalStore } from '@/store/appContext';
import { useCurrentTime } from '@/store/useCurrentTime';

interface LogButtonProps {
  /** The header's form, which shows only the day's name. */
  isCompact?: boolean;
  onOpenEntry: (date: LocalDate) => void;
}

/** Opens today's entry. Until 04:00 it opens the routine date instead, while that is unlogged. */
export function LogButton({ isCompact = false, onOpenEntry }: LogButtonProps): ReactElement {
  const now = useCurrentTime();
  const entriesByMonth = useJournalStore((state) => state.entriesByMonth);
  const today = toLocalDate(now);
  const routineDate = getRoutineMoment(now).date;
  const date = findEntry(entriesByMonth, routineDate) ? today : routineDate;

  const isLogged = findEntry(entriesByMonth, date) !== undefined;
  const weekdayName = WEEKDAY_NAMES[getWeekday(date)];
  const fullLabel = `${isLogged ? 'Edit' : 'Log'} ${date === today ? 'today' : weekdayName}`;
  const openEntry = (): void => onOpenEntry(date);

  if (!isCompact) return <Button label={fullLabel} icon="add" onPress={openEntry} />;
  return (
    <Button
      label={date === today ? 'Today' : weekdayName}
      accessibilityLabel={fullLabel}
      icon={isLogged ? 'checkmark' : 'add'}
      variant={isLogged ? 'secondary' : 'filled'}
      size="small"
      onPress={openEntry}
    />
  );
}

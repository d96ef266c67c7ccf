import { memo, type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import type { LocalDate } from '@/domain/calendar/localDate';
import { formatRelativeDate } from '@/domain/journal/formatJournalDate';
import { useJournalStore } from '@/store/appContext';
import { useFirstWeekday } from '@/store/useFirstWeekday';

import { MonthCalendar } from './MonthCalendar';

interface EntryDatePickerProps {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

export const EntryDatePicker = memo(function EntryDatePicker({
  date,
  today,
  onChange,
}: EntryDatePickerProps): ReactElement {
  const firstWeekday = useFirstWeekday();
  const entriesByMonth = useJournalStore((state) => state.entriesByMonth);
  const [isOpen, setIsOpen] = useState(false);
  const label = formatRelativeDate(date, today);

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(selectedDate: LocalDate): void {
    onChange(selectedDate);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label}, change date`}
        icon="calendar-outline"
        variant="secondary"
        size="small"
        onPress={openCalendar}
        style={styles.button}
      />
      <Sheet isVisible={isOpen} title="Choose a day" onClose={() => setIsOpen(false)}>
        <MonthCalendar
          selectedDate={date}
          today={today}
          firstWeekday={firstWeekday}
          entriesByMonth={entriesByMonth}
          onSelect={selectDate}
        />
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  button: { maxWidth: '55%' },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import type { LocalDate } from '@/domain/calendar/localDate';
import { listWeekdaysFrom, type Weekday, WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import { formatMonth } from '@/domain/journal/formatJournalDate';
import {
  canLogDate,
  type EntriesByMonth,
  findEntry,
  getMonth,
  listMonthWeeks,
  shiftMonth,
} from '@/domain/journal/journalCalendar';
import { SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';

import { CalendarDay } from './CalendarDay';

const WEEK_HEIGHT = 52;

interface MonthCalendarProps {
  selectedDate: LocalDate;
  today: LocalDate;
  firstWeekday: Weekday;
  entriesByMonth: EntriesByMonth;
  onSelect: (date: LocalDate) => void;
}

export function MonthCalendar({
  selectedDate,
  today,
  firstWeekday,
  entriesByMonth,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const [month, setMonth] = useState(() => getMonth(selectedDate));
  const nextMonth = shiftMonth(month, 1);

  return (
    <View style={styles.calendar}>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <AppText role="heading" variant="heading" align="center" style={styles.cell}>
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={nextMonth > getMonth(today) && !(nextMonth in entriesByMonth)}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.columnHeaders}>
        {listWeekdaysFrom(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.cell}
          >
            {WEEKDAY_NAMES[weekday].slice(0, 3)}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(month, firstWeekday).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {date && (
                <CalendarDay
                  date={date}
                  rating={findEntry(entriesByMonth, date)?.rating}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  isDisabled={!canLogDate(entriesByMonth, date, today)}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaching into the gutter keeps seven columns 44 pt wide on a 320 pt screen.
  calendar: { marginHorizontal: -14 },
  monthRow: { flexDirection: 'row', alignItems: 'center' },
  columnHeaders: { flexDirection: 'row', paddingVertical: SPACING.sm },
  week: { flexDirection: 'row', height: WEEK_HEIGHT },
  cell: { flex: 1 },
});

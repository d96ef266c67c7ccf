import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import {
  getWeekday,
  listWeekDates,
  type LocalDate,
  parseLocalDate,
} from '@/domain/calendar/localDate';
import { WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import type { WeekWarning } from '@/domain/interactions/findWeekWarnings';
import { useFirstWeekday } from '@/store/useFirstWeekday';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles } from '@/theme/theme';

const MARK_SIZE = 11;

interface WeekRowProps {
  today: LocalDate;
  selectedDate: LocalDate;
  /** The warnings of the selected slot. */
  warnings: WeekWarning[];
  onSelect: (date: LocalDate) => void;
}

export function WeekRow({ today, selectedDate, warnings, onSelect }: WeekRowProps): ReactElement {
  const styles = useStyles();
  const firstWeekday = useFirstWeekday();
  const days = useMemo(
    () =>
      listWeekDates(today, firstWeekday).map((date) => ({
        date,
        weekday: getWeekday(date),
        dayOfMonth: parseLocalDate(date).getDate(),
      })),
    [firstWeekday, today],
  );
  return (
    <View role="radiogroup" aria-label="Day" style={styles.row}>
      {days.map(({ date, weekday, dayOfMonth }) => {
        const isSelected = date === selectedDate;
        const level = warnings.find((warning) => warning.weekday === weekday)?.level;
        const labelParts = [
          `${WEEKDAY_NAMES[weekday]} ${dayOfMonth}`,
          date === today && 'today',
          level && LEVEL_STYLES[level].label,
        ];
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={labelParts.filter(Boolean).join(', ')}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'onFill' : 'textOnSky'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {WEEKDAY_NAMES[weekday].charAt(0)}
            </AppText>
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onFill' : 'textPrimary'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {dayOfMonth}
            </AppText>
            <View style={styles.mark}>
              {level && (
                <Icon
                  name={LEVEL_STYLES[level].icon}
                  size={MARK_SIZE}
                  color={isSelected ? 'onFill' : level}
                />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 4 },
  day: { flex: 1, alignItems: 'center', paddingTop: 7, paddingBottom: 3, borderRadius: 16 },
  today: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.selectedFill },
  mark: { height: MARK_SIZE + 1 },
}));

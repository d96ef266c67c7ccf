import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Touchable } from '@/components/base/Touchable';
import { listWeekdaysFrom, type Weekday, WEEKDAY_NAMES, WEEKDAYS } from '@/domain/calendar/weekday';
import { RADII } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles, useTheme } from '@/theme/theme';

interface WeekdayPickerProps {
  /** What the days belong to. Each day is labelled "Monday, <label>". */
  label: string;
  weekdays: readonly Weekday[];
  firstWeekday: Weekday;
  onChange: (weekdays: Weekday[]) => void;
  selectedColor?: 'selectedFill' | 'selectedFillAlternate';
}

export function WeekdayPicker({
  label,
  weekdays,
  firstWeekday,
  onChange,
  selectedColor = 'selectedFill',
}: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  function toggleWeekday(toggledWeekday: Weekday): void {
    onChange(
      WEEKDAYS.filter((weekday) =>
        weekday === toggledWeekday ? !weekdays.includes(weekday) : weekdays.includes(weekday),
      ),
    );
  }

  return (
    <View style={styles.row}>
      {listWeekdaysFrom(firstWeekday).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={`${WEEKDAY_NAMES[weekday]}, ${label}`}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.cell}
          >
            <View style={[styles.circle, isSelected && { backgroundColor: colors[selectedColor] }]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onFill' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {WEEKDAY_NAMES[weekday].charAt(0)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -3 },
  cell: { flex: 1, justifyContent: 'center', paddingHorizontal: 3 },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));

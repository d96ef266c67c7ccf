import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Touchable } from '@/components/base/Touchable';
import { type LocalDate, parseLocalDate } from '@/domain/calendar/localDate';
import { formatFullDate } from '@/domain/journal/formatJournalDate';
import type { Rating } from '@/domain/journal/journalEntry';
import { RADII } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles } from '@/theme/theme';

import { RATING_LABELS } from '../journalLabels';
import { RatingEmoji } from '../RatingEmoji';

interface CalendarDayProps {
  date: LocalDate;
  /** Undefined when the date has no entry. */
  rating: Rating | undefined;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  rating,
  isToday,
  isSelected,
  isDisabled,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const labelParts = [
    formatFullDate(date),
    isToday && 'today',
    rating && `logged as ${RATING_LABELS[rating].name}`,
  ];

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <AppText
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onFill' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {parseLocalDate(date).getDate()}
      </AppText>
      {rating && <RatingEmoji rating={rating} size={14} />}
      {!rating && !isDisabled && (
        <View style={[styles.emptyMark, isSelected && styles.selectedEmptyMark]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', paddingTop: 5, borderRadius: RADII.input },
  today: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.selectedFill },
  emptyMark: {
    width: 12,
    height: 12,
    marginTop: 3,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    borderRadius: RADII.pill,
  },
  selectedEmptyMark: { borderColor: colors.onFill },
  disabled: { opacity: 0.35 },
}));

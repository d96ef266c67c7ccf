import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Touchable } from '@/components/base/Touchable';
import { type Rating, RATINGS } from '@/domain/journal/journalEntry';
import { RADII, SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles } from '@/theme/theme';

import { RATING_LABELS } from '../journalLabels';
import { RatingEmoji } from '../RatingEmoji';

interface RatingPickerProps {
  question: string;
  caption: string;
  rating: Rating | null;
  isInvalid: boolean;
  onChange: (rating: Rating) => void;
}

export function RatingPicker({
  question,
  caption,
  rating,
  isInvalid,
  onChange,
}: RatingPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {question}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {RATINGS.map((option) => {
          const isSelected = option === rating;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={RATING_LABELS[option].name}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={[styles.option, isSelected && styles.selected, isInvalid && styles.invalid]}
            >
              <RatingEmoji rating={option} size={30} />
              <AppText
                variant={isSelected ? 'label' : 'caption'}
                color={isSelected ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {RATING_LABELS[option].name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  options: { flexDirection: 'row', gap: 6, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceMuted },
  invalid: { borderColor: colors.avoid },
}));

import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import type { Rating } from '@/domain/journal/journalEntry';

import { RATING_LABELS } from './journalLabels';

/** Decorative: the text beside it names the rating. */
export function RatingEmoji({ rating, size }: { rating: Rating; size: number }): ReactElement {
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: Math.round(size * 1.3) }}
    >
      {RATING_LABELS[rating].emoji}
    </AppText>
  );
}

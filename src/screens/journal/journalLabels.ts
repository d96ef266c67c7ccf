import type { Concern, Rating } from '@/domain/journal/journalEntry';

export const RATING_LABELS: Record<Rating, { emoji: string; name: string }> = {
  1: { emoji: '😣', name: 'Bad' },
  2: { emoji: '😕', name: 'Poor' },
  3: { emoji: '😐', name: 'Okay' },
  4: { emoji: '🙂', name: 'Good' },
  5: { emoji: '😄', name: 'Great' },
};

export const CONCERN_LABELS: Record<Concern, string> = {
  breakouts: 'Breakouts',
  dryness: 'Dryness',
  redness: 'Redness',
  oiliness: 'Oiliness',
  sensitivity: 'Sensitivity',
};

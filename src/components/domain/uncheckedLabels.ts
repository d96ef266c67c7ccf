import type { UncheckedReason } from '@/domain/ingredients/getUncheckedReason';

export const UNCHECKED_TAG = {
  label: 'Not checked',
  tone: 'caution',
  icon: 'help-circle',
} as const;

export const UNCHECKED_MESSAGES: Record<UncheckedReason, string> = {
  noIngredients: 'Add its ingredients to have it checked.',
  unreadableText: 'Dewlayer can’t read this list. Use the English (INCI) ingredient names.',
  unansweredSuggestion: 'A spelling question is waiting for your answer.',
};

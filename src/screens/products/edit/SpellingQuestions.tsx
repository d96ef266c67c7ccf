import type { ReactElement } from 'react';

import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { WrappingRow } from '@/components/base/WrappingRow';
import { applySpellingSuggestion } from '@/domain/ingredients/applySpellingSuggestion';
import { findSpellingSuggestions } from '@/domain/ingredients/findSpellingSuggestions';
import { SPACING } from '@/theme/metrics';

import type { ProductSectionProps } from './ProductSectionProps';

export function SpellingQuestions({ product, onChange }: ProductSectionProps): ReactElement[] {
  const { ingredientsText, confirmedSpellings = [] } = product;
  return findSpellingSuggestions(product).map((suggestion) => (
    <Banner
      key={suggestion.entry}
      tone="caution"
      icon="help-circle"
      title={`Did you mean ${suggestion.suggestedName}?`}
      message={`You wrote “${suggestion.entry}”.`}
    >
      <WrappingRow gap={SPACING.lg} style={{ paddingTop: SPACING.xs }}>
        <Button
          label="Yes, fix it"
          accessibilityLabel={`Yes, use ${suggestion.suggestedName}`}
          variant="inverse"
          size="small"
          onPress={() =>
            onChange({ ingredientsText: applySpellingSuggestion(ingredientsText, suggestion) })
          }
        />
        <Button
          label="No"
          accessibilityLabel={`No, keep ${suggestion.entry}`}
          variant="text"
          onPress={() =>
            onChange({ confirmedSpellings: [...confirmedSpellings, suggestion.entry] })
          }
        />
      </WrappingRow>
    </Banner>
  ));
}

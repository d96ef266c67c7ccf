import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { PREGNANCY_NOTE } from '@/components/domain/healthNotes';
import { UNCHECKED_MESSAGES } from '@/components/domain/uncheckedLabels';
import { getUncheckedReason } from '@/domain/ingredients/getUncheckedReason';
import { needsPregnancyNote } from '@/domain/interactions/needsPregnancyNote';
import { formatCount } from '@/domain/text/formatCount';

import { ActiveSwitches } from './ActiveSwitches';
import { ProductWarningList } from './ProductWarningList';
import type { ProductSectionProps } from './ProductSectionProps';
import { SpellingQuestions } from './SpellingQuestions';

export function IngredientPreview({ product, onChange }: ProductSectionProps): ReactElement {
  const { ingredients, actives } = product;
  const uncheckedReason = getUncheckedReason(product);
  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {uncheckedReason === 'noIngredients'
          ? 'Not checked yet. Paste or type the list to see its actives and any clash with your shelf.'
          : `${formatCount(ingredients.length, 'ingredient')} · ${formatCount(actives.length, 'active')} found`}
      </AppText>
      <ProductWarningList product={product} />
      <SpellingQuestions product={product} onChange={onChange} />
      <ActiveSwitches
        product={product}
        onChange={(activeOverrides) => onChange({ activeOverrides })}
      />
      {uncheckedReason === 'unreadableText' && (
        <Banner
          tone="caution"
          icon="help-circle"
          title="Not checked"
          message={UNCHECKED_MESSAGES.unreadableText}
        />
      )}
      {needsPregnancyNote(product) && (
        <Banner tone="safe" icon="information-circle" message={PREGNANCY_NOTE} />
      )}
    </Card>
  );
}

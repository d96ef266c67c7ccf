import type { ReactElement } from 'react';

import { Banner } from '@/components/base/Banner';
import { Field } from '@/components/base/Field';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { SLOT_OPTIONS } from '@/components/domain/productLabels';
import { isSunProtection } from '@/domain/ingredients/isSunProtection';
import { isMovedToEvening } from '@/domain/routine/isEveningOnly';

import type { ProductSectionProps } from './ProductSectionProps';

const USAGE_OPTIONS = [...SLOT_OPTIONS, { value: 'both', label: 'Both' }] as const;

export function UsageField({ product, onChange }: ProductSectionProps): ReactElement {
  return (
    <Field label="When">
      <SegmentedControl
        label="When"
        options={USAGE_OPTIONS}
        value={product.usage}
        onChange={(usage) => onChange({ usage })}
      />
      {isMovedToEvening(product) && (
        <Banner
          tone="caution"
          icon="moon"
          message="Evenings only. Retinoids weaken in daylight and make skin more sensitive to the sun."
        />
      )}
      {product.usage !== 'am' && isSunProtection(product) && (
        <Banner
          tone="morning"
          icon="sunny"
          message="Mornings only. Sun protection isn’t needed at night."
        />
      )}
    </Field>
  );
}

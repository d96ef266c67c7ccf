import type { ReactElement } from 'react';

import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { WrappingRow } from '@/components/base/WrappingRow';
import { type Concern, CONCERNS } from '@/domain/journal/journalEntry';

import { CONCERN_LABELS } from '../journalLabels';
import { toggleItem } from './toggleItem';

interface ConcernPickerProps {
  concerns: Concern[];
  onChange: (concerns: Concern[]) => void;
}

export function ConcernPicker({ concerns, onChange }: ConcernPickerProps): ReactElement {
  return (
    <Field label="Concerns">
      <WrappingRow>
        {CONCERNS.map((concern) => (
          <Chip
            key={concern}
            role="checkbox"
            label={CONCERN_LABELS[concern]}
            isSelected={concerns.includes(concern)}
            onPress={() => onChange(toggleItem(concerns, concern))}
          />
        ))}
      </WrappingRow>
    </Field>
  );
}

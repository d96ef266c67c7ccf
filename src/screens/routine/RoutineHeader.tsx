import type { ReactElement } from 'react';

import { Header } from '@/components/base/Header';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { SLOT_OPTIONS } from '@/components/domain/productLabels';
import type { Slot } from '@/domain/products/product';
import { useNarrowLayout } from '@/theme/useNarrowLayout';

interface RoutineHeaderProps {
  title: string;
  subtitle: string;
  slot: Slot;
  onSlotChange: (slot: Slot) => void;
}

export function RoutineHeader({
  title,
  subtitle,
  slot,
  onSlotChange,
}: RoutineHeaderProps): ReactElement {
  const isNarrow = useNarrowLayout();
  return (
    <Header
      title={title}
      subtitle={subtitle}
      subtitleColor="textOnSky"
      isCompact={isNarrow}
      action={
        <SegmentedControl
          label="Time of day"
          options={SLOT_OPTIONS}
          value={slot}
          onChange={onSlotChange}
          trackColor="surfaceTranslucent"
          style={{ width: isNarrow ? 132 : 148 }}
        />
      }
    />
  );
}

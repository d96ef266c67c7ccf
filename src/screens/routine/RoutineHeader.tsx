import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Header } from '@/components/base/Header';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { SLOT_OPTIONS } from '@/components/domain/productLabels';
import type { Slot } from '@/domain/products/product';
import { useLargeText } from '@/theme/useLargeText';

const NARROW_SCREEN_WIDTH = 370;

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
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const isLargeText = useLargeText();
  return (
    <Header
      title={title}
      subtitle={subtitle}
      subtitleColor="textOnSky"
      isCompact={isNarrow || isLargeText}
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

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Tag, type TagProps } from '@/components/base/Tag';
import { Touchable } from '@/components/base/Touchable';
import { WrappingRow } from '@/components/base/WrappingRow';
import { ACTIVE_KEYS, type ActiveKey } from '@/domain/ingredients/activeKey';
import { ACTIVE_LABELS } from '@/domain/ingredients/activeLabels';
import type { Product } from '@/domain/products/product';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

interface ActiveSwitchesProps {
  product: Product;
  onChange: (activeOverrides: Product['activeOverrides']) => void;
}

/** One switch per detected active. A second press returns it to what was detected. */
export function ActiveSwitches({ product, onChange }: ActiveSwitchesProps): ReactElement | null {
  const { actives, traceActives, ignoredActives, activeOverrides = {} } = product;
  const keys = ACTIVE_KEYS.filter(
    (key) => actives.includes(key) || traceActives.includes(key) || ignoredActives.includes(key),
  );
  if (keys.length === 0) return null;

  function toggleActive(key: ActiveKey): void {
    const { [key]: override, ...otherOverrides } = activeOverrides;
    onChange(
      override === undefined
        ? { ...otherOverrides, [key]: !actives.includes(key) }
        : otherOverrides,
    );
  }

  function getTag(key: ActiveKey): TagProps {
    const label = ACTIVE_LABELS[key];
    if (actives.includes(key)) return { label, icon: 'checkmark' };
    if (traceActives.includes(key))
      return { label: `${label} (trace)`, tone: 'neutral', icon: 'water-outline' };
    return { label: `${label} (off)`, tone: 'neutral', icon: 'close' };
  }

  return (
    <>
      <WrappingRow gap={0} style={styles.switches}>
        {keys.map((key) => (
          <Touchable
            key={key}
            role="switch"
            aria-checked={actives.includes(key)}
            onPress={() => toggleActive(key)}
            style={styles.target}
          >
            <Tag {...getTag(key)} />
          </Touchable>
        ))}
      </WrappingRow>
      <AppText variant="caption" color="textSecondary">
        Tap an active to switch it on or off.
        {traceActives.length > 0 && ' A trace is too far down the list to raise a warning.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  switches: { columnGap: SPACING.sm, marginVertical: -SPACING.md },
  target: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE },
});

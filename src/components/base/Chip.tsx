import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="bodyStrong" color={isSelected ? 'onFill' : 'textPrimary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.selectedFill },
}));

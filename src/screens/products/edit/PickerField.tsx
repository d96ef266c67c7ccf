import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Field } from '@/components/base/Field';
import { Icon } from '@/components/base/Icon';
import { Sheet } from '@/components/base/Sheet';
import { Touchable } from '@/components/base/Touchable';
import { WrappingRow } from '@/components/base/WrappingRow';
import { RADII, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';
import { useLargeText } from '@/theme/useLargeText';

interface PickerFieldProps<Value extends string> {
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  renderImage?: (value: Value) => ReactNode;
}

export function PickerField<Value extends string>({
  label,
  values,
  valueLabels,
  value,
  onChange,
  renderImage,
}: PickerFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseValue(newValue: Value): void {
    onChange(newValue);
    setIsOpen(false);
  }

  return (
    <Field label={label} style={styles.field}>
      <Touchable
        aria-label={`${label}: ${valueLabels[value]}`}
        onPress={openPicker}
        style={styles.control}
      >
        <AppText style={styles.valueText}>{valueLabels[value]}</AppText>
        <Icon name="chevron-down" size={18} color="textPrimary" />
      </Touchable>
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <WrappingRow role="radiogroup" aria-label={label}>
          {values.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === value}
              onPress={() => chooseValue(option)}
              style={[
                styles.option,
                isLargeText && styles.wideOption,
                option === value && styles.selectedOption,
              ]}
            >
              {renderImage?.(option)}
              <AppText
                variant="bodyStrong"
                color={option === value ? 'accent' : 'textPrimary'}
                style={styles.valueText}
              >
                {valueLabels[option]}
              </AppText>
            </Touchable>
          ))}
        </WrappingRow>
      </Sheet>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flexGrow: 1, minWidth: '46%' },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  valueText: { flexGrow: 1, flexShrink: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    flexGrow: 1,
    flexBasis: '46%',
    minHeight: 56,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
  wideOption: { flexBasis: '100%' },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.surfaceMuted },
}));

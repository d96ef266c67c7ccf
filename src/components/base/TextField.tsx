import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { FONT_NAME_BY_WEIGHT, MAX_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles, useTheme } from '@/theme/theme';

import { Field, type FieldProps } from './Field';

type TextFieldProps = Omit<FieldProps, 'children'> &
  Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

export function TextField({
  label,
  action,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} action={action} error={error} style={style}>
      <TextInput
        aria-label={label}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.input,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: FONT_NAME_BY_WEIGHT.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 104, maxHeight: 180, lineHeight: 22, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  invalid: { borderColor: colors.avoid, outlineColor: colors.avoid },
}));

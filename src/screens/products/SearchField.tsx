import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { GUTTER, RADII, SPACING } from '@/theme/metrics';
import { FONT_NAME_BY_WEIGHT, MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles, useTheme } from '@/theme/theme';

const LABEL = 'Search name, brand or ingredient';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        cursorColor={colors.accent}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.textPrimary,
    fontFamily: FONT_NAME_BY_WEIGHT.regular,
    fontSize: 15,
  },
}));

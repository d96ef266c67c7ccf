import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/base/TextField';
import { CATEGORY_LABELS, TEXTURE_LABELS } from '@/components/domain/productLabels';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { CATEGORIES, type ProductRecord, TEXTURES } from '@/domain/products/product';
import { SPACING } from '@/theme/metrics';
import { useLargeText } from '@/theme/useLargeText';

import { PickerField } from './PickerField';

interface IdentityFieldsProps extends Pick<
  ProductRecord,
  'id' | 'name' | 'brand' | 'category' | 'texture'
> {
  nameError: string | undefined;
  brandError: string | undefined;
  onChange: (changes: Partial<ProductRecord>) => void;
}

/** Takes single fields, so that typing ingredients does not render it. */
export const IdentityFields = memo(function IdentityFields({
  id,
  name,
  brand = '',
  category,
  texture,
  nameError,
  brandError,
  onChange,
}: IdentityFieldsProps): ReactElement {
  const isLargeText = useLargeText();
  return (
    <>
      <View style={styles.row}>
        <ProductThumbnail product={{ id, category }} size={74} />
        <TextField
          label="Name"
          value={name}
          error={nameError}
          onChangeText={(text) => onChange({ name: text })}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.cell}
        />
      </View>
      <TextField
        label="Brand (optional)"
        value={brand}
        error={brandError}
        onChangeText={(text) => onChange({ brand: text })}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <View style={[styles.row, isLargeText && styles.stacked]}>
        <PickerField
          label="Category"
          values={CATEGORIES}
          valueLabels={CATEGORY_LABELS}
          value={category}
          onChange={(value) => onChange({ category: value })}
          renderImage={(value) => (
            <ProductThumbnail product={{ id, category: value }} size={32} hasTile={false} />
          )}
        />
        <PickerField
          label="Texture"
          values={TEXTURES}
          valueLabels={TEXTURE_LABELS}
          value={texture}
          onChange={(value) => onChange({ texture: value })}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  cell: { flex: 1 },
});

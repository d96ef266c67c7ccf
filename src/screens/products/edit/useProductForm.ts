import { useCallback, useMemo, useState } from 'react';

import type { StackParams } from '@/app/routes';
import { validateIngredientsText } from '@/domain/ingredients/validateIngredientsText';
import { buildProduct } from '@/domain/products/buildProduct';
import type { Product, ProductRecord } from '@/domain/products/product';
import { createBlankRecord, type ProductDraft, resolveDraft } from '@/domain/products/productDraft';
import { mergeIntoIngredientsText } from '@/domain/scanner/mergeIntoIngredientsText';
import { useProductStore, useServices } from '@/store/appContext';

interface ProductForm {
  draft: ProductDraft;
  record: ProductRecord;
  /** `record` with its derived fields. Text past the limits is not analysed. */
  product: Product;
  ingredientsError: string | null;
  changeFields: (changes: Partial<ProductRecord>) => void;
}

/** Holds the unsaved product and merges each scanned label into it once. */
export function useProductForm({
  productId,
  scannedLabel,
}: StackParams['ProductEdit']): ProductForm {
  const { device } = useServices();
  const storedProduct = useProductStore((state) =>
    state.products.find(({ id }) => id === productId),
  );
  const [draft, setDraft] = useState<ProductDraft>(() => ({
    original: storedProduct ?? createBlankRecord(device.createId(), new Date()),
    isNew: !storedProduct,
    changes: {},
  }));
  const [mergedLabel, setMergedLabel] = useState(scannedLabel);

  const changeFields = useCallback((changes: Partial<ProductRecord>) => {
    setDraft((current) => ({ ...current, changes: { ...current.changes, ...changes } }));
  }, []);

  const record = useMemo(() => resolveDraft(draft), [draft]);
  const { ingredientsText } = record;
  const ingredientsError = useMemo(
    () => validateIngredientsText(ingredientsText),
    [ingredientsText],
  );
  const product = useMemo(
    () => buildProduct(ingredientsError ? { ...record, ingredientsText: '' } : record),
    [ingredientsError, record],
  );

  if (scannedLabel && scannedLabel !== mergedLabel) {
    const merge = mergeIntoIngredientsText(ingredientsText, scannedLabel.ingredientNames);
    setMergedLabel(scannedLabel);
    changeFields({ ingredientsText: merge.ingredientsText });
    if (merge.isOrderUnknown || scannedLabel.isOrderUnknown)
      changeFields({ isIngredientOrderUnknown: true });
  }

  return { draft, record, product, ingredientsError, changeFields };
}

import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import type { StackScreenProps } from '@/app/routes';
import { Button } from '@/components/base/Button';
import { Dialog } from '@/components/base/Dialog';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { TextField } from '@/components/base/TextField';
import { ErrorBanner } from '@/components/state/ErrorBanner';
import { DELETE_FAILED_MESSAGE, SAVE_FAILED_MESSAGE } from '@/components/state/writeMessages';
import {
  findProductErrors,
  hasDraftChanges,
  validateProduct,
} from '@/domain/products/productDraft';
import { useProductStore, useUpgradeStore } from '@/store/appContext';

import { useDiscardGuard } from '../../useDiscardGuard';
import { IdentityFields } from './IdentityFields';
import { IngredientPreview } from './IngredientPreview';
import { ScheduleSection } from './ScheduleSection';
import { UsageField } from './UsageField';
import { useProductForm } from './useProductForm';

export function ProductEditScreen({
  navigation,
  route,
}: StackScreenProps<'ProductEdit'>): ReactElement {
  const { draft, record, product, ingredientsError, changeFields } = useProductForm(route.params);
  const saveProduct = useProductStore((state) => state.saveProduct);
  const deleteProduct = useProductStore((state) => state.deleteProduct);
  const requirePro = useUpgradeStore((state) => state.requirePro);
  const { discardDialog, closeScreen } = useDiscardGuard(hasDraftChanges(draft));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [writeError, setWriteError] = useState<string | null>(null);

  const errors = wasSubmitted ? findProductErrors(record) : {};
  const footerError =
    Object.keys(errors).length > 0 ? 'Check the fields marked in red' : writeError;

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    setWasSubmitted(true);
    const validation = validateProduct(record);
    if ('errors' in validation) return;
    setIsSaving(true);
    setWriteError(null);
    try {
      const result = await saveProduct({
        ...validation.record,
        updatedAt: new Date().toISOString(),
      });
      if (result === 'saved') closeScreen();
      else requirePro('unlimitedProducts', () => void submitForm());
    } catch {
      setWriteError(SAVE_FAILED_MESSAGE);
    }
    setIsSaving(false);
  }

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    deleteProduct(record.id).then(closeScreen, () => setWriteError(DELETE_FAILED_MESSAGE));
  }

  function changeIngredients(ingredientsText: string): void {
    changeFields({ ingredientsText });
    if (ingredientsText === '') changeFields({ isIngredientOrderUnknown: undefined });
  }

  function openScanner(): void {
    Keyboard.dismiss();
    requirePro('scanner', () => navigation.navigate('LabelScanner'));
  }

  return (
    <Screen
      hasInputs
      header={
        <Header
          title={draft.isNew ? 'New product' : 'Edit product'}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <>
          {footerError && <ErrorBanner message={footerError} />}
          <Button label="Save" isLoading={isSaving} onPress={() => void submitForm()} />
        </>
      }
    >
      <IdentityFields
        id={record.id}
        name={record.name}
        brand={record.brand}
        category={record.category}
        texture={record.texture}
        nameError={errors.name}
        brandError={errors.brand}
        onChange={changeFields}
      />
      <UsageField product={product} onChange={changeFields} />
      <TextField
        label="Ingredients"
        action={
          <Button label="Scan label" icon="scan-outline" variant="text" onPress={openScanner} />
        }
        placeholder="Paste the list, or type the actives"
        value={record.ingredientsText}
        error={ingredientsError}
        onChangeText={changeIngredients}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      {!ingredientsError && <IngredientPreview product={product} onChange={changeFields} />}
      <ScheduleSection product={product} weekdaysError={errors.weekdays} onChange={changeFields} />
      {!draft.isNew && (
        <Button
          label="Delete product"
          icon="trash-outline"
          variant="destructiveText"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <Dialog
        isVisible={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
        title="Delete this product?"
        message={`${draft.original.name} leaves your routines. Past journal entries keep its name.`}
        actions={[
          { label: 'Delete', variant: 'destructive', onPress: confirmDelete },
          { label: 'Cancel', variant: 'text', onPress: () => setIsConfirmingDelete(false) },
        ]}
      />
      {discardDialog}
    </Screen>
  );
}

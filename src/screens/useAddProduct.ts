import { useNavigation } from '@react-navigation/native';

import type { StackNavigation } from '@/app/routes';
import { canAddProduct } from '@/domain/entitlement/proAccess';
import { useEntitlementStore, useProductStore, useUpgradeStore } from '@/store/appContext';

/** Returns a function that opens a new product's form, after the Upgrade sheet at the free limit. */
export function useAddProduct(): () => void {
  const navigation = useNavigation<StackNavigation>();
  const productCount = useProductStore((state) => state.products.length);
  const isAllowed = useEntitlementStore((state) => canAddProduct(state.entitlement, productCount));
  const requirePro = useUpgradeStore((state) => state.requirePro);
  const openForm = (): void => navigation.navigate('ProductEdit', {});
  return isAllowed ? openForm : () => requirePro('unlimitedProducts', openForm);
}

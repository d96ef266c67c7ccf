import { useState } from 'react';

import type { Product } from '@/domain/products/product';
import { useProductStore, useToastStore } from '@/store/appContext';

import type { ScheduleChange } from './useScheduleDraft';

interface PlanApplication {
  /** The saved products. They stay as they were from the start of a write, until it fails. */
  savedProducts: Product[];
  isSaving: boolean;
  hasFailed: boolean;
  /** Writes `changes` at once and offers to undo them. Resolves to false when the write fails. */
  applyPlan: (changes: ScheduleChange[]) => Promise<boolean>;
}

export function useApplyPlan(): PlanApplication {
  const storedProducts = useProductStore((state) => state.products);
  const applySchedules = useProductStore((state) => state.applySchedules);
  const showToast = useToastStore((state) => state.showToast);
  // Without this snapshot, the screen would show "Nothing to fix" while it slides away.
  const [productsBeforeWrite, setProductsBeforeWrite] = useState<Product[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function undoPlan(changes: ScheduleChange[]): Promise<void> {
    try {
      await applySchedules(changes.map(({ before }) => before));
      showToast({ message: 'Your old week is back' });
    } catch {
      showToast({
        message: 'Couldn’t undo',
        action: { label: 'Try again', onPress: () => void undoPlan(changes) },
      });
    }
  }

  async function applyPlan(changes: ScheduleChange[]): Promise<boolean> {
    setProductsBeforeWrite(storedProducts);
    setHasFailed(false);
    try {
      await applySchedules(changes.map(({ after }) => after));
    } catch {
      setProductsBeforeWrite(null);
      setHasFailed(true);
      return false;
    }
    showToast({
      message: 'Your week is updated',
      action: { label: 'Undo', onPress: () => void undoPlan(changes) },
    });
    return true;
  }

  return {
    savedProducts: productsBeforeWrite ?? storedProducts,
    isSaving: productsBeforeWrite !== null,
    hasFailed,
    applyPlan,
  };
}

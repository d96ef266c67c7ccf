import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { useToastStore, useUpgradeStore } from '@/store/appContext';
import { useTheme } from '@/theme/theme';

import { OUTCOME_NOTICES } from './outcomeNotices';

export function RestorePurchaseRow(): ReactElement {
  const { colors } = useTheme();
  const activeAction = useUpgradeStore((state) => state.activeAction);
  const runAction = useUpgradeStore((state) => state.runAction);
  const showToast = useToastStore((state) => state.showToast);
  const isRestoring = activeAction === 'restore';

  async function restorePurchase(): Promise<void> {
    const outcome = await runAction('restore');
    if (outcome !== null) showToast({ message: OUTCOME_NOTICES[outcome].title });
  }

  return (
    <ListRow
      icon="refresh"
      title="Restore purchase"
      subtitle={isRestoring ? 'Checking with the store…' : undefined}
      trailing={isRestoring ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
      isDisabled={activeAction !== null}
      onPress={() => void restorePurchase()}
    />
  );
}

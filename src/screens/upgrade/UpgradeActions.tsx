import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { useEntitlementStore, useUpgradeStore } from '@/store/appContext';
import type { Price } from '@/store/upgradeStore';

function getBuyLabel(price: Price): string {
  switch (price.status) {
    case 'loading':
      return 'Buy · loading price…';
    case 'unavailable':
      return 'Buy Pro';
    case 'ready':
      return `Buy for ${price.formattedPrice}`;
  }
}

export function UpgradeActions(): ReactElement {
  const isPro = useEntitlementStore((state) => state.entitlement.isPro);
  const price = useUpgradeStore((state) => state.price);
  const activeAction = useUpgradeStore((state) => state.activeAction);
  const runAction = useUpgradeStore((state) => state.runAction);
  const closeSheet = useUpgradeStore((state) => state.closeSheet);

  if (isPro) return <Button label="Continue" onPress={closeSheet} />;
  return (
    <>
      <Button
        label={getBuyLabel(price)}
        isLoading={activeAction === 'buy'}
        isDisabled={activeAction === 'restore'}
        onPress={() => void runAction('buy')}
      />
      <Button
        label="Restore purchase"
        variant="text"
        isLoading={activeAction === 'restore'}
        isDisabled={activeAction === 'buy'}
        onPress={() => void runAction('restore')}
      />
    </>
  );
}

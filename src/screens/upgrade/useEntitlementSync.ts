import { useEffect } from 'react';

import { useEntitlementStore, useServices } from '@/store/appContext';
import { useOnForeground } from '@/store/useOnForeground';

/** Rechecks the entitlement at launch, in the foreground and when the store reports a change. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const refreshEntitlement = useEntitlementStore((state) => state.refreshEntitlement);

  useEffect(() => {
    void refreshEntitlement();
    return billing.addChangeListener(() => void refreshEntitlement());
  }, [billing, refreshEntitlement]);

  useOnForeground(() => void refreshEntitlement());
}

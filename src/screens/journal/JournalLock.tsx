import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Screen } from '@/components/base/Screen';
import { hasProAccess } from '@/domain/entitlement/proAccess';
import { useEntitlementStore, useUpgradeStore } from '@/store/appContext';

import { JournalIntro } from './JournalIntro';

interface JournalLockProps {
  /** The header of the locked state. */
  header: ReactElement;
  isTab?: boolean;
  children: ReactElement;
}

/** Renders `children` with Pro, and explains the journal without it. */
export function JournalLock({ header, isTab, children }: JournalLockProps): ReactElement {
  const isUnlocked = useEntitlementStore((state) => hasProAccess(state.entitlement));
  const requirePro = useUpgradeStore((state) => state.requirePro);

  if (isUnlocked) return children;
  return (
    <Screen
      header={header}
      isTab={isTab}
      footer={
        <Button
          label="Unlock with Pro"
          icon="lock-open-outline"
          onPress={() => requirePro('journal')}
        />
      }
    >
      <JournalIntro
        title="Is your routine working?"
        message="The journal is part of Pro, a one-time purchase. Entries stay on your phone."
      />
    </Screen>
  );
}

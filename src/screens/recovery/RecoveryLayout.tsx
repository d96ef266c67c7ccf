import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/base/Banner';
import type { IconName } from '@/components/base/Icon';
import { Screen } from '@/components/base/Screen';
import { MessageState } from '@/components/state/MessageState';

export interface RecoveryNotice {
  icon: IconName;
  title: string;
  message: string;
}

export function RecoveryLayout({
  notice,
  footer,
  children,
}: {
  notice: RecoveryNotice;
  footer: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <Screen footer={footer}>
      <MessageState {...notice}>
        <Banner
          tone="safe"
          icon="shield-checkmark"
          message="Nothing has been deleted. Don’t uninstall Dewlayer, as that would erase your data."
        />
        {children}
      </MessageState>
    </Screen>
  );
}

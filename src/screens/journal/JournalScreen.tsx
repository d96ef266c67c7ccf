import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { Header } from '@/components/base/Header';
import { useUpgradeStore } from '@/store/appContext';

import { JournalLoader } from './JournalLoader';
import { JournalLock } from './JournalLock';
import { JournalOverview } from './overview/JournalOverview';

export function JournalScreen(): ReactElement {
  const requirePro = useUpgradeStore((state) => state.requirePro);

  useFocusEffect(useCallback(() => requirePro('journal'), [requirePro]));

  const header = <Header title="Journal" />;
  return (
    <JournalLock header={header} isTab>
      <JournalLoader header={header} isTab>
        <JournalOverview />
      </JournalLoader>
    </JournalLock>
  );
}

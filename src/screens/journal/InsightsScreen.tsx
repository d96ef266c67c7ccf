import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';

import { InsightsReport } from './insights/InsightsReport';
import { JournalLoader } from './JournalLoader';
import { JournalLock } from './JournalLock';

export function InsightsScreen({ navigation }: StackScreenProps<'Insights'>): ReactElement {
  const header = <Header title="Insights" onBack={() => navigation.goBack()} />;
  return (
    <JournalLock header={header}>
      <JournalLoader header={header}>
        <Screen header={header}>
          <InsightsReport />
        </Screen>
      </JournalLoader>
    </JournalLock>
  );
}

import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { SectionTitle } from '@/components/base/SectionTitle';
import { ProStatusCard } from '@/screens/upgrade/ProStatusCard';
import { RestorePurchaseRow } from '@/screens/upgrade/RestorePurchaseRow';

import { AboutCard } from './AboutCard';
import { BackupRows } from './data/BackupRows';
import { DeleteAllDataRow } from './data/DeleteAllDataRow';
import { RoutineSettings } from './RoutineSettings';

export function SettingsScreen(): ReactElement {
  return (
    <Screen isTab header={<Header title="Settings" subtitle="Everything stays on this phone" />}>
      <ProStatusCard />
      <SectionTitle title="Routine" />
      <RoutineSettings />
      <SectionTitle title="Your data" />
      <Card variant="list">
        <BackupRows />
        <Divider />
        <RestorePurchaseRow />
        <Divider />
        <DeleteAllDataRow />
      </Card>
      <SectionTitle title="About" />
      <AboutCard />
    </Screen>
  );
}

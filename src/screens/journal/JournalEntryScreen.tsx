import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { Header } from '@/components/base/Header';

import { EntryForm } from './entry/EntryForm';
import { JournalLoader } from './JournalLoader';

export function JournalEntryScreen({
  navigation,
  route,
}: StackScreenProps<'JournalEntry'>): ReactElement {
  return (
    <JournalLoader header={<Header title="Journal entry" onBack={() => navigation.goBack()} />}>
      <EntryForm params={route.params} />
    </JournalLoader>
  );
}

import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/base/Button';
import { Screen } from '@/components/base/Screen';
import { LoadingState } from '@/components/state/LoadingState';
import { MessageState } from '@/components/state/MessageState';
import { useJournalStore } from '@/store/appContext';

interface JournalLoaderProps {
  /** The header of the loading and error states. */
  header: ReactElement;
  isTab?: boolean;
  children: ReactElement;
}

/** Reads the journal on first use, and renders `children` once it is in memory. */
export function JournalLoader({ header, isTab, children }: JournalLoaderProps): ReactElement {
  const status = useJournalStore((state) => state.status);
  const loadJournal = useJournalStore((state) => state.loadJournal);

  useEffect(() => {
    if (status === 'idle') void loadJournal();
  }, [loadJournal, status]);

  if (status === 'ready') return children;
  return (
    <Screen header={header} isTab={isTab}>
      {status === 'failed' ? (
        <MessageState
          icon="alert-circle-outline"
          title="Couldn’t open your journal"
          message="Nothing was changed or deleted. Try again, or restart your phone if it keeps happening."
        >
          <Button label="Try again" onPress={() => void loadJournal()} />
        </MessageState>
      ) : (
        <LoadingState label="Opening your journal" />
      )}
    </Screen>
  );
}

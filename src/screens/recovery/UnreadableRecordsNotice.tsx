import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Dialog } from '@/components/base/Dialog';
import { RECORD_KINDS } from '@/domain/backup/acknowledgedCounts';
import { formatCount } from '@/domain/text/formatCount';
import { useSaveFailureToast } from '@/screens/useSaveFailureToast';
import {
  useDataStore,
  useJournalStore,
  useProductStore,
  useSettingsStore,
} from '@/store/appContext';

/** Journal records count once the journal is loaded. */
export function UnreadableRecordsNotice(): ReactElement | null {
  const productCount = useProductStore((state) => state.unreadableRecordCount);
  const journalCount = useJournalStore((state) => state.unreadableRecordCount);
  const settingsCount = useSettingsStore((state) => state.unreadableRecordCount);
  const acknowledgedCounts = useDataStore((state) => state.acknowledgedCounts);
  const acknowledgeRecords = useDataStore((state) => state.acknowledgeUnreadableRecords);
  const showSaveFailure = useSaveFailureToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const counts = { products: productCount, journal: journalCount, settings: settingsCount };
  const unacknowledgedKinds = RECORD_KINDS.filter(
    (kind) => counts[kind] > acknowledgedCounts[kind],
  );
  if (unacknowledgedKinds.length === 0) return null;

  const closeDialog = (): void => setIsDialogVisible(false);

  function hideNotice(): void {
    closeDialog();
    const newCounts = Object.fromEntries(unacknowledgedKinds.map((kind) => [kind, counts[kind]]));
    acknowledgeRecords(newCounts).catch(showSaveFailure);
  }

  const totalCount = productCount + journalCount + settingsCount;
  const title = `${formatCount(totalCount, 'saved item')} couldn’t be read`;
  const consequences = [
    productCount > 0 &&
      `Your routines and conflict checks leave out ${formatCount(productCount, 'product')}.`,
    journalCount > 0 && 'Some days are missing from your journal.',
    settingsCount > 0 && 'Your wait times and reminders were reset.',
  ];
  return (
    <>
      <Banner
        tone="caution"
        icon="warning"
        title={title}
        message="Everything else is still here"
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        onClose={closeDialog}
        icon="document-text-outline"
        title={title}
        message={consequences.filter(Boolean).join(' ')}
        actions={[
          { label: 'OK', onPress: closeDialog },
          { label: 'Hide this notice', variant: 'text', onPress: hideNotice },
        ]}
      >
        <AppText color="textSecondary">
          First close Dewlayer and open it again. If something is still missing, enter it again or
          restore a backup in Settings. The unreadable data stays on this phone, untouched.
        </AppText>
      </Dialog>
    </>
  );
}

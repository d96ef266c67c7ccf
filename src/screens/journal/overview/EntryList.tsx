import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/base/SectionTitle';
import type { LocalDate } from '@/domain/calendar/localDate';
import { formatMonth } from '@/domain/journal/formatJournalDate';
import { getMonth, type Month } from '@/domain/journal/journalCalendar';
import type { JournalEntry } from '@/domain/journal/journalEntry';
import { GUTTER, SPACING } from '@/theme/metrics';

import { EntryRow } from './EntryRow';

const PAGE_SIZE = 90;

type ListItem = Month | JournalEntry;

interface EntryListProps {
  /** Newest first. */
  entries: JournalEntry[];
  today: LocalDate;
  onOpenEntry: (date: LocalDate) => void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

function insertMonths(entries: JournalEntry[]): ListItem[] {
  return entries.flatMap((entry, index) => {
    const month = getMonth(entry.date);
    return entries[index - 1]?.date.startsWith(month) ? [entry] : [month, entry];
  });
}

export function EntryList({ entries, today, onOpenEntry, children }: EntryListProps): ReactElement {
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);
  const items = useMemo(() => insertMonths(entries.slice(0, entryLimit)), [entries, entryLimit]);

  function showNextPage(): void {
    if (entryLimit < entries.length) setEntryLimit(entryLimit + PAGE_SIZE);
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.date)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {typeof item === 'string' ? (
            <SectionTitle title={formatMonth(item)} />
          ) : (
            <EntryRow entry={item} today={today} onOpenEntry={onOpenEntry} />
          )}
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      onEndReached={showNextPage}
      onEndReachedThreshold={2}
      // Otherwise a new entry at the top scrolls the chart out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  header: { gap: SPACING.md, paddingVertical: SPACING.xs, paddingHorizontal: GUTTER },
  item: { paddingTop: SPACING.sm, paddingHorizontal: GUTTER },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import type { LocalDate } from '@/domain/calendar/localDate';
import { formatRelativeDate } from '@/domain/journal/formatJournalDate';
import type { JournalEntry } from '@/domain/journal/journalEntry';
import { formatCount } from '@/domain/text/formatCount';

import { CONCERN_LABELS, RATING_LABELS } from '../journalLabels';
import { RatingEmoji } from '../RatingEmoji';

interface EntryRowProps {
  entry: JournalEntry;
  today: LocalDate;
  onOpenEntry: (date: LocalDate) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  today,
  onOpenEntry,
}: EntryRowProps): ReactElement {
  const title = formatRelativeDate(entry.date, today);
  const details = [
    RATING_LABELS[entry.rating].name,
    entry.concerns.map((concern) => CONCERN_LABELS[concern]).join(', '),
    entry.productIds.length > 0 && formatCount(entry.productIds.length, 'product'),
  ].filter(Boolean);

  return (
    <Card
      variant="row"
      accessibilityLabel={[title, ...details, entry.note].filter(Boolean).join(', ')}
      onPress={() => onOpenEntry(entry.date)}
    >
      <RatingEmoji rating={entry.rating} size={30} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
        {entry.note ? (
          <AppText variant="caption" numberOfLines={1}>
            {entry.note}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
});

import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Tag } from '@/components/base/Tag';
import { Toggle } from '@/components/base/Toggle';
import { Touchable } from '@/components/base/Touchable';
import { findEntryActives } from '@/domain/ingredients/findEntryActives';
import { SPACING } from '@/theme/metrics';
import { useLargeText } from '@/theme/useLargeText';

import { renameItem, type ReviewItem } from './scanReview';

interface ReviewRowProps {
  item: ReviewItem;
  onChange: (item: ReviewItem) => void;
  onEdit: (item: ReviewItem) => void;
}

export function ReviewRow({ item, onChange, onEdit }: ReviewRowProps): ReactElement {
  const isLargeText = useLargeText();
  const isActive = useMemo(() => findEntryActives(item.name).length > 0, [item.name]);
  const activeTag = isActive && <Tag label="Active" tone={item.isKept ? 'accent' : 'neutral'} />;
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Touchable
          aria-label={`Edit ${item.name}`}
          onPress={() => onEdit(item)}
          style={item.isCorrected ? styles.correctedName : styles.name}
        >
          <AppText
            color={item.isKept ? 'textPrimary' : 'textSecondary'}
            style={!item.isKept && styles.strikethrough}
          >
            {item.name}
          </AppText>
        </Touchable>
        {item.isCorrected && (
          <Touchable
            onPress={() => onChange(renameItem(item, item.rawText))}
            style={styles.correction}
          >
            <AppText variant="caption" color="textSecondary">
              Read as “{item.rawText}” ·{' '}
              <AppText variant="label" color="accent">
                Undo
              </AppText>
            </AppText>
          </Touchable>
        )}
        {isLargeText && activeTag && <View style={styles.stackedTag}>{activeTag}</View>}
      </View>
      {!isLargeText && activeTag}
      <Toggle
        label={`Keep ${item.name}`}
        isOn={item.isKept}
        onChange={(isKept) => onChange({ ...item, isKept })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  name: { justifyContent: 'center', minHeight: 54, paddingVertical: SPACING.sm },
  // The name and its correction are two touch targets whose texts meet in the middle of the row.
  correctedName: { justifyContent: 'flex-end', paddingTop: SPACING.sm },
  correction: { paddingBottom: SPACING.sm },
  strikethrough: { textDecorationLine: 'line-through' },
  stackedTag: { alignItems: 'flex-start', paddingBottom: SPACING.md },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Icon, type IconName } from '@/components/base/Icon';
import type { Backup } from '@/domain/backup/backup';
import { formatBackupDate } from '@/domain/backup/formatBackupDate';
import { formatCount } from '@/domain/text/formatCount';
import { RADII, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

export function BackupSummary({ backup }: { backup: Backup }): ReactElement {
  const styles = useStyles();
  const { createdAt, products, journalEntries, unreadableRecordCount } = backup;
  const lines: { icon: IconName; text: string }[] = [
    { icon: 'flask-outline', text: formatCount(products.length, 'product') },
    {
      icon: 'book-outline',
      text: formatCount(journalEntries.length, 'journal entry', 'journal entries'),
    },
    { icon: 'timer-outline', text: 'Wait times and reminders' },
  ];
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="label" color="textSecondary">
          Backup from {formatBackupDate(createdAt)}
        </AppText>
        {lines.map(({ icon, text }) => (
          <View key={icon} style={styles.line}>
            <Icon name={icon} size={18} />
            <AppText style={styles.text}>{text}</AppText>
          </View>
        ))}
      </View>
      {unreadableRecordCount > 0 && (
        <Banner
          tone="caution"
          icon="warning"
          message={`This backup leaves out ${formatCount(unreadableRecordCount, 'item')} that couldn’t be read.`}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.row,
    backgroundColor: colors.background,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
}));

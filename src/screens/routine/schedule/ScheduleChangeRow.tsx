import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { WeekdayPicker } from '@/components/domain/WeekdayPicker';
import { ErrorBanner } from '@/components/state/ErrorBanner';
import type { Weekday } from '@/domain/calendar/weekday';
import { getFindingKey } from '@/domain/interactions/findInteractions';
import type { WeekConflict } from '@/domain/schedule/findWeekConflicts';
import { SPACING } from '@/theme/metrics';

import { formatRoutines, formatScheduleChange } from './formatSchedule';
import type { ScheduleChange } from './useScheduleDraft';

interface ScheduleChangeRowProps {
  change: ScheduleChange;
  /** The conflicts to show under the days. Each involves this row's product. */
  conflicts: WeekConflict[];
  firstWeekday: Weekday;
  onChangeWeekdays: (weekdays: Weekday[]) => void;
}

export function ScheduleChangeRow({
  change: { before, after, weekdaysError },
  conflicts,
  firstWeekday,
  onChangeWeekdays,
}: ScheduleChangeRowProps): ReactElement {
  const { beforeText, afterText } = formatScheduleChange(before, after, firstWeekday);

  function formatConflict({ products: [productA, productB], routines }: WeekConflict): string {
    const otherProduct = productA.id === after.id ? productB : productA;
    return `Clashes with ${otherProduct.name}: ${formatRoutines(routines, firstWeekday)}.`;
  }

  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`${after.name}. Now: ${beforeText}. Planned: ${afterText}.`}
        style={styles.summary}
      >
        <ProductThumbnail product={after} size={38} />
        <View style={styles.text}>
          <AppText variant="heading">{after.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {beforeText} → {afterText}
          </AppText>
        </View>
      </View>
      <WeekdayPicker
        label={after.name}
        weekdays={after.weekdays}
        firstWeekday={firstWeekday}
        selectedColor={after.actives.includes('aha') ? 'selectedFillAlternate' : 'selectedFill'}
        onChange={onChangeWeekdays}
      />
      {weekdaysError && <ErrorBanner message={weekdaysError} />}
      {conflicts.map((conflict) => (
        <Banner
          key={getFindingKey(conflict)}
          tone="avoid"
          icon={LEVEL_STYLES.avoid.icon}
          message={formatConflict(conflict)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { Field } from '@/components/base/Field';
import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Toggle } from '@/components/base/Toggle';
import { WaitStepper } from '@/components/domain/WaitStepper';
import { WeekdayPicker } from '@/components/domain/WeekdayPicker';
import { formatWeekdays, WEEKDAYS } from '@/domain/calendar/weekday';
import { formatWait } from '@/domain/routine/formatWait';
import { useSettingsStore } from '@/store/appContext';
import { useFirstWeekday } from '@/store/useFirstWeekday';
import { SPACING } from '@/theme/metrics';

import type { ProductSectionProps } from './ProductSectionProps';

const FREQUENCY_OPTIONS = [
  { value: 'everyDay', label: 'Every day' },
  { value: 'someDays', label: 'Some days' },
] as const;

interface ScheduleSectionProps extends ProductSectionProps {
  weekdaysError: string | undefined;
}

/** Days, pause, lock and wait, folded into one row until the user opens it. */
export function ScheduleSection({
  product,
  weekdaysError,
  onChange,
}: ScheduleSectionProps): ReactElement {
  const { weekdays, isPaused, isScheduleLocked, waitSecOverride } = product;
  const firstWeekday = useFirstWeekday();
  const textureWaitSec = useSettingsStore(
    (state) => state.settings.waitSecByTexture[product.texture],
  );
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || weekdays.length === 0;
  const isEveryDay = weekdays.length === WEEKDAYS.length;
  const waitSec = waitSecOverride ?? textureWaitSec;
  const summaryParts = [
    isPaused && 'Paused',
    isEveryDay ? 'Every day' : formatWeekdays(weekdays, firstWeekday),
    isScheduleLocked && 'Locked',
    `${formatWait(waitSec)} wait`,
  ];

  return (
    <Card variant="list">
      <ListRow
        icon="calendar-outline"
        title="Schedule"
        subtitle={summaryParts.filter(Boolean).join(' · ')}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        }
        isExpanded={isExpanded}
        onPress={() => setIsOpened(!isOpened)}
      />
      {isExpanded && (
        <>
          <Divider />
          <Field label="Days" error={weekdaysError} style={styles.days}>
            <SegmentedControl
              label="Days"
              options={FREQUENCY_OPTIONS}
              value={isEveryDay ? 'everyDay' : 'someDays'}
              onChange={(frequency) => {
                if (frequency === 'everyDay') onChange({ weekdays: [...WEEKDAYS] });
                else if (isEveryDay) onChange({ weekdays: [] });
              }}
            />
            {!isEveryDay && (
              <WeekdayPicker
                label="use this product"
                weekdays={weekdays}
                firstWeekday={firstWeekday}
                onChange={(newWeekdays) => onChange({ weekdays: newWeekdays })}
              />
            )}
          </Field>
          <Divider />
          <ListRow
            title="Pause"
            subtitle="Leave it out of your routines for now"
            trailing={
              <Toggle
                label="Pause"
                isOn={isPaused}
                onChange={(isOn) => onChange({ isPaused: isOn })}
              />
            }
          />
          <Divider />
          <ListRow
            title="Lock schedule"
            subtitle="Keep a prescription’s days as they are"
            trailing={
              <Toggle
                label="Lock schedule"
                isOn={isScheduleLocked}
                onChange={(isOn) => onChange({ isScheduleLocked: isOn })}
              />
            }
          />
          <Divider />
          <ListRow
            title="Wait after"
            trailing={
              <WaitStepper
                label="this product"
                waitSec={waitSec}
                onChange={(newWaitSec) => onChange({ waitSecOverride: newWaitSec })}
              />
            }
          />
          {waitSecOverride !== undefined && (
            <View style={styles.reset}>
              <Button
                label={`Use the usual ${formatWait(textureWaitSec)}`}
                variant="text"
                onPress={() => onChange({ waitSecOverride: undefined })}
              />
            </View>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { paddingVertical: SPACING.md },
  reset: { alignItems: 'flex-end' },
});

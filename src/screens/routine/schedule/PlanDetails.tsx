import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { Icon } from '@/components/base/Icon';
import type { Weekday } from '@/domain/calendar/weekday';
import { getFindingKey } from '@/domain/interactions/findInteractions';
import { formatCount } from '@/domain/text/formatCount';

import { ScheduleChangeRow } from './ScheduleChangeRow';
import { UnresolvedFindingCard } from './UnresolvedFindingCard';
import type { ScheduleDraft } from './useScheduleDraft';
import { WeekCards } from './WeekCards';

/** One locked product can leave a finding with every other, so the list is cut off. */
const MAX_FINDING_CARD_COUNT = 10;

interface PlanDetailsProps {
  draft: ScheduleDraft;
  firstWeekday: Weekday;
  onOpenProduct: (productId: string) => void;
}

export function PlanDetails({
  draft,
  firstWeekday,
  onOpenProduct,
}: PlanDetailsProps): ReactElement {
  const { products, changes, unresolvedFindings, editConflicts, setWeekdays } = draft;
  const hiddenFindingCount = unresolvedFindings.length - MAX_FINDING_CARD_COUNT;
  const lockedCount = products.filter(
    ({ isScheduleLocked, isPaused }) => isScheduleLocked && !isPaused,
  ).length;
  return (
    <>
      {changes.length > 0 && (
        <Card>
          {changes.map((change, index) => (
            <Fragment key={change.after.id}>
              {index > 0 && <Divider />}
              <ScheduleChangeRow
                change={change}
                conflicts={editConflicts.filter(({ productIds }) =>
                  productIds.includes(change.after.id),
                )}
                firstWeekday={firstWeekday}
                onChangeWeekdays={(weekdays) => setWeekdays(change.after.id, weekdays)}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {unresolvedFindings.slice(0, MAX_FINDING_CARD_COUNT).map((finding) => (
        <UnresolvedFindingCard
          key={getFindingKey(finding)}
          finding={finding}
          firstWeekday={firstWeekday}
          onOpenProduct={onOpenProduct}
        />
      ))}
      {hiddenFindingCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          Your conflict reports list {formatCount(hiddenFindingCount, 'more pair')}.
        </AppText>
      )}
      {changes.length > 0 && (
        <>
          <WeekCards products={products} firstWeekday={firstWeekday} />
          <Card variant="row">
            <Icon name="lock-closed-outline" />
            <AppText variant="caption" color="textSecondary" style={styles.note}>
              {lockedCount > 0
                ? `Planned around ${formatCount(lockedCount, 'product')} with locked days. Your prescriber’s directions come first.`
                : 'Following a prescription? Lock its days and the rest is planned around it.'}
            </AppText>
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
});

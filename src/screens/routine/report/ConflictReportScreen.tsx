import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StackScreenProps } from '@/app/routes';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import { SLOT_STYLES } from '@/components/domain/productLabels';
import { addLocalDays } from '@/domain/calendar/localDate';
import { WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import { hasProAccess } from '@/domain/entitlement/proAccess';
import type { WeekWarning } from '@/domain/interactions/findWeekWarnings';
import { needsSunscreenTip } from '@/domain/interactions/needsSunscreenTip';
import { getRoutineMoment } from '@/domain/routine/getRoutineMoment';
import { useEntitlementStore, useProductStore } from '@/store/appContext';
import { useCurrentTime } from '@/store/useCurrentTime';
import { GUTTER, SPACING } from '@/theme/metrics';

import { describeRoutine, describeWeekWarning } from '../describeRoutine';
import { useRoutineReview } from '../useRoutineReview';
import { listReportRows } from './listReportRows';
import { ReportRowView } from './ReportRowView';

export function ConflictReportScreen({
  navigation,
  route,
}: StackScreenProps<'ConflictReport'>): ReactElement {
  const insets = useSafeAreaInsets();
  const today = getRoutineMoment(useCurrentTime()).date;
  const review = useRoutineReview(route.params);
  const { weekday, slot, otherWarning } = review;
  const hasSunscreenTip = useProductStore((state) => needsSunscreenTip(state.products, weekday));
  const areSynergiesUnlocked = useEntitlementStore((state) => hasProAccess(state.entitlement));
  const rows = useMemo(
    () => listReportRows(review, areSynergiesUnlocked),
    [areSynergiesUnlocked, review],
  );
  const summary = describeRoutine(review, today);
  const hasWarning = review.weekWarnings.some(
    (warning) => warning.weekday === weekday && warning.slot === slot,
  );

  function showWarning(warning: WeekWarning): void {
    navigation.setParams({
      date: addLocalDays(route.params.date, warning.weekday - weekday),
      slot: warning.slot,
    });
  }

  const listHeader = (
    <View style={styles.banners}>
      {summary.tone === 'synergy' && (
        <Banner
          {...summary}
          message="Nothing here is known to clash. Pairs that aren’t listed are unrated."
        />
      )}
      {!hasWarning && otherWarning && (
        <Banner
          tone={otherWarning.level}
          icon={LEVEL_STYLES[otherWarning.level].icon}
          title={describeWeekWarning(otherWarning, today)}
          onPress={() => showWarning(otherWarning)}
        />
      )}
      {hasSunscreenTip && (
        <Banner
          tone="safe"
          icon="sunny"
          title="Add a sunscreen"
          message="This day has an ingredient that makes skin more sensitive to the sun, and no sunscreen."
        />
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title="Conflict report"
          onBack={() => navigation.goBack()}
          action={
            <AppText
              variant="caption"
              color="textSecondary"
              align="right"
              style={styles.routineName}
            >
              {WEEKDAY_NAMES[weekday]} {SLOT_STYLES[slot].label}
            </AppText>
          }
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ReportRowView row={item} />
          </View>
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" style={styles.disclaimer}>
            This is general information, not medical advice. A prescriber’s directions come first.
            If you get swelling, blisters or burning that lasts, stop and seek advice.
          </AppText>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  routineName: { maxWidth: '40%' },
  banners: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  row: { paddingTop: SPACING.md, paddingHorizontal: GUTTER },
  disclaimer: { paddingTop: SPACING.xl, paddingHorizontal: GUTTER + SPACING.xs },
});

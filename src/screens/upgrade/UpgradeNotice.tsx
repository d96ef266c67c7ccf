import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/base/Banner';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { useEntitlementStore, useUpgradeStore } from '@/store/appContext';
import { SPACING } from '@/theme/metrics';

import { type Notice, OUTCOME_NOTICES } from './outcomeNotices';

const PRICE_UNAVAILABLE_NOTICE: Notice = {
  tone: 'caution',
  icon: 'cloud-offline',
  title: 'Price unavailable',
  message: 'Check your connection. The store shows the price before you pay.',
};

function useNotice(): Notice | null {
  const isPro = useEntitlementStore((state) => state.entitlement.isPro);
  const isPurchasePending = useEntitlementStore((state) => state.isPurchasePending);
  const lastAction = useUpgradeStore((state) => state.lastAction);
  const outcome = useUpgradeStore((state) => state.outcome);
  const price = useUpgradeStore((state) => state.price);

  // The entitlement takes precedence over the outcome, because it can change after the action ends.
  if (isPro) return OUTCOME_NOTICES[lastAction === 'restore' ? 'restored' : 'purchased'];
  if (outcome !== null && outcome !== 'purchased' && outcome !== 'restored') {
    return OUTCOME_NOTICES[outcome];
  }
  if (isPurchasePending) return OUTCOME_NOTICES.pending;
  return price.status === 'unavailable' ? PRICE_UNAVAILABLE_NOTICE : null;
}

export function UpgradeNotice(): ReactElement | null {
  const notice = useNotice();
  useAnnouncement(notice?.title);
  if (!notice) return null;
  return (
    <View accessible role="status" style={styles.notice}>
      <Banner {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
});

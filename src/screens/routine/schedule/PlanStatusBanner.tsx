import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/components/base/Banner';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import { formatCount } from '@/domain/text/formatCount';

import type { ScheduleDraft } from './useScheduleDraft';

interface PlanStatusBannerProps {
  draft: ScheduleDraft;
  /** Products whose ingredients could not be checked. The banner is then not green. */
  uncheckedCount: number;
}

export function PlanStatusBanner(props: PlanStatusBannerProps): ReactElement {
  const status = describePlanStatus(props);
  useAnnouncement(status.title);
  return <Banner {...status} />;
}

function describePlanStatus({ draft, uncheckedCount }: PlanStatusBannerProps): BannerProps {
  const { changes, unresolvedFindings, editConflicts } = draft;
  const conflictCount = unresolvedFindings.length + editConflicts.length;
  const changeSummary = formatCount(changes.length, 'product changes', 'products change');

  if (!draft.isValid) {
    return {
      tone: 'neutral',
      icon: 'calendar',
      title: 'A product has no days',
      message: 'Pick a day for it to use this plan.',
    };
  }
  if (conflictCount > 0) {
    const planMessage =
      changes.length > 0 ? `${changeSummary} to fix the rest.` : 'New days alone can’t fix this.';
    return {
      tone: 'avoid',
      icon: LEVEL_STYLES.avoid.icon,
      title: `${formatCount(conflictCount, 'pair')} left to avoid`,
      message: editConflicts.length > 0 ? 'The days you picked overlap.' : planMessage,
    };
  }
  if (uncheckedCount > 0) {
    return {
      tone: 'neutral',
      icon: 'help-circle',
      title: 'Nothing we know of left to avoid',
      message: `${changeSummary}. ${formatUncheckedCount(uncheckedCount)}`,
    };
  }
  return {
    tone: 'synergy',
    icon: 'checkmark-circle',
    title: 'Nothing left to avoid',
    message: `${changeSummary}. The rest stay as they are.`,
  };
}

export function formatUncheckedCount(uncheckedCount: number): string {
  return `We couldn’t check the ingredients of ${formatCount(uncheckedCount, 'product')}.`;
}

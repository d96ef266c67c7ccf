import type { BannerProps } from '@/components/base/Banner';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import type { LocalDate } from '@/domain/calendar/localDate';
import { ACTIVE_LABELS } from '@/domain/ingredients/activeLabels';
import type { WeekWarning } from '@/domain/interactions/findWeekWarnings';
import type { InteractionLevel, InteractionRule } from '@/domain/interactions/interactionRule';
import { formatCount } from '@/domain/text/formatCount';

import { formatRoutineTime } from './routineNames';
import type { RoutineReview } from './useRoutineReview';

export const WARNING_LEVELS = ['avoid', 'caution'] as const;

export function formatActivePair({ a, b }: InteractionRule): string {
  return `${ACTIVE_LABELS[a]} + ${ACTIVE_LABELS[b]}`;
}

export function describeWeekWarning(warning: WeekWarning, today: LocalDate): string {
  const subject = warning.level === 'avoid' ? 'a pair to avoid' : 'a pair to use with care';
  return `There’s ${subject} ${formatRoutineTime(warning, today)}`;
}

/** Returns the routine's banner. It is green only when all of its products were checked. */
export function describeRoutine(review: RoutineReview, today: LocalDate): BannerProps {
  const { findings, uncheckedProducts, otherWarning } = review;
  const routineTime = formatRoutineTime(review, today);
  const countFindings = (level: InteractionLevel): number =>
    findings.filter(({ rule }) => rule.level === level).length;

  const [worstFinding] = findings;
  const warningLevels = WARNING_LEVELS.filter((level) => countFindings(level) > 0);
  if (worstFinding && warningLevels.length > 0) {
    const { level } = worstFinding.rule;
    const counts = warningLevels.map(
      (warningLevel) => `${countFindings(warningLevel)} ${LEVEL_STYLES[warningLevel].label}`,
    );
    if (uncheckedProducts.length > 0) counts.push(`${uncheckedProducts.length} not checked`);
    return {
      tone: level,
      icon: LEVEL_STYLES[level].icon,
      title: counts.join(' · '),
      message: `${formatActivePair(worstFinding.rule)} meet ${routineTime}`,
    };
  }

  const otherWarningMessage = otherWarning && describeWeekWarning(otherWarning, today);
  if (uncheckedProducts.length > 0) {
    return {
      tone: 'caution',
      icon: 'help-circle',
      title: `${formatCount(uncheckedProducts.length, 'product')} not checked`,
      message: otherWarningMessage ?? 'See what’s missing',
    };
  }

  return {
    tone: 'synergy',
    icon: 'checkmark-circle',
    title: `No conflicts ${routineTime}`,
    message:
      otherWarningMessage ??
      describeClearRoutine(countFindings('safe'), review.otherUncheckedCount),
  };
}

function describeClearRoutine(safeCount: number, otherUncheckedCount: number): string {
  if (otherUncheckedCount > 0)
    return `${formatCount(otherUncheckedCount, 'other product isn’t', 'other products aren’t')} checked`;
  return safeCount > 0
    ? `${formatCount(safeCount, 'pair')} confirmed safe`
    : 'Your whole week is clear';
}

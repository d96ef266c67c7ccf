import {
  type DayGroup,
  MIN_GROUP_DAY_COUNT,
  type PendingProduct,
} from '@/domain/journal/compareProducts';
import type { ProductInsight, ProductInsights } from '@/domain/journal/computeProductInsights';
import { formatCount } from '@/domain/text/formatCount';

/** Returns "+0.9" or "−0.8". A difference that would round to zero keeps its first digit. */
export function formatDifference(difference: number): string {
  const amount = Math.abs(difference);
  return `${difference > 0 ? '+' : '−'}${amount < 0.05 ? amount.toPrecision(1) : amount.toFixed(1)}`;
}

export function describeDayGroup({ meanRating, dayCount }: DayGroup): string {
  return `${meanRating.toFixed(1)} over ${formatCount(dayCount, 'day')}`;
}

export function describeMissingDays(product: PendingProduct): string {
  const { missingUsedDayCount, missingUnusedDayCount } = product;
  if (missingUsedDayCount === 0) {
    return `Needs ${formatCount(missingUnusedDayCount, 'more day')} without it`;
  }
  const usedDaysText = `Needs ${formatCount(missingUsedDayCount, 'more day')} with it`;
  return missingUnusedDayCount === 0
    ? usedDaysText
    : `${usedDaysText} and ${missingUnusedDayCount} without`;
}

function describeClearInsights(insights: ProductInsight[], direction: string): string | null {
  const productCount = insights.filter((insight) => !insight.couldBeChance).length;
  if (productCount === 0) return null;
  return `${formatCount(productCount, 'product goes', 'products go')} with ${direction} days`;
}

/** Returns the line under the Insights link. It does not count a difference that could be chance. */
export function summarizeInsights(insights: ProductInsights): string {
  if (insights.comparedProductCount === 0) return 'Not enough days to compare yet';
  return (
    describeClearInsights(insights.positiveInsights, 'better') ??
    describeClearInsights(insights.negativeInsights, 'worse') ??
    'No clear pattern yet'
  );
}

/** Returns the reason why `insights` ranks no product. */
export function explainMissingRanking(insights: ProductInsights): {
  title: string;
  message: string;
} {
  if (insights.comparedProductCount > 0) {
    return {
      title: 'No difference so far',
      message: 'Your skin rates the same with and without each product that could be compared.',
    };
  }
  if (insights.isUsageConstant) {
    return {
      title: 'Nothing to compare yet',
      message:
        'You used the same products every day, so there are no days without them to compare. Untick a product on days you skip it, or see what changes when you add a new one.',
    };
  }
  return {
    title: 'Keep logging',
    message: `A product is compared once you have logged ${MIN_GROUP_DAY_COUNT} days with it and ${MIN_GROUP_DAY_COUNT} days without it.`,
  };
}

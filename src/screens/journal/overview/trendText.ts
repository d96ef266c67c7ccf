import type { TagProps } from '@/components/base/Tag';
import { type Trend, TREND_DAY_COUNT, type TrendChange } from '@/domain/journal/computeTrend';

export function describeChange({ difference, daysAgo }: TrendChange): TagProps {
  const amount = Math.abs(difference).toFixed(1);
  const period = daysAgo === TREND_DAY_COUNT - 1 ? 'a month ago' : `${daysAgo} days ago`;
  if (amount === '0.0') return { label: `Same as ${period}`, tone: 'neutral', icon: 'remove' };
  return difference > 0
    ? { label: `${amount} better than ${period}`, tone: 'synergy', icon: 'trending-up' }
    : { label: `${amount} worse than ${period}`, tone: 'caution', icon: 'trending-down' };
}

/** Returns the chart's text alternative. */
export function summarizeTrend({ loggedDayCount, currentAverage, change }: Trend): string {
  const sentences = [
    `Skin trend, ${loggedDayCount} of the last ${TREND_DAY_COUNT} days logged`,
    currentAverage === null
      ? 'No entries in the last 7 days'
      : `The 7-day average is ${currentAverage.toFixed(1)} out of 5`,
    change && describeChange(change).label,
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { formatCount } from '@/domain/text/formatCount';

import type { ScanReview } from './scanReview';

export function ReviewSummary({ review }: { review: ScanReview }): ReactElement {
  const countText = formatFoundCount(review);
  useAnnouncement(countText);
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {countText} Switch off anything that isn’t an ingredient, or tap a name to edit it.
      </AppText>
      {review.droppedCount > 0 && (
        <Banner
          tone="caution"
          icon="alert-circle"
          message={`${formatCount(review.droppedCount, 'item was', 'items were')} left out as too short or too long for a name. Check the list against the label.`}
        />
      )}
      {review.isOrderUnknown && (
        <Banner
          tone="accent"
          icon="information-circle"
          message="The photos don’t line up, so the label’s order is unknown. Every active will count, even a trace amount."
        />
      )}
    </>
  );
}

function formatFoundCount({ items, captureCount, addedCount }: ScanReview): string {
  if (captureCount === 1) return `${items.length} found.`;
  return `${items.length} found, ${addedCount === 0 ? 'none' : addedCount} new in this photo.`;
}

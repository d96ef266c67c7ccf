import { Fragment, type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { useDiscardGuard } from '@/screens/useDiscardGuard';

import { RenameSheet } from './RenameSheet';
import { ReviewRow } from './ReviewRow';
import { ReviewSummary } from './ReviewSummary';
import {
  getKeptNames,
  renameItem,
  replaceItem,
  type ReviewItem,
  type ScanReview,
} from './scanReview';

interface ReviewStepProps {
  review: ScanReview;
  onChange: (review: ScanReview) => void;
  onBack: () => void;
  onRetake: () => void;
  onAdditionalCapture: () => void;
  onConfirm: () => void;
}

export function ReviewStep({
  review,
  onChange,
  onBack,
  onRetake,
  onAdditionalCapture,
  onConfirm,
}: ReviewStepProps): ReactElement {
  const { discardDialog, allowLeaving } = useDiscardGuard(true);
  const [editedItem, setEditedItem] = useState<ReviewItem | null>(null);

  const changeItem = (item: ReviewItem): void => onChange(replaceItem(review, item));

  function confirmReview(): void {
    allowLeaving();
    onConfirm();
  }

  return (
    <Screen
      header={
        <Header
          title="Scanned label"
          onBack={onBack}
          action={<Button variant="text" label="Retake" onPress={onRetake} />}
        />
      }
      footer={
        <Button
          label="Add to product"
          isDisabled={getKeptNames(review).length === 0}
          onPress={confirmReview}
        />
      }
    >
      <ReviewSummary review={review} />
      <Card variant="list">
        {review.items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <ReviewRow item={item} onChange={changeItem} onEdit={setEditedItem} />
          </Fragment>
        ))}
      </Card>
      <Button
        variant="secondary"
        icon="camera-outline"
        label="Scan the rest of the label"
        onPress={onAdditionalCapture}
      />
      {editedItem && (
        <RenameSheet
          initialName={editedItem.name}
          onRename={(name) => changeItem(renameItem(editedItem, name))}
          onClose={() => setEditedItem(null)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

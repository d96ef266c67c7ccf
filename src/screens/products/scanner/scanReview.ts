import { mergeCaptures } from '@/domain/scanner/mergeCaptures';
import type { ScannedIngredient } from '@/domain/scanner/parseLabelLines';

import type { ParsedLabel } from './scanLabel';

export interface ReviewItem extends ScannedIngredient {
  id: string;
  isKept: boolean;
}

/** The ingredients of one or more captures, with the user's changes. */
export interface ScanReview {
  items: ReviewItem[];
  captureCount: number;
  /** How many of `items` came from the latest capture. */
  addedCount: number;
  droppedCount: number;
  isOrderUnknown: boolean;
}

export function createReview(label: ParsedLabel): ScanReview {
  return {
    items: createItems(label, 0),
    captureCount: 1,
    addedCount: label.ingredients.length,
    droppedCount: label.droppedCount,
    isOrderUnknown: false,
  };
}

/** An ingredient that is already in `review` keeps the user's changes. */
export function addCapture(review: ScanReview, label: ParsedLabel): ScanReview {
  const capturedItems = createItems(label, review.captureCount);
  const merged = mergeCaptures(review.items, capturedItems);
  return {
    items: merged.ingredients,
    captureCount: review.captureCount + 1,
    addedCount: merged.ingredients.filter((item) => capturedItems.includes(item)).length,
    droppedCount: review.droppedCount + label.droppedCount,
    isOrderUnknown: review.isOrderUnknown || merged.isOrderUnknown,
  };
}

export function replaceItem(review: ScanReview, changedItem: ReviewItem): ScanReview {
  return {
    ...review,
    items: review.items.map((item) => (item.id === changedItem.id ? changedItem : item)),
  };
}

/** The name is then the user's own, so the item no longer counts as corrected. */
export function renameItem(item: ReviewItem, name: string): ReviewItem {
  return name === item.name ? item : { ...item, name, isCorrected: false };
}

export function getKeptNames(review: ScanReview): string[] {
  return review.items.filter((item) => item.isKept).map((item) => item.name);
}

function createItems(label: ParsedLabel, captureIndex: number): ReviewItem[] {
  return label.ingredients.map((ingredient, index) => ({
    ...ingredient,
    id: `${captureIndex}-${index}`,
    isKept: true,
  }));
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Banner, type BannerProps } from '@/components/base/Banner';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import { findProductClashes, type ProductClash } from '@/domain/interactions/findProductClashes';
import type { Product } from '@/domain/products/product';
import { formatCount } from '@/domain/text/formatCount';
import { useProductStore } from '@/store/appContext';

const MAX_NOTE_COUNT = 4;

/** The worst clash of `product` with each of the user's other products. */
export function ClashNotes({ product }: { product: Product }): ReactElement {
  const products = useProductStore((state) => state.products);
  const clashes = findProductClashes(product, products)
    .filter(
      ({ otherProduct }, index, allClashes) =>
        allClashes.findIndex((clash) => clash.otherProduct === otherProduct) === index,
    )
    .sort((a, b) => Number(b.sharesRoutine) - Number(a.sharesRoutine));
  const hiddenCount = clashes.length - MAX_NOTE_COUNT;
  return (
    <>
      {clashes.slice(0, MAX_NOTE_COUNT).map((clash) => (
        <Banner key={clash.otherProduct.id} {...describeClash(clash)} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          It clashes with {formatCount(hiddenCount, 'more product')}.
        </AppText>
      )}
    </>
  );
}

function describeClash({ rule, otherProduct, sharesRoutine }: ProductClash): BannerProps {
  const { label, icon } = LEVEL_STYLES[rule.level];
  const message = `${label} with your ${otherProduct.name}`;
  if (sharesRoutine) return { tone: rule.level, icon, message };
  return { tone: 'neutral', icon, message: `${message}. This schedule keeps them apart.` };
}

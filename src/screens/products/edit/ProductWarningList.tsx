import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Banner, type BannerProps } from '@/components/base/Banner';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import {
  findProductWarnings,
  type ProductWarning,
} from '@/domain/interactions/findProductWarnings';
import type { Product } from '@/domain/products/product';
import { formatCount } from '@/domain/text/formatCount';
import { useProductStore } from '@/store/appContext';

const MAX_WARNING_COUNT = 4;

/** The worst warning of `product` with each of the user's other products. */
export function ProductWarningList({ product }: { product: Product }): ReactElement {
  const products = useProductStore((state) => state.products);
  const warnings = findProductWarnings(product, products)
    .filter(
      ({ otherProduct }, index, allWarnings) =>
        allWarnings.findIndex((warning) => warning.otherProduct === otherProduct) === index,
    )
    .sort((a, b) => Number(b.sharesRoutine) - Number(a.sharesRoutine));
  const hiddenCount = warnings.length - MAX_WARNING_COUNT;
  return (
    <>
      {warnings.slice(0, MAX_WARNING_COUNT).map((warning) => (
        <Banner key={warning.otherProduct.id} {...describeProductWarning(warning)} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          It clashes with {formatCount(hiddenCount, 'more product')}.
        </AppText>
      )}
    </>
  );
}

function describeProductWarning({
  rule,
  otherProduct,
  sharesRoutine,
}: ProductWarning): BannerProps {
  const { label, icon } = LEVEL_STYLES[rule.level];
  const message = `${label} with your ${otherProduct.name}`;
  if (sharesRoutine) return { tone: rule.level, icon, message };
  return { tone: 'neutral', icon, message: `${message}. This schedule keeps them apart.` };
}

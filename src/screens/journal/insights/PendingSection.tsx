import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { ProgressBar } from '@/components/base/ProgressBar';
import { SectionTitle } from '@/components/base/SectionTitle';
import {
  countMissingDays,
  MIN_GROUP_DAY_COUNT,
  type PendingProduct,
} from '@/domain/journal/compareProducts';
import { hasFixedSchedule } from '@/domain/schedule/scheduleLimits';
import { useProductStore } from '@/store/appContext';
import { SPACING } from '@/theme/metrics';

import { ProductRow } from '../ProductRow';
import { useJournalProducts } from '../useJournalProducts';
import { describeMissingDays } from './insightText';

const PAGE_SIZE = 10;
const REQUIRED_DAY_COUNT = 2 * MIN_GROUP_DAY_COUNT;

interface ComparisonProgressProps {
  pendingProduct: PendingProduct;
  productName: string;
}

function ComparisonProgress({
  pendingProduct,
  productName,
}: ComparisonProgressProps): ReactElement {
  return (
    <>
      <AppText variant="caption" color="textSecondary" style={styles.missingDays}>
        {describeMissingDays(pendingProduct)}
      </AppText>
      <ProgressBar
        label={`Days logged to compare ${productName}`}
        fraction={1 - countMissingDays(pendingProduct) / REQUIRED_DAY_COUNT}
      />
    </>
  );
}

interface PendingSectionProps {
  pendingProducts: PendingProduct[];
}

export function PendingSection({ pendingProducts }: PendingSectionProps): ReactElement | null {
  const getProduct = useJournalProducts();
  const products = useProductStore((state) => state.products);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  if (pendingProducts.length === 0) return null;

  // Progress toward days without sun protection or a prescription would suggest skipping it.
  const fixedProductIds = new Set(products.filter(hasFixedSchedule).map(({ id }) => id));

  return (
    <>
      <SectionTitle title="Not enough days yet" icon="hourglass-outline" />
      <Card variant="list">
        {pendingProducts.slice(0, rowLimit).map((pendingProduct, index) => {
          const product = getProduct(pendingProduct.productId);
          return (
            <Fragment key={product.id}>
              {index > 0 && <Divider />}
              <ProductRow product={product}>
                {fixedProductIds.has(product.id) ? (
                  <AppText variant="caption" color="textSecondary">
                    Keep using as directed
                  </AppText>
                ) : (
                  <ComparisonProgress pendingProduct={pendingProduct} productName={product.name} />
                )}
              </ProductRow>
            </Fragment>
          );
        })}
        {rowLimit < pendingProducts.length && (
          <Button
            label="Show more products"
            variant="text"
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  missingDays: { paddingBottom: SPACING.xs },
});

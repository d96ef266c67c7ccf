import { Fragment, memo, type ReactElement, useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { Field } from '@/components/base/Field';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { formatCount } from '@/domain/text/formatCount';
import { useProductStore } from '@/store/appContext';

import { ProductRow } from '../ProductRow';
import { type JournalProduct, useJournalProducts } from '../useJournalProducts';

/** How many products outside the day's routines are listed before "Show more". */
const COLLAPSED_OTHER_COUNT = 5;

interface ProductCheckboxProps {
  product: JournalProduct;
  isChecked: boolean;
  onToggle: (productId: string) => void;
}

const ProductCheckbox = memo(function ProductCheckbox({
  product,
  isChecked,
  onToggle,
}: ProductCheckboxProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onToggle(product.id)}>
      <ProductRow
        isCompact
        product={product}
        trailing={
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isChecked ? 'accent' : 'inputBorder'}
          />
        }
      />
    </Touchable>
  );
});

interface ProductChecklistProps {
  /** Listed first. Rows keep their position when they are toggled. */
  prefilledIds: string[];
  selectedIds: string[];
  onToggle: (productId: string) => void;
}

export const ProductChecklist = memo(function ProductChecklist({
  prefilledIds,
  selectedIds,
  onToggle,
}: ProductChecklistProps): ReactElement {
  const products = useProductStore((state) => state.products);
  const getProduct = useJournalProducts();
  const [isExpanded, setIsExpanded] = useState(false);

  const checkedIds = new Set(selectedIds);
  const allIds = [...new Set([...prefilledIds, ...products.map(({ id }) => id), ...selectedIds])];
  const rowLimit = isExpanded ? allIds.length : prefilledIds.length + COLLAPSED_OTHER_COUNT;
  const visibleIds = allIds.filter((id, index) => index < rowLimit || checkedIds.has(id));
  const hiddenCount = allIds.length - visibleIds.length;

  return (
    <Field label="Products used">
      {allIds.length === 0 ? (
        <Card>
          <AppText color="textSecondary">
            Add products in the Products tab, and each day’s routine is ticked here for you.
          </AppText>
        </Card>
      ) : (
        <Card variant="list">
          {visibleIds.map((id, index) => (
            <Fragment key={id}>
              {index > 0 && <Divider />}
              <ProductCheckbox
                product={getProduct(id)}
                isChecked={checkedIds.has(id)}
                onToggle={onToggle}
              />
            </Fragment>
          ))}
          {hiddenCount > 0 && (
            <Button
              label={`Show ${formatCount(hiddenCount, 'more product')}`}
              variant="text"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Card>
      )}
    </Field>
  );
});

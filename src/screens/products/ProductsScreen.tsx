import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StackNavigation } from '@/app/routes';
import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { MessageState } from '@/components/state/MessageState';
import type { Product } from '@/domain/products/product';
import { searchProducts } from '@/domain/products/searchProducts';
import { sortProducts } from '@/domain/products/sortProducts';
import { useProductStore } from '@/store/appContext';
import { useFirstWeekday } from '@/store/useFirstWeekday';
import { GUTTER, SPACING } from '@/theme/metrics';

import { useAddProduct } from '../useAddProduct';
import { ProductListItem } from './ProductListItem';
import { NO_FILTER, PRODUCT_FILTERS } from './productFilters';
import { SearchField } from './SearchField';

export function ProductsScreen(): ReactElement {
  const products = useProductStore((state) => state.products);
  const addProduct = useAddProduct();
  const isEmpty = products.length === 0;
  return (
    <Screen
      isTab
      isScrollable={isEmpty}
      header={
        <Header
          title="Products"
          subtitle={isEmpty ? 'Your shelf is empty' : `${products.length} on your shelf`}
          action={
            <Button label="Add" icon="add" variant="filled" size="small" onPress={addProduct} />
          }
        />
      }
    >
      {isEmpty ? (
        <MessageState
          icon="flask-outline"
          title="No products yet"
          message="Add one with its ingredient list, and Dewlayer puts it in the right step."
        >
          <Button label="Add your first product" icon="add" onPress={addProduct} />
        </MessageState>
      ) : (
        <ProductList products={products} />
      )}
    </Screen>
  );
}

function ProductList({ products }: { products: Product[] }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const firstWeekday = useFirstWeekday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const deferredQuery = useDeferredValue(query);
  const sortedProducts = useMemo(() => sortProducts(products), [products]);
  const visibleProducts = useMemo(
    () => searchProducts(sortedProducts.filter(filter.matches), deferredQuery),
    [deferredQuery, filter, sortedProducts],
  );

  const openProduct = useCallback(
    (productId: string) => navigation.navigate('ProductEdit', { productId }),
    [navigation],
  );
  const renderProduct = useCallback<ListRenderItem<Product>>(
    ({ item }) => (
      <ProductListItem product={item} firstWeekday={firstWeekday} onOpen={openProduct} />
    ),
    [firstWeekday, openProduct],
  );

  function showAllProducts(): void {
    setQuery('');
    setFilter(NO_FILTER);
  }

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <View role="radiogroup" aria-label="Filter">
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.filters}
        >
          {PRODUCT_FILTERS.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ScrollView>
      </View>
      <FlashList
        data={visibleProducts}
        keyExtractor={getProductId}
        renderItem={renderProduct}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <MessageState
              icon="search-outline"
              title="No products match"
              message="Try another word or filter."
            >
              <Button label="Show all products" variant="secondary" onPress={showAllProducts} />
            </MessageState>
          </View>
        }
      />
    </>
  );
}

function getProductId(product: Product): string {
  return product.id;
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, paddingVertical: 10, paddingHorizontal: GUTTER },
  noMatch: { paddingHorizontal: GUTTER },
});

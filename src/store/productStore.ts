import { createStore, type StoreApi } from 'zustand/vanilla';

import { canAddProduct } from '@/domain/entitlement/proAccess';
import { buildProduct } from '@/domain/products/buildProduct';
import type { Product, ProductRecord, ProductSummary } from '@/domain/products/product';
import type { Repository } from '@/storage/createRepository';
import type { ProductCatalog, StoredProduct } from '@/storage/productTable';

import type { EntitlementStore } from './entitlementStore';

export interface ProductState {
  products: Product[];
  deletedProducts: ProductSummary[];
  unreadableRecordCount: number;
  /** Upserts by id. A new product past the free limit is not stored. */
  saveProduct: (record: ProductRecord) => Promise<'saved' | 'limitReached'>;
  deleteProduct: (id: string) => Promise<void>;
  /** Changes all of the listed products or none. */
  applySchedules: (schedules: Pick<ProductRecord, 'id' | 'usage' | 'weekdays'>[]) => Promise<void>;
  /** Mirrors the repository. It does not write. */
  setCatalog: (catalog: ProductCatalog) => void;
}

export type ProductStore = StoreApi<ProductState>;

interface Dependencies {
  repository: Repository;
  entitlement: EntitlementStore;
}

export function createProductStore({ repository, entitlement }: Dependencies): ProductStore {
  const productByRecord = new WeakMap<ProductRecord, Product>();

  /** Builds each record once, so that an unchanged product keeps its identity. */
  function getProduct(record: ProductRecord): Product {
    const product = productByRecord.get(record) ?? buildProduct(record);
    productByRecord.set(record, product);
    return product;
  }

  return createStore<ProductState>()((set, get) => {
    async function updateProducts(
      getChanges: (products: ProductRecord[]) => StoredProduct[],
    ): Promise<ProductCatalog> {
      const catalog = await repository.updateProducts(({ products }) => getChanges(products));
      get().setCatalog(catalog);
      return catalog;
    }

    return {
      products: [],
      deletedProducts: [],
      unreadableRecordCount: 0,

      saveProduct: async (record) => {
        const containsRecord = (products: ProductRecord[]): boolean =>
          products.some(({ id }) => id === record.id);
        // The limit is checked inside the update, where a concurrent save is already counted.
        const catalog = await updateProducts((products) =>
          containsRecord(products) ||
          canAddProduct(entitlement.getState().entitlement, products.length)
            ? [{ isDeleted: false, product: record }]
            : [],
        );
        return containsRecord(catalog.products) ? 'saved' : 'limitReached';
      },

      deleteProduct: async (id) => {
        await updateProducts((products) =>
          products
            .filter((product) => product.id === id)
            .map(({ name, category }) => ({ isDeleted: true, product: { id, name, category } })),
        );
      },

      applySchedules: async (schedules) => {
        const scheduleById = new Map(schedules.map((schedule) => [schedule.id, schedule]));
        const updatedAt = new Date().toISOString();
        await updateProducts((products) =>
          products.flatMap((product) => {
            const schedule = scheduleById.get(product.id);
            if (!schedule) return [];
            const { usage, weekdays } = schedule;
            return [{ isDeleted: false, product: { ...product, usage, weekdays, updatedAt } }];
          }),
        );
      },

      setCatalog: (catalog) => set({ ...catalog, products: catalog.products.map(getProduct) }),
    };
  });
}

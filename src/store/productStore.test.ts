import { createProductRecord } from '../../test/createProduct';
import { FakeStorage } from '../../test/FakeStorage';
import { createSeededStorage, launchStores, readStoredData } from '../../test/launchStores';

const [SERUM, TONER, CREAM, OIL] = ['Serum', 'Toner', 'Cream', 'Oil'].map((name) =>
  createProductRecord({ name }),
);

describe('saveProduct', () => {
  test('stores a product that the next launch builds', async () => {
    const storage = new FakeStorage();
    const { products } = await launchStores(storage);

    await products.getState().saveProduct({ ...SERUM, ingredientsText: 'Aqua, Retinol' });

    const relaunched = await launchStores(storage);
    expect(relaunched.products.getState().products).toMatchObject([
      { name: 'Serum', actives: ['retinoid'] },
    ]);
  });

  test('stores one product after a double tap', async () => {
    const { products } = await launchStores(new FakeStorage());
    const { saveProduct } = products.getState();

    await Promise.all([saveProduct(SERUM), saveProduct(SERUM)]);

    expect(products.getState().products).toHaveLength(1);
  });

  test('does not store derived fields', async () => {
    const storage = await createSeededStorage({ products: [SERUM] });
    const { products } = await launchStores(storage);

    await products.getState().saveProduct(products.getState().products[0]);

    expect([...storage.values.values()].join()).not.toContain('traceActives');
  });

  test('keeps the identity of the other products', async () => {
    const { products } = await launchStores(
      await createSeededStorage({ products: [SERUM, TONER] }),
    );
    const toner = products.getState().products[1];

    await products.getState().saveProduct({ ...SERUM, brand: 'Aster' });

    expect(products.getState().products[1]).toBe(toner);
  });

  test('leaves the state unchanged when the write fails', async () => {
    const storage = new FakeStorage();
    const { products } = await launchStores(storage);
    storage.shouldFailWrites = true;

    await expect(products.getState().saveProduct(SERUM)).rejects.toThrow('disk is full');

    expect(products.getState().products).toEqual([]);
  });

  test('rejects a record that the next launch could not read', async () => {
    const { products } = await launchStores(new FakeStorage());

    await expect(products.getState().saveProduct({ ...SERUM, weekdays: [] })).rejects.toThrow();
  });
});

describe('the free limit', () => {
  test('refuses a fourth product', async () => {
    const storage = await createSeededStorage({ products: [SERUM, TONER, CREAM] });
    const { products } = await launchStores(storage);

    expect(await products.getState().saveProduct(OIL)).toBe('limitReached');
    expect((await readStoredData(storage)).products).toHaveLength(3);
  });

  test('gives the last slot to one of two concurrent saves', async () => {
    const { products } = await launchStores(
      await createSeededStorage({ products: [SERUM, TONER] }),
    );
    const { saveProduct } = products.getState();

    const results = await Promise.all([saveProduct(CREAM), saveProduct(OIL)]);

    expect(results).toEqual(['saved', 'limitReached']);
  });

  test('allows an edit above the limit', async () => {
    const storage = await createSeededStorage({ products: [SERUM, TONER, CREAM, OIL] });
    const { products } = await launchStores(storage);

    expect(await products.getState().saveProduct({ ...OIL, brand: 'Aster' })).toBe('saved');
  });

  test('does not count a deleted product', async () => {
    const storage = await createSeededStorage({ products: [SERUM, TONER, CREAM] });
    const { products } = await launchStores(storage);

    await products.getState().deleteProduct(SERUM.id);

    expect(await products.getState().saveProduct(OIL)).toBe('saved');
  });

  test('does not apply to Pro', async () => {
    const storage = await createSeededStorage({ products: [SERUM, TONER, CREAM] });
    const { products, entitlement } = await launchStores(storage);
    entitlement.setState({ entitlement: { isPro: true } });

    expect(await products.getState().saveProduct(OIL)).toBe('saved');
  });
});

describe('deleteProduct', () => {
  test('keeps the name and category for the journal', async () => {
    const { products } = await launchStores(await createSeededStorage({ products: [SERUM] }));

    await products.getState().deleteProduct(SERUM.id);

    expect(products.getState()).toMatchObject({
      products: [],
      deletedProducts: [{ id: 'Serum', name: 'Serum', category: 'serum' }],
    });
  });

  test('erases the other fields from storage', async () => {
    const storage = await createSeededStorage({ products: [{ ...SERUM, brand: 'Aster' }] });
    const { products } = await launchStores(storage);

    await products.getState().deleteProduct(SERUM.id);

    expect([...storage.values.values()].join()).not.toContain('Aster');
  });
});

describe('applySchedules', () => {
  test('changes only the listed products', async () => {
    const { products } = await launchStores(
      await createSeededStorage({ products: [SERUM, TONER] }),
    );

    await products.getState().applySchedules([{ id: SERUM.id, usage: 'pm', weekdays: [2, 5] }]);

    expect(products.getState().products).toMatchObject([{ usage: 'pm', weekdays: [2, 5] }, TONER]);
  });

  test('does not bring back a deleted product', async () => {
    const { products } = await launchStores(await createSeededStorage({ products: [SERUM] }));
    await products.getState().deleteProduct(SERUM.id);

    await products.getState().applySchedules([{ id: SERUM.id, usage: 'pm', weekdays: [2] }]);

    expect(products.getState().products).toEqual([]);
  });
});

import { guardDroppedKeys } from '@/services/keyValueStorage/guardDroppedKeys';

import { seedUserData } from '../../dev/seedUserData';
import { createProductRecord } from '../../test/createProduct';
import { FakeIosStorage } from '../../test/FakeIosStorage';
import { launchStores, readStoredData } from '../../test/launchStores';

const product = createProductRecord({ name: 'Serum' });
const entry = { id: 'entry', date: '2027-01-05', rating: 4, concerns: [], productIds: [] };

/** Launches and opens the journal, with a retry after each, while the file of `key` is unreadable. */
async function launchWithReadFault(key) {
  const storage = new FakeIosStorage();
  await seedUserData(storage, { products: [product], journalEntries: [entry] });
  storage.unreadableKey = key;
  const stores = await launchStores(guardDroppedKeys(storage));
  await stores.data.getState().loadData();
  await stores.journal.getState().loadJournal();
  await stores.journal.getState().loadJournal();
  return { storage, stores };
}

test.each(['root', 'g2:product-index', 'g2:product:1', 'g2:settings', 'g2:journal:2027-01'])(
  'on iOS, saves after a failed read of %s lose no record',
  async (key) => {
    const { storage, stores } = await launchWithReadFault(key);

    await Promise.allSettled([
      stores.journal.getState().saveEntry({ ...entry, id: 'later', date: '2027-01-06' }),
      stores.products.getState().saveProduct(createProductRecord({ name: 'Cream' })),
    ]);

    expect(await readStoredData(storage.createRelaunchedStorage())).toMatchObject({
      products: [product],
      journalEntries: [entry],
    });
  },
);

test('on iOS, a month that failed to read is reported and does not look empty', async () => {
  const { stores } = await launchWithReadFault('g2:journal:2027-01');

  expect(stores.journal.getState()).toMatchObject({ status: 'ready', unreadableRecordCount: 1 });
});

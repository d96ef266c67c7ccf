import { EMPTY_USER_DATA, type UserData } from '@/domain/backup/userData';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { createJournalEntry } from '../../test/createJournalEntry';
import { createProductRecord } from '../../test/createProduct';
import { FakeStorage } from '../../test/FakeStorage';
import { createSeededStorage, readStoredData } from '../../test/launchStores';
import { createRepository, type Repository } from './createRepository';

const SERUM = createProductRecord({ name: 'Serum' });
const TONER = createProductRecord({ name: 'Toner' });
const ENTRY = createJournalEntry('2027-01-10');
const USER_DATA: UserData = {
  ...EMPTY_USER_DATA,
  products: [SERUM, TONER],
  journalEntries: [ENTRY],
};

let storage: FakeStorage;
let repository: Repository;

beforeEach(async () => {
  storage = await createSeededStorage(USER_DATA);
  repository = createRepository(storage);
});

describe('open', () => {
  test('starts a fresh install empty', async () => {
    expect(await readStoredData(new FakeStorage())).toEqual(EMPTY_USER_DATA);
  });

  test.each([
    ['newerFormat', '{"formatVersion":2,"layout":"unknown"}'],
    ['rootMissing', '{"formatVers'],
  ])('reports %s for the root %s and writes nothing', async (status, rootText) => {
    storage.values.set('root', rootText);
    const initialValues = new Map(storage.values);

    expect(await repository.open()).toEqual({ status });
    expect(storage.values).toEqual(initialValues);
  });

  test('reports data without a root', async () => {
    storage.values.delete('root');

    expect(await repository.open()).toEqual({ status: 'rootMissing' });
  });

  test('refuses writes after a failed read', async () => {
    storage.shouldFailReads = true;
    await expect(repository.open()).rejects.toThrow();
    storage.shouldFailReads = false;

    await expect(repository.replaceUserData(EMPTY_USER_DATA)).rejects.toThrow('not open');
  });

  test('erases the generations that an interrupted restore left', async () => {
    storage.values.set('g1:settings', '[]').set('g3:settings', '[]');

    await repository.open();

    expect([...storage.values.keys()].filter((key) => /^g[13]:/.test(key))).toEqual([]);
  });
});

describe('rebuildRoot', () => {
  test.each(['g1:journal:2020-01', 'g3:journal:2020-01'])(
    'prefers the complete generation to the partial one of %s',
    async (partialKey) => {
      storage.values.set(partialKey, '[]').delete('root');

      await repository.rebuildRoot();

      expect(await readStoredData(storage)).toEqual(USER_DATA);
    },
  );
});

describe('an unreadable product', () => {
  beforeEach(async () => {
    storage.values.set('g2:product:1', '{"isDeleted":false,"prod');
    await repository.open();
  });

  test('is counted while the others load', async () => {
    expect(await repository.readUserData()).toMatchObject({
      userData: { products: [TONER] },
      unreadableRecordCount: 1,
    });
  });

  test('survives a later write', async () => {
    await repository.updateProducts(() => [{ isDeleted: true, product: TONER }]);

    expect(storage.values.get('g2:product:1')).toBe('{"isDeleted":false,"prod');
  });
});

test('an unreadable product index is rebuilt from the rows', async () => {
  storage.values.set('g2:product-index', '[1,');

  expect(await readStoredData(storage)).toEqual(USER_DATA);
});

describe('an unreadable journal entry', () => {
  test.each([
    ['an invalid rating', { ...createJournalEntry('2027-01-11'), rating: 9 }],
    ['a date in another month', createJournalEntry('2026-05-01')],
    ['a repeated date', { ...ENTRY, id: 'repeated' }],
  ])('with %s is counted while the others load', async (_description, item) => {
    storage.values.set('g2:journal:2027-01', JSON.stringify([ENTRY, item]));
    await repository.open();

    expect(await repository.readJournal()).toEqual({
      entriesByMonth: { '2027-01': [ENTRY] },
      unreadableRecordCount: 1,
    });
  });

  test.each([
    ['one item', '[{"note":"Calm"}]', { note: 'Calm' }],
    ['the whole value', '[{"note":"Ca', '[{"note":"Ca'],
  ])('that is %s survives a write to its month', async (_description, text, expectedItem) => {
    storage.values.set('g2:journal:2027-01', text);
    await repository.open();

    await repository.updateJournalMonth('2027-01', () => [ENTRY]);

    const storedItems = JSON.parse(storage.values.get('g2:journal:2027-01') ?? '');
    expect(storedItems).toEqual([ENTRY, expectedItem]);
  });
});

describe('unreadable settings', () => {
  beforeEach(() => storage.values.set('g2:settings', 'damaged-settings'));

  test('are counted and replaced by the defaults', async () => {
    expect(await repository.open()).toMatchObject({
      launchData: { storedSettings: { settings: DEFAULT_SETTINGS, unreadableRecordCount: 1 } },
    });
  });

  test('survive a later write', async () => {
    await repository.open();

    await repository.updateSettings(() => ({ areNotificationsEnabled: false }));

    expect(storage.values.get('g2:settings')).toContain('damaged-settings');
  });
});

describe("Android's row limit", () => {
  test('allows 200 products of 20,000 three-byte characters', async () => {
    const products = Array.from({ length: 200 }, (_, index) =>
      createProductRecord({ name: `Product ${index}`, ingredientsText: '水'.repeat(20_000) }),
    );

    const storedData = await readStoredData(await createSeededStorage({ products }));

    expect(storedData.products).toEqual(products);
  });

  test('makes a write fail instead of becoming unreadable', async () => {
    const oversizedEntry = { ...ENTRY, productIds: Array<string>(40_000).fill('x'.repeat(64)) };
    await repository.open();

    const update = repository.updateJournalMonth('2027-01', () => [oversizedEntry]);

    await expect(update).rejects.toThrow(RangeError);
    expect(await readStoredData(storage)).toEqual(USER_DATA);
  });
});

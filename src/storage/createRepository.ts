import {
  type AcknowledgedCounts,
  AcknowledgedCountsSchema,
  NO_ACKNOWLEDGED_COUNTS,
} from '@/domain/backup/acknowledgedCounts';
import type { UserData } from '@/domain/backup/userData';
import { type Entitlement, EntitlementSchema } from '@/domain/entitlement/entitlement';
import { listEntries } from '@/domain/journal/journalCalendar';
import type { JournalEntry } from '@/domain/journal/journalEntry';
import { type Run, RunSchema } from '@/domain/runner/run';
import type { Settings } from '@/domain/settings/settings';
import { createSerialQueue } from '@/services/createSerialQueue';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import {
  eraseGenerations,
  findUnusedGeneration,
  openRoot,
  rebuildRoot,
  type RootFailure,
  writeRoot,
} from './generations';
import { type Journal, readJournal, updateJournalMonth } from './journalTable';
import { parseRecord } from './parseRecord';
import {
  type ProductCatalog,
  type ProductRow,
  readProductRows,
  type StoredProduct,
  toProductCatalog,
  writeProductRows,
} from './productTable';
import { readSettings, type StoredSettings, updateSettings } from './settingsTable';
import { ENTITLEMENT_KEY, type GenerationKeys, getGenerationKeys } from './storageKeys';
import { writeGeneration } from './writeGeneration';
import { writeJson } from './writeJson';

/** What the app reads at launch. It excludes the journal. */
export interface LaunchData {
  catalog: ProductCatalog;
  storedSettings: StoredSettings;
  acknowledgedCounts: AcknowledgedCounts;
}

type OpenResult = { status: 'opened'; launchData: LaunchData } | { status: RootFailure };

/**
 * Calls run one at a time, in call order, and each write is all or none. An update takes a function
 * of the stored value, so that concurrent updates see each other. Except for the entitlement, calls
 * reject until `open` succeeds, so a failed read never leads to an overwrite.
 */
export interface Repository {
  open: () => Promise<OpenResult>;
  /** Repairs the state that `open` reports as 'rootMissing'. */
  rebuildRoot: () => Promise<void>;
  /** Upserts the result of `getChanges` by product id. Unchanged records keep their identity. */
  updateProducts: (
    getChanges: (catalog: ProductCatalog) => StoredProduct[],
  ) => Promise<ProductCatalog>;
  updateSettings: (getChanges: (current: Settings) => Partial<Settings>) => Promise<Settings>;
  readJournal: () => Promise<Journal>;
  updateJournalMonth: (
    month: string,
    getEntries: (currentEntries: JournalEntry[]) => JournalEntry[],
  ) => Promise<JournalEntry[]>;
  readUserData: (
    onProgress?: (fraction: number) => void,
  ) => Promise<{ userData: UserData; unreadableRecordCount: number }>;
  /** Also discards the run. */
  replaceUserData: (
    userData: UserData,
    onProgress?: (fraction: number) => void,
  ) => Promise<LaunchData>;
  writeAcknowledgedCounts: (counts: AcknowledgedCounts) => Promise<void>;
  readRun: () => Promise<Run | null>;
  writeRun: (run: Run | null) => Promise<void>;
  readEntitlement: () => Promise<Entitlement | null>;
  writeEntitlement: (entitlement: Entitlement) => Promise<void>;
}

interface OpenGeneration {
  generation: number;
  keys: GenerationKeys;
  productRows: ProductRow[];
}

export function createRepository(storage: KeyValueStorage): Repository {
  const enqueueTask = createSerialQueue();
  let current: OpenGeneration | null = null;

  function enqueueWhenOpen<Result>(
    task: (opened: OpenGeneration) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(() => {
      if (current === null) throw new Error('The repository is not open; call open() first.');
      return task(current);
    });
  }

  async function selectGeneration(generation: number, productRows: ProductRow[]): Promise<void> {
    current = { generation, keys: getGenerationKeys(generation), productRows };
    await eraseGenerations(storage, (candidate) => candidate !== generation);
  }

  return {
    open: () =>
      enqueueTask<OpenResult>(async () => {
        current = null;
        const generation = await openRoot(storage);
        if (typeof generation !== 'number') return { status: generation };
        const keys = getGenerationKeys(generation);
        const [productRows, storedSettings, countsText] = await Promise.all([
          readProductRows(storage, keys),
          readSettings(storage, keys),
          storage.getItem(keys.acknowledgedCounts),
        ]);
        await selectGeneration(generation, productRows);
        const catalog = toProductCatalog(productRows);
        const acknowledgedCounts =
          parseRecord(AcknowledgedCountsSchema, countsText) ?? NO_ACKNOWLEDGED_COUNTS;
        return { status: 'opened', launchData: { catalog, storedSettings, acknowledgedCounts } };
      }),

    rebuildRoot: () => enqueueTask(() => rebuildRoot(storage)),

    updateProducts: (getChanges) =>
      enqueueWhenOpen(async (opened) => {
        const { keys, productRows } = opened;
        const changes = getChanges(toProductCatalog(productRows));
        if (changes.length > 0) {
          opened.productRows = await writeProductRows(storage, keys, productRows, changes);
        }
        return toProductCatalog(opened.productRows);
      }),

    updateSettings: (getChanges) =>
      enqueueWhenOpen(({ keys }) => updateSettings(storage, keys, getChanges)),

    readJournal: () => enqueueWhenOpen(({ keys }) => readJournal(storage, keys)),

    updateJournalMonth: (month, getEntries) =>
      enqueueWhenOpen(({ keys }) => updateJournalMonth(storage, keys, month, getEntries)),

    readUserData: (onProgress) =>
      enqueueWhenOpen(async ({ keys, productRows }) => {
        const catalog = toProductCatalog(productRows);
        const storedSettings = await readSettings(storage, keys);
        const journal = await readJournal(storage, keys, onProgress);
        return {
          userData: {
            products: catalog.products,
            deletedProducts: catalog.deletedProducts,
            journalEntries: listEntries(journal.entriesByMonth),
            settings: storedSettings.settings,
          },
          unreadableRecordCount:
            catalog.unreadableRecordCount +
            storedSettings.unreadableRecordCount +
            journal.unreadableRecordCount,
        };
      }),

    replaceUserData: (userData, onProgress) =>
      enqueueWhenOpen(async (opened) => {
        const generation = await findUnusedGeneration(storage, opened.generation);
        const productRows = await writeGeneration(storage, generation, userData, onProgress);
        await writeRoot(storage, generation);
        await selectGeneration(generation, productRows);
        return {
          catalog: toProductCatalog(productRows),
          storedSettings: { settings: userData.settings, unreadableRecordCount: 0 },
          acknowledgedCounts: NO_ACKNOWLEDGED_COUNTS,
        };
      }),

    writeAcknowledgedCounts: (counts) =>
      enqueueWhenOpen(({ keys }) => writeJson(storage, keys.acknowledgedCounts, counts)),

    readRun: () =>
      enqueueWhenOpen(async ({ keys }) => parseRecord(RunSchema, await storage.getItem(keys.run))),

    writeRun: (run) => enqueueWhenOpen(({ keys }) => writeJson(storage, keys.run, run)),

    readEntitlement: () =>
      enqueueTask(async () =>
        parseRecord(EntitlementSchema, await storage.getItem(ENTITLEMENT_KEY)),
      ),

    writeEntitlement: (entitlement) =>
      enqueueTask(() => writeJson(storage, ENTITLEMENT_KEY, entitlement)),
  };
}

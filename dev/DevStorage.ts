import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

/** Wraps the real storage with switches that make reads or writes fail. */
export class DevStorage implements KeyValueStorage {
  shouldFailReads = false;
  shouldFailWrites = false;

  constructor(private readonly storage: KeyValueStorage) {}

  getAllKeys: KeyValueStorage['getAllKeys'] = () => this.runRead(() => this.storage.getAllKeys());

  getItem: KeyValueStorage['getItem'] = (key) => this.runRead(() => this.storage.getItem(key));

  multiGet: KeyValueStorage['multiGet'] = (keys) => this.runRead(() => this.storage.multiGet(keys));

  setItem: KeyValueStorage['setItem'] = (key, value) =>
    this.runWrite(() => this.storage.setItem(key, value));

  multiRemove: KeyValueStorage['multiRemove'] = (keys) =>
    this.runWrite(() => this.storage.multiRemove(keys));

  /** Erases the app's keys, whatever the switches say. Keys of the fakes start with "dev:". */
  async clear(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => !key.startsWith('dev:'));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    return this.shouldFailReads ? Promise.reject(new Error('shouldFailReads is on.')) : read();
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.shouldFailWrites ? Promise.reject(new Error('shouldFailWrites is on.')) : write();
  }
}

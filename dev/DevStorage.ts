import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import { waitForDuration } from '../test/waitForDuration';
import { createMemoryStorage } from './createMemoryStorage';

/** Wraps the real storage with switches that make it slow or make reads or writes fail. */
export class DevStorage implements KeyValueStorage {
  shouldFailReads = false;
  shouldFailWrites = false;
  readDelayMs = 0;

  constructor(private storage: KeyValueStorage) {}

  getAllKeys: KeyValueStorage['getAllKeys'] = () => this.runRead(() => this.storage.getAllKeys());

  getItem: KeyValueStorage['getItem'] = (key) => this.runRead(() => this.storage.getItem(key));

  multiGet: KeyValueStorage['multiGet'] = (keys) => this.runRead(() => this.storage.multiGet(keys));

  setItem: KeyValueStorage['setItem'] = (key, value) =>
    this.runWrite(() => this.storage.setItem(key, value));

  multiRemove: KeyValueStorage['multiRemove'] = (keys) =>
    this.runWrite(() => this.storage.multiRemove(keys));

  /** Erases the app's keys, whatever the switches say. Keys of the fakes start with "dev:". */
  async removeAppKeys(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => !key.startsWith('dev:'));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  /** Uses empty in-memory storage until the next reload, for data over the browser's quota. */
  switchToMemory(): void {
    this.storage = createMemoryStorage();
  }

  private async runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    await waitForDuration(this.readDelayMs);
    if (this.shouldFailReads) throw new Error('shouldFailReads is on.');
    return read();
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.shouldFailWrites ? Promise.reject(new Error('shouldFailWrites is on.')) : write();
  }
}

import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

/** In-memory storage with Android's behaviour: atomic calls, and unreadable rows above 2 MB. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  shouldFailReads = false;
  shouldFailWrites = false;

  getAllKeys(): Promise<string[]> {
    return this.runRead(() => [...this.values.keys()]);
  }

  getItem(key: string): Promise<string | null> {
    return this.runRead(() => this.getValue(key));
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return this.runRead(() => keys.map((key) => [key, this.getValue(key)]));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.runWrite(() => this.values.set(key, value));
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.runWrite(() => keys.forEach((key) => this.values.delete(key)));
  }

  protected async runWrite(write: () => void): Promise<void> {
    if (this.shouldFailWrites) throw new Error('database or disk is full');
    write();
  }

  private async runRead<Result>(read: () => Result): Promise<Result> {
    if (this.shouldFailReads) throw new Error('Database Error');
    return read();
  }

  private getValue(key: string): string | null {
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTE_COUNT) {
      throw new Error("Couldn't read row 0, col 0 from CursorWindow");
    }
    return value;
  }
}

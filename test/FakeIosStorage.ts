import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

const MAX_INLINE_LENGTH = 1024;

/** A null value in the manifest means that the value is in `files`. */
type Manifest = Map<string, string | null>;

interface Disk {
  manifest: Manifest;
  files: Map<string, string>;
}

/**
 * Models AsyncStorage 2.2.0 on iOS at the level of file operations. Short values share a manifest,
 * long values have a file each, and both are updated in memory even when the disk write fails.
 */
export class FakeIosStorage implements KeyValueStorage {
  /** The number of file writes and removals that were attempted. */
  operationCount = 0;
  /** Decides which file operations fail, by their zero-based index. */
  shouldFailOperation: (operationIndex: number) => boolean = () => false;
  /** The key whose file cannot be read. */
  unreadableKey: string | null = null;
  private readonly manifest: Manifest;
  private readonly cache = new Map<string, string>();

  constructor(private readonly disk: Disk = { manifest: new Map(), files: new Map() }) {
    this.manifest = new Map(disk.manifest);
  }

  /** Returns the storage that a new process finds: a copy of the disk, without the memory. */
  createRelaunchedStorage(): FakeIosStorage {
    const { manifest, files } = this.disk;
    return new FakeIosStorage({ manifest: new Map(manifest), files: new Map(files) });
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.manifest.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.manifest.get(key) !== null) return this.manifest.get(key) ?? null;
    if (key === this.unreadableKey) {
      this.manifest.delete(key);
      throw new Error('Failed to read storage file.');
    }
    const value = this.cache.get(key) ?? this.disk.files.get(key) ?? null;
    if (value === null) this.manifest.delete(key);
    return value;
  }

  multiGet(keys: readonly string[]): Promise<(readonly [string, string | null])[]> {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async setItem(key: string, value: string): Promise<void> {
    if (value.length <= MAX_INLINE_LENGTH) {
      this.removeFile(key);
      this.manifest.set(key, value);
      this.writeManifest();
      return;
    }
    this.cache.set(key, value);
    if (!this.tryOperation(() => this.disk.files.set(key, value))) {
      throw new Error('Failed to write value.');
    }
    if (this.manifest.get(key) !== null) {
      this.manifest.set(key, null);
      this.writeManifest();
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    const existingKeys = keys.filter((key) => this.manifest.has(key));
    for (const key of existingKeys) {
      this.removeFile(key);
      this.manifest.delete(key);
    }
    if (existingKeys.length > 0) this.writeManifest();
  }

  /** The library ignores a failed removal. */
  private removeFile(key: string): void {
    if (this.manifest.get(key) !== null) return;
    this.tryOperation(() => this.disk.files.delete(key));
    this.cache.delete(key);
  }

  private writeManifest(): void {
    if (!this.tryOperation(() => (this.disk.manifest = new Map(this.manifest)))) {
      throw new Error('Failed to write manifest file.');
    }
  }

  private tryOperation(operation: () => void): boolean {
    if (this.shouldFailOperation(this.operationCount++)) return false;
    operation();
    return true;
  }
}

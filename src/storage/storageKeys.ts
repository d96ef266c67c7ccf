/** Holds the format version and the current generation. */
export const ROOT_KEY = 'root';
export const ENTITLEMENT_KEY = 'entitlement';

export interface GenerationKeys {
  productIndex: string;
  /** Followed by a row number. */
  productPrefix: string;
  /** Followed by YYYY-MM. */
  journalPrefix: string;
  settings: string;
  run: string;
  acknowledgedCounts: string;
}

export function getGenerationKeys(generation: number): GenerationKeys {
  const prefix = `g${generation}:`;
  return {
    productIndex: `${prefix}product-index`,
    productPrefix: `${prefix}product:`,
    journalPrefix: `${prefix}journal:`,
    settings: `${prefix}settings`,
    run: `${prefix}run`,
    acknowledgedCounts: `${prefix}acknowledged-counts`,
  };
}

/** Returns the generation that `key` belongs to, or null for a key outside the generations. */
export function parseGeneration(key: string): number | null {
  const match = /^g(\d+):/.exec(key);
  return match ? Number(match[1]) : null;
}

/** Returns the rest of each key that starts with `prefix`. */
export function listKeySuffixes(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

import { MAX_BACKUP_BYTE_COUNT } from './backup';

/** Format version 1 has four levels. The rest is room for later versions. */
const MAX_NESTING_DEPTH = 32;

/**
 * A container is an array or an object. The densest valid record is a minimal journal entry, with
 * 3 containers in 71 bytes, so no valid backup has one for every 20 bytes.
 */
export const MAX_CONTAINER_COUNT = MAX_BACKUP_BYTE_COUNT / 20;

export type JsonLimit = 'tooDeep' | 'tooManyContainers';

/** Scans the first JSON value in `text` without parsing it, and stops at an exceeded limit. */
export function findExceededJsonLimit(text: string): JsonLimit | null {
  const delimiterPattern = /["[\]{}]/g;
  let depth = 0;
  let containerCount = 0;
  // `test` advances `lastIndex` without allocating a match, which is slow without a JIT compiler.
  while (delimiterPattern.test(text)) {
    const delimiter = text[delimiterPattern.lastIndex - 1];
    if (delimiter === '"') {
      delimiterPattern.lastIndex = findStringEnd(text, delimiterPattern.lastIndex);
    } else if (delimiter === '[' || delimiter === '{') {
      depth += 1;
      containerCount += 1;
    } else {
      depth -= 1;
    }
    if (depth > MAX_NESTING_DEPTH) return 'tooDeep';
    if (containerCount > MAX_CONTAINER_COUNT) return 'tooManyContainers';
    if (depth <= 0) break;
  }
  return null;
}

/** Returns the index after the first unescaped quote from `startIndex` on, or `text.length`. */
function findStringEnd(text: string, startIndex: number): number {
  let quoteIndex = text.indexOf('"', startIndex);
  while (quoteIndex !== -1 && isEscaped(text, quoteIndex)) {
    quoteIndex = text.indexOf('"', quoteIndex + 1);
  }
  return quoteIndex === -1 ? text.length : quoteIndex + 1;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount += 1;
  return backslashCount % 2 === 1;
}

import type { ActiveKey } from '../activeKey';
import type { AliasGroup } from './aliasGroup';
import { COSMETIC_ALIASES } from './cosmeticAliases';
import { MEDICINE_ALIASES } from './medicineAliases';
import { splitWords } from './splitWords';

/** One name of an active, as normalized words. */
export interface Alias extends Omit<AliasGroup, 'names'> {
  words: string[];
}

export const ALIASES: Alias[] = [...COSMETIC_ALIASES, ...MEDICINE_ALIASES].flatMap(
  ({ names, ...rules }) => names.split(',').map((name) => ({ ...rules, words: splitWords(name) })),
);

const aliasesByFirstWord = new Map<string | undefined, Alias[]>();
for (const alias of [...ALIASES].sort((a, b) => b.words.length - a.words.length)) {
  const firstWord = alias.words[0];
  aliasesByFirstWord.set(firstWord, [...(aliasesByFirstWord.get(firstWord) ?? []), alias]);
}

/** Returns the longest alias whose words start at `words[startIndex]`. */
export function findAliasAt(words: string[], startIndex: number): Alias | undefined {
  return aliasesByFirstWord
    .get(words[startIndex])
    ?.find((alias) => alias.words.every((word, offset) => word === words[startIndex + offset]));
}

/** Returns the distinct keys of `aliases`, in order of appearance. */
export function getAliasKeys(aliases: Alias[]): ActiveKey[] {
  const keys = new Set<ActiveKey>();
  for (const alias of aliases) for (const key of alias.keys) keys.add(key);
  return [...keys];
}

import type { ActiveKey } from '../activeKey';
import type { Alias } from './aliases';

const CONTEXT_WORD_COUNT = 3;

/** The lone zero is "0% retinol". */
const NEGATION_BEFORE = /\b(?:no|non|not|without|sans|sin|sem|senza|ohne)$|^0$/;
const NEGATION_AFTER = /^free\b(?! (?:acid|radicals?|from|of)\b)/;
const COMPARISON_BEFORE =
  /\b(?:than|unlike|(?:alternative|answer|similar|compared) to|(?:works?|acts?) like)$/;
const COMPARISON_AFTER = /^(?:alternatives?|like)\b/;
/** The start of another substance's name, as in "bio-retinol" and "poly lactic acid". */
const OTHER_NAME_BEFORE = /\b(?:bio|phyto|botanical|poly|thio)$/;
/** The rest of another substance's name, as in "Lactic Acid/Glycolic Acid Copolymer". */
const OTHER_NAME_AFTER =
  /^(?:adenine|mononucleotide|riboside|bacteria|ferment|(?:\w+ ?acid )?\w*polymer)\b/;

/** A substituent makes a different substance of these, as in "t-butyl hydroquinone". */
const SUBSTITUTED_KEYS: ActiveKey[] = ['hydroquinone', 'resorcinol', 'vitamin_c', 'niacinamide'];
const SUBSTITUENT_BEFORE = /(?<!\bpanox|\bmatrix)yl$/;

/** Returns true when the words around `alias`, at `words[startIndex]`, say that it is absent. */
export function isExcludedByContext(alias: Alias, words: string[], startIndex: number): boolean {
  const endIndex = startIndex + alias.words.length;
  if (startIndex === 0 && endIndex === words.length) return false;
  const before = words.slice(Math.max(0, startIndex - CONTEXT_WORD_COUNT), startIndex).join(' ');
  const after = words.slice(endIndex, endIndex + CONTEXT_WORD_COUNT).join(' ');
  return (
    [NEGATION_BEFORE, COMPARISON_BEFORE, OTHER_NAME_BEFORE].some((rule) => rule.test(before)) ||
    [NEGATION_AFTER, COMPARISON_AFTER, OTHER_NAME_AFTER].some((rule) => rule.test(after)) ||
    (SUBSTITUENT_BEFORE.test(before) && alias.keys.some((key) => SUBSTITUTED_KEYS.includes(key)))
  );
}

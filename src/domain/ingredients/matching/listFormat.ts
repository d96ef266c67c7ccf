import { hasPercentage } from './hasPercentage';

export const MAX_SHORT_LIST_LENGTH = 6;
const MAX_TYPED_LIST_LENGTH = 15;
const MIN_ONE_WORD_SHARE = 2 / 3;
/** Nobody types these when noting a product's actives. */
const PRINTED_ONLY_NAME = /\b(?:aqua|parfum|fragrance|phenoxyethanol|edta)\b/i;
const PRESERVATIVE_BHT = /\bbht\b/i;

const MIN_SORTED_SHARE = 0.85;
const MIN_EXCIPIENT_COUNT = 4;
const MIN_SORTED_RUN_LENGTH = 8;

/** Returns true for mostly one-word entries in lower case, such as "aloe, oat, honey, bha". */
function isLowerCaseWords(ingredients: string[]): boolean {
  const wordCount = ingredients.filter((entry) => /^[a-z]+$/.test(entry)).length;
  return wordCount >= MIN_ONE_WORD_SHARE * ingredients.length;
}

/** Returns true for a list of actives that a person typed, in which position means nothing. */
export function isTypedList(ingredients: string[], activeEntryCount: number): boolean {
  if (ingredients.length > MAX_TYPED_LIST_LENGTH) return false;
  const text = ingredients.join();
  if (PRESERVATIVE_BHT.test(text)) return false;
  const isMostlyActives = activeEntryCount * 2 >= ingredients.length;
  const isInformal = ingredients.length <= MAX_SHORT_LIST_LENGTH || isLowerCaseWords(ingredients);
  return (
    isMostlyActives ||
    (isInformal && !PRINTED_ONLY_NAME.test(text) && !isAlphabeticalDrugList(ingredients))
  );
}

function isInOrder(entries: string[], index: number): boolean {
  const [previousEntry, entry] = [entries[index - 1], entries[index]];
  if (previousEntry === undefined || entry === undefined) return false;
  return previousEntry.toLowerCase() <= entry.toLowerCase();
}

/** Returns true for actives with percentages followed by excipients sorted by name. */
export function isAlphabeticalDrugList(ingredients: string[]): boolean {
  if (!hasPercentage(ingredients[0] ?? '')) return false;
  const excipients = ingredients.filter((entry) => !hasPercentage(entry));
  if (excipients.length < MIN_EXCIPIENT_COUNT || !isInOrder(excipients, 1)) return false;
  const sortedPairCount = excipients.filter((_, index) => isInOrder(excipients, index)).length;
  return sortedPairCount >= MIN_SORTED_SHARE * (excipients.length - 1);
}

/** Ingredients under 1% may be listed in any order, and some makers sort them by name. */
export function isInsideSortedRun(ingredients: string[], entryIndex: number): boolean {
  if (!isInOrder(ingredients, entryIndex)) return false;
  let [firstIndex, lastIndex] = [entryIndex, entryIndex];
  while (isInOrder(ingredients, firstIndex)) firstIndex -= 1;
  while (isInOrder(ingredients, lastIndex + 1)) lastIndex += 1;
  return lastIndex - firstIndex + 1 >= MIN_SORTED_RUN_LENGTH;
}

import { findAliasAt, type Alias } from './aliases';
import { isExcludedByContext } from './isExcludedByContext';
import { mayContainAlias } from './mayContainAlias';
import { splitWords } from './splitWords';

/** Makers label these with the everyday name of an active, as in "Beta-Carotene (Vitamin A)". */
const LOOK_ALIKE = /(?:carotene|niacin|citric|hydroxyanisole)\b/i;
/** In "Willow Bark Extract (BHA)" the ingredient is the plant, and the active is a claim. */
const PLANT_MATERIAL = /\b(?:extract|oil|bark)\b/i;
/** Drug brands that also sell products without the drug, and the words that mark those. */
const BRAND_EXCEPTIONS = new Map([
  [
    'differin',
    /^(?!.*0\.[13] ?%).*(?:cleanser|wash|moisturi[sz]er|patch|spf|scrub|toner|serum|mask|spot|scar)|epiduo/i,
  ],
  ['panoxyl', /moisturi[sz]er|patch|spf|toner|exfoliant|adapalene/i],
]);
const BRACKETED_TEXT = /[([][^()[\]]*[)\]]/g;

/** Takes the longest name at each word, so "ethyl ascorbic acid" is never "ascorbic acid". */
function matchAliases(words: string[]): Alias[] {
  const aliases: Alias[] = [];
  let index = 0;
  while (index < words.length) {
    const alias = findAliasAt(words, index);
    if (alias && !aliases.includes(alias) && !isExcludedByContext(alias, words, index)) {
      aliases.push(alias);
    }
    index += alias?.words.length ?? 1;
  }
  return aliases;
}

/** Returns true when `entry` is `alias` alone, apart from a percentage or a translation. */
export function isWholeEntry(alias: Alias, entry: string): boolean {
  const [firstName = ''] = entry.split(/[(/[]/, 1);
  return splitWords(firstName.replace(/[\d.]{1,6} ?%/g, '')).join() === alias.words.join();
}

/** Returns true when `specificAlias` says which substance the everyday `alias` stands for. */
function isSpecifiedBy(alias: Alias, specificAlias: Alias): boolean {
  if (specificAlias.kind === 'everyday') return false;
  return specificAlias.keys.some((key) =>
    alias.keys.includes(key === 'vitamin_c_derivative' ? 'vitamin_c' : key),
  );
}

/** Returns true when the everyday `alias` labels a look-alike on the other side of a bracket. */
function labelsLookAlike(alias: Alias, entry: string): boolean {
  const bracketedText = entry.match(BRACKETED_TEXT)?.join(' ');
  if (bracketedText === undefined) return false;
  if (!matchAliases(splitWords(bracketedText)).includes(alias))
    return LOOK_ALIKE.test(bracketedText);
  const outerText = entry.replace(BRACKETED_TEXT, ' ');
  return LOOK_ALIKE.test(outerText) || PLANT_MATERIAL.test(outerText);
}

/** Returns the names of actives in one entry or product name, inside brackets too. */
export function findEntryAliases(entry: string): Alias[] {
  if (!mayContainAlias(entry)) return [];
  const hasBrackets = entry.includes('(') || entry.includes('[');
  let aliases = matchAliases(splitWords(entry));
  if (aliases.length === 0 && hasBrackets) {
    // The common name interrupts the INCI name in "Prunus Armeniaca (Apricot Kernel) Seed Powder".
    aliases = matchAliases(splitWords(entry.replace(BRACKETED_TEXT, ' ')));
  }
  if (aliases.length === 0) return [];

  return aliases.filter((alias) => {
    if (alias.mustBeWholeEntry) return isWholeEntry(alias, entry);
    if (BRAND_EXCEPTIONS.get(alias.words[0] ?? '')?.test(entry)) return false;
    if (alias.kind !== 'everyday') return true;
    return (
      !labelsLookAlike(alias, entry) &&
      !aliases.some((otherAlias) => isSpecifiedBy(alias, otherAlias))
    );
  });
}

import { findAliasAt, type Alias } from './aliases';
import { mayContainAlias } from './mayContainAlias';
import { splitWords } from './splitWords';

/** Before a name: a negation, a comparison, or a substituent as in "t-butyl hydroquinone". */
const EXCLUDING_PREVIOUS_WORD =
  /^(?:no|non|not|without|sans|than|to|like|unlike|bio|phyto|botanical|poly|thio|(?!panox|matrix)[a-z]{2,}yl)$/;
/** After a name: a negation, a comparison, or the rest of another substance's name. */
const EXCLUDING_NEXT_WORD =
  /^(?:free|alternatives?|like|adenine|mononucleotide|riboside|bacteria|ferment|polypeptide)$/;
/** "Lactic Acid/Glycolic Acid Copolymer" names its monomers this many words before "polymer". */
const POLYMER_WORD_DISTANCE = 3;
/** Makers label these with the everyday name of an active, as in "Beta-Carotene (Vitamin A)". */
const LOOK_ALIKE_WORD = /^(?:carotene|niacin|citric|hydroxyanisole|extract|oil|bark)$/;
/** Drug brands that also sell products without the drug, and the words that mark those. */
const BRAND_EXCEPTIONS = new Map([
  ['differin', /cleanser|wash|moisturi[sz]er|patch|spf|scrub|toner|serum|mask|spot|scar|epiduo/i],
  ['panoxyl', /moisturi[sz]er|patch|spf|toner|exfoliant|adapalene/i],
]);
const BRACKETED_TEXT = /[([][^()[\]]*[)\]]/g;

function isExcluded(alias: Alias, words: string[], startIndex: number): boolean {
  const endIndex = startIndex + alias.words.length;
  const isMonomer =
    alias.words.includes('acid') &&
    words
      .slice(endIndex, endIndex + POLYMER_WORD_DISTANCE)
      .some((word) => word.endsWith('polymer'));
  return (
    isMonomer ||
    EXCLUDING_PREVIOUS_WORD.test(words[startIndex - 1] ?? '') ||
    EXCLUDING_NEXT_WORD.test(words[endIndex] ?? '')
  );
}

/** Takes the longest name at each word, so "ethyl ascorbic acid" is never "ascorbic acid". */
function matchAliases(words: string[]): Alias[] {
  const aliases: Alias[] = [];
  let index = 0;
  while (index < words.length) {
    const alias = findAliasAt(words, index);
    if (alias && !isExcluded(alias, words, index) && !aliases.includes(alias)) aliases.push(alias);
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

/** Returns the names of actives in one entry or product name, inside brackets too. */
export function findEntryAliases(entry: string): Alias[] {
  if (!mayContainAlias(entry)) return [];
  const words = splitWords(entry);
  const hasBrackets = entry.includes('(') || entry.includes('[');
  let aliases = matchAliases(words);
  if (aliases.length === 0 && hasBrackets) {
    // The common name interrupts the INCI name in "Prunus Armeniaca (Apricot Kernel) Seed Powder".
    aliases = matchAliases(splitWords(entry.replace(BRACKETED_TEXT, ' ')));
  }
  if (aliases.length === 0) return [];

  const namesLookAlike = hasBrackets && words.some((word) => LOOK_ALIKE_WORD.test(word));
  return aliases.filter((alias) => {
    if (alias.mustBeWholeEntry) return isWholeEntry(alias, entry);
    if (BRAND_EXCEPTIONS.get(alias.words[0] ?? '')?.test(entry)) return false;
    if (alias.kind !== 'everyday') return true;
    return !namesLookAlike && !aliases.some((otherAlias) => isSpecifiedBy(alias, otherAlias));
  });
}

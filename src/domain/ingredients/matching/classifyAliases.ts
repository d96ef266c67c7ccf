import type { Category } from '../../products/product';
import type { ActiveKey } from '../activeKey';
import { isSunProtection } from '../isSunProtection';
import { cleanText } from '../parsing/cleanText';
import type { Alias } from './aliases';
import type { AliasCondition } from './aliasGroup';
import { extractActiveNames } from './extractActiveNames';
import { findEntryAliases, isWholeEntry } from './findEntryAliases';
import { hasPercentage } from './hasPercentage';
import {
  isAlphabeticalDrugList,
  isInsideSortedRun,
  isTypedList,
  MAX_SHORT_LIST_LENGTH,
} from './listFormat';

export interface DetectionInput {
  name: string;
  ingredients: string[];
  category?: Category;
  isIngredientOrderUnknown?: boolean;
}

interface Mention {
  alias: Alias;
  entry: string;
  entryIndex: number;
}

interface ProductContext {
  product: DetectionInput;
  isTyped: boolean;
  /** "Vitamin C" stands for a derivative in this product. */
  meansDerivative: boolean;
  /** The aliases in the product's name. */
  namedAliases: Alias[];
}

const POSITION_CUTOFFS: Partial<Record<AliasCondition, number>> = {
  topTen: 10,
  topSeven: 7,
  topFive: 5,
};
/** A product that is sold to exfoliate has working acids further down its list. */
const EXFOLIANT_NAME = /\bpeel(?![ -]?off)|exfolia|resurfac/i;
const EXFOLIANT_ACID_CUTOFF = 15;
/** These keys describe a kind of product, whatever its ingredients are. */
const PRODUCT_TYPE_KEYS: ActiveKey[] = ['scrub', 'sunscreen'];

function findMentions(ingredients: string[]): Mention[] {
  const mentions: Mention[] = [];
  ingredients.forEach((entry, entryIndex) => {
    for (const alias of findEntryAliases(entry)) {
      mentions.push({ alias, entry, entryIndex });
    }
  });
  return mentions;
}

function sharesKey(alias: Alias, otherAlias: Alias): boolean {
  return alias.keys.some((key) => otherAlias.keys.includes(key));
}

function isEverydayVitaminC(alias: Alias): boolean {
  return alias.kind === 'everyday' && alias.keys.includes('vitamin_c');
}

/** Makers say "vitamin C" for derivatives too. The form that is listed first is the one meant. */
function isVitaminCDerivative(mentions: Mention[]): boolean {
  const firstForm = mentions.find(
    ({ alias }) =>
      alias.kind === 'chemical' &&
      (alias.keys.includes('vitamin_c') ||
        (alias.keys.includes('vitamin_c_derivative') && alias.condition === undefined)),
  );
  return firstForm?.alias.keys.includes('vitamin_c_derivative') ?? false;
}

/** Returns the aliases in the product's name whose active the list lacks, and its medicines. */
function selectUnlistedAliases(mentions: Mention[], context: ProductContext): Alias[] {
  return context.namedAliases.filter((alias) => {
    if (alias.kind === 'medicine') return true;
    const isListed = mentions.some((mention) => sharesKey(mention.alias, alias));
    return !isListed && alias.condition !== 'sunProtection';
  });
}

/** Returns true when the product's name alone is evidence enough for `alias`. */
function isCountedByName(alias: Alias, { product, isTyped }: ProductContext): boolean {
  const { ingredients, name } = product;
  const isListIncomplete = isTyped || ingredients.length <= MAX_SHORT_LIST_LENGTH;
  if (isListIncomplete || alias.keys.some((key) => PRODUCT_TYPE_KEYS.includes(key))) return true;
  // A retinoid is listed late, where a partial list ends. "Retinol" also markets bakuchiol.
  if (alias.keys.includes('retinoid') && !/bakuchi/i.test(ingredients.join())) return true;
  // A drug's list often holds only its excipients, none of which has a percentage.
  if (alias.kind === 'medicine' && !ingredients.some(hasPercentage)) return true;
  if (!hasPercentage(name)) return false;
  return extractActiveNames(name).some(
    (activeName) => hasPercentage(activeName) && findEntryAliases(activeName).includes(alias),
  );
}

/** Returns false for a name that means something else in this product, such as a pigment. */
function isActive({ alias, entry }: Mention, context: ProductContext): boolean {
  const { product, isTyped, meansDerivative } = context;
  switch (alias.condition) {
    case 'typedList':
      return isTyped || (hasPercentage(entry) && isWholeEntry(alias, entry));
    case 'sunProtection':
      return isSunProtection(product) || /sun ?(?:screen|block|cream)/i.test(product.name);
    case 'scrubProduct':
      return /scrub/i.test(product.name);
    default:
      return isTyped || !(meansDerivative && isEverydayVitaminC(alias));
  }
}

/** Returns how many leading entries `alias` counts in, or undefined when it counts in all. */
function getPositionCutoff({ condition, keys }: Alias, productName: string): number | undefined {
  const cutoff = condition && POSITION_CUTOFFS[condition];
  if (cutoff === undefined || condition === 'topFive') return cutoff;
  const isAcid = keys.includes('aha') || keys.includes('bha');
  return isAcid && EXFOLIANT_NAME.test(productName) ? EXFOLIANT_ACID_CUTOFF : cutoff;
}

function isTrace({ alias, entry, entryIndex }: Mention, context: ProductContext): boolean {
  const { product, isTyped, namedAliases } = context;
  const cutoff = getPositionCutoff(alias, product.name);
  if (cutoff === undefined) return false;
  if (isTyped || product.isIngredientOrderUnknown || hasPercentage(entry)) return false;
  if (isAlphabeticalDrugList(product.ingredients)) return true;
  if (namedAliases.some((namedAlias) => sharesKey(namedAlias, alias))) return false;
  return entryIndex >= cutoff || isInsideSortedRun(product.ingredients, entryIndex);
}

/** Sorts the active names of `product` into those that count and those in trace amounts. */
export function classifyAliases(product: DetectionInput): { counted: Alias[]; trace: Alias[] } {
  const mentions = findMentions(product.ingredients);
  const activeEntryCount = new Set(mentions.map((mention) => mention.entryIndex)).size;
  const meansDerivative = isVitaminCDerivative(mentions);
  const context: ProductContext = {
    product,
    isTyped: isTypedList(product.ingredients, activeEntryCount),
    meansDerivative,
    namedAliases: findEntryAliases(cleanText(product.name)).filter(
      (alias) => !(meansDerivative && isEverydayVitaminC(alias)),
    ),
  };

  const counted: Alias[] = [];
  const trace: Alias[] = [];
  for (const alias of selectUnlistedAliases(mentions, context)) {
    (isCountedByName(alias, context) ? counted : trace).push(alias);
  }
  for (const mention of mentions) {
    if (!isActive(mention, context)) continue;
    (isTrace(mention, context) ? trace : counted).push(mention.alias);
  }
  return { counted, trace };
}

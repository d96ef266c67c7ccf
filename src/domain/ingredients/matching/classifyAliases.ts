import type { Category } from '../../products/product';
import { isSunProtection } from '../isSunProtection';
import { cleanText } from '../parsing/cleanText';
import type { Alias } from './aliases';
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

const POSITION_CUTOFFS = { topTen: 10, topFive: 5 };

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

/**
 * Returns the aliases in the product's name that count although the list lacks them: any active
 * when the list is too short to be complete, and a medicine when the list holds only excipients.
 */
function selectUnlistedAliases(mentions: Mention[], context: ProductContext): Alias[] {
  const isShortList = context.product.ingredients.length <= MAX_SHORT_LIST_LENGTH;
  return context.namedAliases.filter((alias) => {
    if (alias.kind === 'medicine') {
      return isShortList || !mentions.some((mention) => hasPercentage(mention.entry));
    }
    const isListed = mentions.some((mention) => sharesKey(mention.alias, alias));
    return isShortList && !isListed && alias.condition !== 'sunProtection';
  });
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

function isTrace({ alias, entry, entryIndex }: Mention, context: ProductContext): boolean {
  const { product, isTyped, namedAliases } = context;
  if (alias.condition !== 'topTen' && alias.condition !== 'topFive') return false;
  if (isTyped || product.isIngredientOrderUnknown || hasPercentage(entry)) return false;
  if (isAlphabeticalDrugList(product.ingredients)) return true;
  if (namedAliases.some((namedAlias) => sharesKey(namedAlias, alias))) return false;
  return (
    entryIndex >= POSITION_CUTOFFS[alias.condition] ||
    isInsideSortedRun(product.ingredients, entryIndex)
  );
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

  const counted = selectUnlistedAliases(mentions, context);
  const trace: Alias[] = [];
  for (const mention of mentions) {
    if (isActive(mention, context))
      (isTrace(mention, context) ? trace : counted).push(mention.alias);
  }
  return { counted, trace };
}

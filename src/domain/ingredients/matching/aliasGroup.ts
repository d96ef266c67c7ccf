import type { ActiveKey } from '../activeKey';

/**
 * - `chemical`: an INCI name or a translation of one.
 * - `medicine`: a generic drug name or a drug brand. It also counts in a product's name.
 * - `everyday`: a loose name such as "vitamin C". A chemical name beside it overrules it.
 */
type AliasKind = 'chemical' | 'medicine' | 'everyday';

/** What must hold for a listed name to count. Without a condition it counts at any position. */
export type AliasCondition =
  'topTen' | 'topSeven' | 'topFive' | 'typedList' | 'sunProtection' | 'scrubProduct';

/** Names that share their active keys and their matching rules. */
export interface AliasGroup {
  keys: ActiveKey[];
  kind: AliasKind;
  /** Comma-separated. Case, accents and punctuation are ignored in matching. */
  names: string;
  condition?: AliasCondition;
  isPrescription?: true;
  /** The name is also a word of other names, as "alcohol" is of "cetyl alcohol". */
  mustBeWholeEntry?: true;
}

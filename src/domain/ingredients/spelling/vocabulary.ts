import { ALIASES } from '../matching/aliases';
import { splitWords } from '../matching/splitWords';
import { CHEMICAL_WORDS } from './chemicalWords';
import { PLANT_WORDS } from './plantWords';

function combineWords(stems: string, suffixes: string): string[] {
  return splitWords(stems).flatMap((stem) => splitWords(suffixes).map((suffix) => stem + suffix));
}

/** Systematic names differ by a letter or two, as "stearyl", "stearoyl" and "stearic" do. */
const SYSTEMATIC_WORDS = [
  ...combineWords(
    `stear isostear hydroxystear palmit myrist laur ole linole linolen behen arachid arachidon capr capryl undecylen`,
    'yl oyl ic ate eth amide',
  ),
  ...combineWords('cet cetear dec isodec tridec isocet octyldodec coc', 'yl eth'),
  ...combineWords(
    `meth eth prop isoprop but pent hex hept oct non isonon undec dodec am isoam phen benz all
    ethylhex diethylhex butyloct hexyldec dimeth dieth trieth diisoprop dicapryl diisostear`,
    'yl',
  ),
  ...combineWords(
    `acet citr lact mal tartr sorb benzo succin adip sebac glucon salicyl propion butyr form
    ethylhexano isononano neopentano heptano octano distear tristear diisostear dilinole dicapryl`,
    'ate ic',
  ),
  ...combineWords('coc benz oliv dipalmit salicyl nicotin', 'oyl'),
];

/** The words in the names of actives. */
export const ACTIVE_WORDS = new Set(ALIASES.flatMap((alias) => alias.words));

/** Every known word of an ingredient name. The earlier of two equally near words is preferred. */
export const VOCABULARY = new Set([
  ...splitWords(CHEMICAL_WORDS).filter((word) => !ACTIVE_WORDS.has(word)),
  ...ACTIVE_WORDS,
  ...SYSTEMATIC_WORDS,
  ...splitWords(PLANT_WORDS),
]);

const CHEMICAL_PREFIX =
  /^(?:mono|di|tri|tetra|penta|hexa|hepta|octa|poly|sesqui|iso|cyclo|amino|sulfo|thio|coco|(?:de)?hydro(?:xy)?|m?ethoxy)/;
const MIN_STEM_LENGTH = 4;
export const MAX_WORD_LENGTH = 45;

/** Returns the length of a leading prefix such as "di" or substituent such as "hexyl", or 0. */
function getPrefixLength(word: string): number {
  const substituent = word.slice(0, word.indexOf('yl') + 'yl'.length);
  if (substituent.endsWith('yl') && VOCABULARY.has(substituent)) return substituent.length;
  return CHEMICAL_PREFIX.exec(word)?.[0].length ?? 0;
}

/** Returns true for a vocabulary word and for one with chemical prefixes, like "hexylresorcinol". */
export function isKnownWord(word: string): boolean {
  if (VOCABULARY.has(word)) return true;
  if (word.length > MAX_WORD_LENGTH) return false;
  const stem = word.slice(getPrefixLength(word));
  return stem !== word && stem.length >= MIN_STEM_LENGTH && isKnownWord(stem);
}

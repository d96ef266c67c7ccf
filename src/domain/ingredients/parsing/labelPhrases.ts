/** The words for "ingredients" on labels, in lower case. */
export const HEADING_WORDS = [
  ...['ingredients', 'ingrédients', 'ingredientes', 'ingredienti', 'ingrediënten'],
  ...['ingredienser', 'ingredient', 'ingrédient', 'inci', 'inhaltsstoffe', 'bestandteile'],
  ...['zutaten', 'composition', 'composición', 'composição', 'composizione', 'składniki'],
  ...['skład', 'ainesosat', 'içindekiler', 'komposisi'],
  ...['состав', '전성분', '全成分', '成分'],
];

/** Regular expression source for one of `HEADING_WORDS`. */
export const HEADING_WORD = `(?:${HEADING_WORDS.join('|')})(?:\\(s\\))?`;
const QUALIFIER = '(?:(?:in)?active|other|(?:non-?)?medicinal|key|full)';
/** A translation or remark, as in "Ingredients/Ingrédients" and "Ingredients (INCI)". */
const HEADING_SUFFIX = `(?: ?/ ?${HEADING_WORD}| ?\\([^()\\n]{1,30}\\)(?= ?:)| \\(inci\\)| list| (?:in)?actifs?){0,4}`;
/** Without a colon, "ingredients from organic farming" is a sentence and not a heading. */
const NO_SENTENCE =
  '(?![a-z]|\\s(?:that|which|from|of|are|is|in|to|may(?!\\scontain)|lists?|issus)\\b)';

/** "Drug Facts (continued)" interrupts the warnings and starts no list. */
const CONTINUED = '\\s?\\(?continued';

/** Regular expression source for the heading above a list. */
export const LIST_HEADING = [
  `(?:${QUALIFIER}\\s)?${HEADING_WORD}${HEADING_SUFFIX} ?:`,
  `${QUALIFIER}\\s${HEADING_WORD}${HEADING_SUFFIX}${NO_SENTENCE}(?:\\spurposes?)?`,
  `(?<![a-z] )${HEADING_WORD}${HEADING_SUFFIX}${NO_SENTENCE}`,
  'ingr[eé]dients?\\s(?:in)?actifs?\\b',
  '\\b(?:(?:in)?actives?|contains|formula) ?:',
  '(?:wirkstoffe?|(?:substances?|principios?) (?:active|activo|attivo)s?|active substances?) ?:',
  `drug\\sfacts\\b(?!${CONTINUED})`,
  '(?<!in)active\\singredients?\\s(?:is|are)\\b',
  'may\\scontains?\\b',
].join('|');

const END_PHRASES = [
  ...['warnings?', 'cautions?', 'pr[eé]cautions?', 'directions?', 'instructions', 'drug facts'],
  ...['how to use', 'us(?:es?|age)(?= ?:)', 'mode d.?emploi', 'mise en garde', 'modo de uso'],
  ...['anwendung', 'advertencias', 'avvertenze', 'for external use', 'keep out of', 'avoid'],
  ...['(?:do not|don.t|never) (?:use|mix|combine|apply|layer)', 'patch test', 'store (?:in|at)'],
  ...[
    '(?:does not|doesn.t) contain',
    'contains no',
    'free (?:of|from)',
    '(?:formulated|made) without',
  ],
  ...['made in', 'manufactured', 'distributed by', 'dist\\.? by', 'fabriqué en', 'www'],
  'please (?:be aware|note|refer)',
  'not to be used',
];

/** Regular expression source for the start of directions, warnings, claims or the address. */
export const LIST_END = `\\b(?:${END_PHRASES.join('|').replace(/ (?!\?)/g, '\\s')})\\b`;

/** Words that occur in sentences and in no ingredient name. */
export const PROSE_WORD =
  /\b(?:the|to|for|with|your|you|our|is|are|be|do|not|together|this|that|it|if|or|on|use|using|products?|skin|helps?|apply|le|les|sur|pour|und|para)\b/i;

export function countProseWords(text: string): number {
  return text.split(PROSE_WORD).length - 1;
}

/** Regular expression source for a word that cannot be the first word of a name. */
export const NAME_SUFFIX_WORD =
  '(?:acid|extract|(?:co|cross)polymer|peroxide|glycol|triglycerides?|filtrate|edta|denat)';

/** Regular expression source for a word that cannot be the last word of a name, such as "Ethyl". */
export const NAME_PREFIX_WORD = '(?:[a-z]{2}yl|hydro(?:genated|lyzed))';

/** Regular expression source for a word whose period does not end an entry. */
export const ABBREVIATION = '\\b(?:denat|vit|no|st|spp?|var|ext|[ld])';

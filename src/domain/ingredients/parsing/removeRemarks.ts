import { BRACKET_GROUP } from './brackets';
import { ABBREVIATION, countProseWords } from './labelPhrases';

const DRUG_PURPOSE =
  /(%\)?)(?:[ .…:]{0,80}(?:purposes?|sunscreens?|acne (?:treatment|medication)|skin (?:protectant|lightener))\b)+/gi;
const FOOTNOTE =
  /\.\s{1,3}\*{1,3}(?=[^,.\n]{0,60}(?:organic|natural|essential))[^,.()[\]\n]{1,80}(?![^.\n])/gi;
/** Bracket groups match too and are kept, so that a period inside one starts no sentence. */
const LATER_SENTENCE = new RegExp(
  `${BRACKET_GROUP}|\\.(?<!${ABBREVIATION}\\.)\\s{1,3}((?:[^.\\n()[\\]]|${BRACKET_GROUP}){20,300})`,
  'gi',
);
const MIN_PROSE_WORD_COUNT = 2;
const MAX_COMMAS_PER_PROSE_WORD = 2;

function removeProse(match: string, sentence?: string): string {
  if (sentence === undefined) return match;
  const proseWordCount = countProseWords(sentence);
  const commaCount = sentence.split(',').length - 1;
  const isProse =
    proseWordCount >= MIN_PROSE_WORD_COUNT &&
    commaCount < MAX_COMMAS_PER_PROSE_WORD * proseWordCount;
  return isProse ? ';' : match;
}

/** Removes a drug's purpose, footnotes, and sentences such as "Pair it with our retinol serum". */
export function removeRemarks(section: string): string {
  const text = section.includes('%') ? section.replace(DRUG_PURPOSE, '$1;') : section;
  // Text with no list separator is a typed description, and each of its sentences can name actives.
  if (!/\.\s/.test(text) || !/[,;•·]/.test(text)) return text;
  return text.replace(FOOTNOTE, '').replace(LATER_SENTENCE, removeProse);
}

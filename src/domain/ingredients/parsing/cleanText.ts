const NEEDS_CLEANING = /[^\n -~]/;

const REPLACEMENTS: [RegExp, string][] = [
  [/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n'],
  // Soft hyphen, zero-width and direction marks, byte order mark, replacement character.
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff\ufffd]/g, ''],
  [/[^\S\n]/g, ' '],
  [/[\u2010\u2011\u2212]/g, '-'],
];

const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Reduces invisible characters, line endings, spaces and full-width forms to their ASCII forms. */
export function cleanText(text: string): string {
  if (!NEEDS_CLEANING.test(text)) return text;
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .replace(/，/g, ', ')
    .replace(FULL_WIDTH_CHARACTER, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
}

/** Turns the numbers of a list that starts with "1." or "1)" into bullets. */
export function removeNumbering(text: string): string {
  return text.includes('\n') && /^1[.)] /m.test(text)
    ? text.replace(/^\d{1,3}[.)] /gm, '- ')
    : text;
}

/** Leaves one space between words, and none beside a line break or at either end. */
export function collapseSpaces(text: string): string {
  const singleSpacedText = text.replace(/ {2,}/g, ' ').trim();
  return text.includes('\n') ? singleSpacedText.replace(/ ?\n ?/g, '\n') : singleSpacedText;
}

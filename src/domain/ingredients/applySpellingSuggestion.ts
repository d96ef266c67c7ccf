import type { SpellingSuggestion } from './findSpellingSuggestions';

const NAME_CHARACTERS = 'a-z\\d\\u00c0-\\u1fff';
const NAME_CHARACTER = new RegExp(`[${NAME_CHARACTERS}]`, 'gi');
const OUTER_PUNCTUATION = new RegExp(`^[^${NAME_CHARACTERS}]+|[^${NAME_CHARACTERS}]+$`, 'gi');

/**
 * Returns `text` with the suggestion's entry corrected and everything else unchanged. The entry is
 * located by its letters and digits, because parsing changes the spaces and breaks between them.
 */
export function applySpellingSuggestion(text: string, suggestion: SpellingSuggestion): string {
  const characters = suggestion.entry.match(NAME_CHARACTER);
  if (!characters) return text;
  const entrySource = characters.join(`[^${NAME_CHARACTERS}]*`);
  const entryPattern = new RegExp(
    `(?<![${NAME_CHARACTERS}])${entrySource}(?![${NAME_CHARACTERS}])`,
    'gi',
  );
  const replacement = suggestion.suggestedName.replace(OUTER_PUNCTUATION, '');
  return text.replace(entryPattern, () => replacement);
}

import { capitalizeText } from '../../text/capitalizeText';

/** Returns the lower-case `word` in upper case or capitalized when `original` is. */
export function matchCase(word: string, original: string): string {
  const upperCaseCount = original.replace(/[^A-Z]/g, '').length;
  if (upperCaseCount * 2 > original.length) return word.toUpperCase();
  return /^[a-z]/.test(original) ? word : capitalizeText(word);
}

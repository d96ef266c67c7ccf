import { collapseSpaces } from './cleanText';

/**
 * Regular expression source for text in brackets, with one level of nesting. It is bounded, so that
 * an unclosed bracket neither swallows the list nor costs quadratic time.
 */
export const BRACKET_GROUP = '[([](?:[^()[\\]]|[([][^()[\\]]{0,60}[)\\]]){0,120}[)\\]]';

const GROUP_OR_BRACKET = new RegExp(`(${BRACKET_GROUP})|[()[\\]]`, 'g');

/** Replaces each bracket that belongs to no `BRACKET_GROUP` with a space. */
export function removeUnmatchedBrackets(text: string): string {
  const balancedText = text.replace(GROUP_OR_BRACKET, (_, group?: string) => group ?? ' ');
  return balancedText === text ? text : collapseSpaces(balancedText);
}

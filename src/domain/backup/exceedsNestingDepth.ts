/** Checks the JSON `text` without parsing it, and stops at the first level past `maxDepth`. */
export function exceedsNestingDepth(text: string, maxDepth: number): boolean {
  let depth = 0;
  let isInString = false;
  for (const [token] of text.matchAll(/\\.|["[\]{}]/g)) {
    if (token === '"') isInString = !isInString;
    if (isInString) continue;
    if (token === '[' || token === '{') depth += 1;
    if (token === ']' || token === '}') depth -= 1;
    if (depth > maxDepth) return true;
  }
  return false;
}

/** Returns true when `entry` states a concentration such as "2%" or "0.3 %". */
export function hasPercentage(entry: string): boolean {
  return /\d ?%/.test(entry);
}

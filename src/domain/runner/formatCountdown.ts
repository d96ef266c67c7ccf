/** Returns "60 s" up to one minute and "4:59" above it. */
export function formatCountdown(remainingSec: number): string {
  if (remainingSec <= 60) return `${remainingSec} s`;
  return `${Math.floor(remainingSec / 60)}:${String(remainingSec % 60).padStart(2, '0')}`;
}

export function getRemainingSec(endsAt: string): number {
  return Math.max(0, Math.ceil((Date.parse(endsAt) - Date.now()) / 1000));
}

/**
 * Calls `onTick` at each whole second before `endsAt`, and last with 0. Every tick reads the
 * clock, so the countdown does not drift and is correct after timers were suspended.
 * Returns the function that stops it.
 */
export function startCountdown(endsAt: string, onTick: (remainingSec: number) => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const remainingMs = Date.parse(endsAt) - Date.now();
    timer = setTimeout(handleTick, remainingMs > 0 ? remainingMs % 1000 || 1000 : 0);
  }

  function handleTick(): void {
    const remainingSec = getRemainingSec(endsAt);
    if (remainingSec > 0) scheduleTick();
    onTick(remainingSec);
  }

  scheduleTick();
  return () => clearTimeout(timer);
}

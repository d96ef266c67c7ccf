/** A zero duration sets no timer, so it also resolves under fake timers. */
export async function waitForDuration(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}

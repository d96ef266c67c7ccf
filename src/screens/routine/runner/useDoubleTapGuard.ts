import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

export type GuardPress = (action: () => void) => void;

/**
 * Returns a function that runs `action` unless another one ran within the last 400 ms. A press
 * replaces the button under the finger, so the second tap of a double tap would hit the new one.
 */
export function useDoubleTapGuard(): GuardPress {
  const lastActionTime = useRef(0);

  return (action) => {
    const now = Date.now();
    if (Math.abs(now - lastActionTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastActionTime.current = now;
    action();
  };
}

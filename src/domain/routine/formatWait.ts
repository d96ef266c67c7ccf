/** Returns whole minutes from 2 minutes up, such as "5 min", and seconds otherwise. */
export function formatWait(waitSec: number): string {
  return waitSec > 60 && waitSec % 60 === 0 ? `${waitSec / 60} min` : `${waitSec} s`;
}

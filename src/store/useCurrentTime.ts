import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useEffect, useState } from 'react';

import { useOnForeground } from './useOnForeground';

/** Returns the time as of the last full hour, return to the foreground or first render. */
export function useCurrentTime(): Date {
  const [time, setTime] = useState(() => new Date());
  useOnForeground(() => setTime(new Date()));
  useEffect(() => {
    const delayMs = addHours(startOfHour(time), 1).getTime() - Date.now();
    // A positive minimum prevents a render loop in the hour that repeats when DST ends.
    const timer = setTimeout(() => setTime(new Date()), Math.max(delayMs, 1000));
    return () => clearTimeout(timer);
  }, [time]);
  return time;
}

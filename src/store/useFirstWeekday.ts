import { useState } from 'react';

import type { Weekday } from '@/domain/calendar/weekday';

import { useServices } from './appContext';

/** Reads the locale's first weekday once per mount. */
export function useFirstWeekday(): Weekday {
  const [firstWeekday] = useState(useServices().device.getFirstWeekday);
  return firstWeekday;
}

import { type LocalDate, toLocalDate } from '@/domain/calendar/localDate';
import { useCurrentTime } from '@/store/useCurrentTime';

export function useToday(): LocalDate {
  return toLocalDate(useCurrentTime());
}

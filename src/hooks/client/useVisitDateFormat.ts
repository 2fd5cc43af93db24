import type { Day, LocalTime } from '@/types/primitives';
import { dayOf, daysBetween } from '@/utils/days';

import { useToday } from '../useClock';
import { useFormats } from '../useFormats';

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

/** Returns a formatter for past dates that omits the year of a recent one. */
export function useVisitDateFormat() {
  const { date, shortDate } = useFormats();
  const today = useToday();
  return (visitTime: Day | LocalTime): string => {
    const day = dayOf(visitTime);
    return daysBetween(day, today) > MAX_AGE_WITHOUT_YEAR_DAYS ? date(day) : shortDate(day);
  };
}

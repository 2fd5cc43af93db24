import { periodOf } from '@/rules/report/periods';
import type { DayRange } from '@/types/primitives';
import { weekdayOf } from '@/utils/days';

import { useToday } from '../useClock';
import { useFormats } from '../useFormats';

/** Formats a range as a year, a month, one date or two dates. Dates omit the current year. */
export function useRangeName(): (range: DayRange) => string {
  const { date, dayRange, month, year, shortDate, shortWeekday, weekdayDate } = useFormats();
  const currentYear = useToday().slice(0, 4);
  return (range) => {
    const { from, to, months } = periodOf(range);
    if (months === 1) return month(from);
    if (months === 12 && from.endsWith('-01-01')) return year(from);
    if (from.startsWith(currentYear) && to.startsWith(currentYear)) {
      return from === to ? weekdayDate(from) : `${shortDate(from)} – ${shortDate(to)}`;
    }
    return from === to ? `${date(from)} (${shortWeekday(weekdayOf(from))})` : dayRange(range);
  };
}

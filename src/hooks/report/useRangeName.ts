import { periodOf } from '@/rules/report/periods';
import type { DayRange } from '@/types/primitives';
import { weekdayOf } from '@/utils/days';

import { useFormats } from '../useFormats';

/** The shortest name for some days: 2027, March 2027, a date, or two dates. */
export function useRangeName(): (range: DayRange) => string {
  const { date, dayRange, month, year, shortWeekday } = useFormats();
  return (range) => {
    const { from, to, months } = periodOf(range);
    if (from === to) return `${date(from)} (${shortWeekday(weekdayOf(from))})`;
    if (months === 1) return month(from);
    return months === 12 && from.endsWith('-01-01') ? year(from) : dayRange(range);
  };
}

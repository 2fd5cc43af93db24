import { EARLIEST_OPENING, LATEST_CLOSING } from '@/constants/limits';
import type { ClockTime, Day } from '@/types/primitives';
import type { DayHours } from '@/types/settings';
import { weekdayOf } from '@/utils/days';
import { clockTimeOf, minuteOf } from '@/utils/minutes';

import { refuse, type Refused } from './salon/rule';
import type { Span } from './slots';

export interface HoursRefusal {
  code: 'opensAfterClosing';
  weekday: number;
}

export const clampToBusinessDay = (time: ClockTime): ClockTime =>
  clockTimeOf(Math.min(Math.max(minuteOf(time), EARLIEST_OPENING), LATEST_CLOSING));

export const opensAfterClosing = ({ open, from, to }: DayHours): boolean => open && from >= to;

export function checkHours(
  entered: readonly DayHours[],
): { ok: true; hours: DayHours[] } | Refused<HoursRefusal> {
  const hours = entered.map(({ open, from, to }) => ({
    open,
    from: clampToBusinessDay(from),
    to: clampToBusinessDay(to),
  }));
  const weekday = hours.findIndex(opensAfterClosing);
  return weekday < 0 ? { ok: true, hours } : refuse({ code: 'opensAfterClosing', weekday });
}

/** Undefined on a closed day. */
export function openSpanOn(hours: readonly DayHours[], day: Day): Span | undefined {
  const own = hours[weekdayOf(day)];
  return own?.open ? { start: minuteOf(own.from), end: minuteOf(own.to) } : undefined;
}

import type { Day, DayRange } from '@/types/primitives';
import { addDays, addMonths, daysBetween, rangeAround } from '@/utils/days';

export const CALENDAR_UNITS = ['day', 'week', 'month', 'year'] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

export const MAX_RANGE_YEARS = 20;

const DAYS_PER_MONTH = 365.25 / 12;

export interface Period extends DayRange {
  unit: CalendarUnit | 'range';
  /** Above 0 when it is made of whole months, as a quarter is. It then moves by whole months. */
  months: number;
}

export function periodOf({ from, to }: DayRange, unit: Period['unit'] = 'range'): Period {
  const isWholeMonths = from.endsWith('-01') && addDays(to, 1).endsWith('-01');
  const months = isWholeMonths ? Math.round(daysBetween(from, to) / DAYS_PER_MONTH) : 0;
  return { unit, from, to, months };
}

export const periodAround = (day: Day, unit: CalendarUnit): Period =>
  periodOf(unit === 'day' ? { from: day, to: day } : rangeAround(day, unit), unit);

export const includesDay = ({ from, to }: DayRange, day: Day): boolean => from <= day && day <= to;

/** The day to carry over when she moves from a period to another view: today if it is inside. */
export const dayStandingFor = (range: DayRange, today: Day): Day =>
  includesDay(range, today) ? today : range.from;

export const lastDaySoFar = ({ to }: DayRange, today: Day): Day => (to < today ? to : today);

const shiftDay = (day: Day, { from, to, months }: Period, steps: number): Day =>
  months > 0 ? addMonths(day, months * steps) : addDays(day, (daysBetween(from, to) + 1) * steps);

export const shiftPeriod = (period: Period, steps: number): Period => ({
  ...period,
  from: shiftDay(period.from, period, steps),
  to: addDays(shiftDay(period.from, period, steps + 1), -1),
});

/** The days gone by in an unfinished period, and the same days of the one before. */
export function sameDaysOf(period: Period, today: Day) {
  if (today < period.from || today >= period.to) return undefined;
  return {
    current: { from: period.from, to: today },
    previous: { from: shiftDay(period.from, period, -1), to: shiftDay(today, period, -1) },
  };
}

export function rangeFault({ from, to }: DayRange): 'backwards' | 'tooLong' | undefined {
  if (to < from) return 'backwards';
  return daysBetween(from, to) > MAX_RANGE_YEARS * 12 * DAYS_PER_MONTH ? 'tooLong' : undefined;
}

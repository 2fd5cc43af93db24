import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';

import type { Day, DayRange, LocalTime } from '../types/primitives';

dayjs.extend(utc);
dayjs.extend(isoWeek);

const MS_PER_DAY = 86_400_000;
const DAY_FORMAT = 'YYYY-MM-DD';

// Days are wall-clock text. Counting them in UTC keeps clock changes out of the arithmetic.
const onCalendar = (day: Day) => dayjs.utc(day);

/** False for 2027-02-29, which a parser would roll over to 1 March. */
export const isRealDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && onCalendar(text).format(DAY_FORMAT) === text;

export const dayOf = (time: LocalTime | Day): Day => time.slice(0, 10);

/** `2027-03` */
export const monthOf = (time: LocalTime | Day): string => time.slice(0, 7);

export const addDays = (day: Day, count: number): Day =>
  onCalendar(day).add(count, 'day').format(DAY_FORMAT);

/** Lands on a short month's last day, so always count from the original day, not step by step. */
export const addMonths = (day: Day, count: number): Day =>
  onCalendar(day).add(count, 'month').format(DAY_FORMAT);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;

/** Monday is 0 and Sunday is 6, the order of `Settings.hours`. */
export const weekdayOf = (day: Day): number => (new Date(day).getUTCDay() + 6) % 7;

/** The week (from Monday, in every language), month or year that holds a day. */
export function rangeAround(day: Day, unit: 'week' | 'month' | 'year'): DayRange {
  const span = unit === 'week' ? 'isoWeek' : unit;
  return {
    from: onCalendar(day).startOf(span).format(DAY_FORMAT),
    to: onCalendar(day).endOf(span).format(DAY_FORMAT),
  };
}

export const daysIn = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));

/** What the device's clock shows at an instant. */
export const wallClockOf = (instant: Date): LocalTime => dayjs(instant).format('YYYY-MM-DDTHH:mm');

/** The instant at which the device's clock shows a time. */
export const instantOf = (time: LocalTime): Date => dayjs(time).toDate();

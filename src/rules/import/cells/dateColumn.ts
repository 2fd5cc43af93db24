import type { DateOrder } from '@/types/import';
import type { Day } from '@/types/primitives';
import { isRealDay } from '@/utils/days';
import { visitEach, type Work } from '@/utils/work';

import { recentYearOf } from './calendars';
import { type Convention, type DateParts, type DateReadings, readingsOf } from './writtenDate';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU'];
const YEAR_FIRST_REGIONS = ['KR', 'JP', 'CN', 'TW', 'HU', 'MN', 'LT'];

const orderOf = (convention: Convention): DateOrder =>
  convention === 'dmy' ? 'dayFirst' : 'monthFirst';

/** The likeliest first. A heading such as "DOB (dd/mm/yyyy)" knows better than the region. */
function conventionsFor(heading: string, region = ''): Convention[] {
  if (/dd.?mm/i.test(heading)) return ['dmy', 'mdy', 'ymd'];
  if (/yy.?mm/i.test(heading)) return ['ymd', 'mdy', 'dmy'];
  if (/mm.?dd/i.test(heading) || MONTH_FIRST_REGIONS.includes(region)) return ['mdy', 'dmy', 'ymd'];
  return YEAR_FIRST_REGIONS.includes(region) ? ['ymd', 'mdy', 'dmy'] : ['dmy', 'mdy', 'ymd'];
}

/** A date that can be read only one way is read that way, even against the rest of its column. */
function readingUnder(convention: Convention, readings: DateReadings): DateParts | undefined {
  const { dmy, mdy, ymd } = readings;
  // Among dates like 05.02.28, the slip 05.02.30 is not a day in 1930.
  if (convention === 'ymd') return ymd ?? ((dmy?.year ?? Infinity) < 100 ? undefined : dmy);
  return readings[convention] ?? dmy ?? mdy ?? ((ymd?.year ?? 0) > 31 ? ymd : undefined);
}

export interface DateColumn {
  /** Absent when no date in the column depends on it. */
  order?: DateOrder;
  read(typed: string): DateParts | undefined;
}

/** Settles on the convention under which most of a column's own values are real dates. */
export function* studyDates(
  cells: readonly string[],
  { heading, region, order }: { heading: string; region?: string; order?: DateOrder },
): Work<DateColumn> {
  // Among dates like 950314, 10314 is 010314 without its zero and not one of Excel's day counts.
  const isPacked = cells.some((cell) => /^\d{6}$/.test(cell));
  const known = new Map<string, DateReadings>();
  const votes = { dmy: 0, mdy: 0, ymd: 0 };
  let dependsOnOrder = false;
  yield* visitEach([...new Set(cells)], (cell) => {
    const readings = readingsOf(isPacked && /^\d{5}$/.test(cell) ? `0${cell}` : cell);
    known.set(cell, readings);
    if (readings.dmy) votes.dmy++;
    if (readings.mdy) votes.mdy++;
    if (readings.ymd) votes.ymd++;
    dependsOnOrder ||= readings.dmy !== readings.mdy;
  });

  const convention = conventionsFor(heading, region)
    .filter((each) => !order || orderOf(each) === order)
    .reduce((best, each) => (votes[each] > votes[best] ? each : best));
  return {
    order: dependsOnOrder ? orderOf(convention) : undefined,
    read: (typed) => readingUnder(convention, known.get(typed) ?? {}),
  };
}

export const monthDayOf = ({ month, day }: DateParts): string =>
  [month, day].map((part) => String(part).padStart(2, '0')).join('-');

/** With no year written, it is the last time that the day came round. */
export function recentDayOf(date: DateParts, today: Day): Day | undefined {
  const monthDay = monthDayOf(date);
  const thisYear = Number(today.slice(0, 4));
  const year = date.year ?? (monthDay <= today.slice(5) ? thisYear : thisYear - 1);
  const day = `${year < 100 ? recentYearOf(year, thisYear) : year}-${monthDay}`;
  return monthDay !== '02-29' || isRealDay(day) ? day : undefined;
}

import { normalizeDigits } from '@/utils/digits';

import { dayOfSerial, monthNamedIn, westernYearOf, withWesternYear } from './calendars';

export interface DateParts {
  /** Absent when none was written, and below 100 when only two digits were. */
  year?: number;
  month: number;
  day: number;
}

export type Convention = 'dmy' | 'mdy' | 'ymd';

/** What a text means under each convention that makes a real date of it. */
export type DateReadings = Partial<Record<Convention, DateParts>>;

const LONGEST_DATE = 70;
const TIME_OF_DAY =
  /(?:t|,? |(?<=[일日]))(?:at |às |오전 ?|오후 ?|เวลา )?\d\d?(?::\d\d|[h시時]).*|(?<=\d)t\d{4}.*/;
const REMARK = /\([^)]*\)/g;
const DAYS_IN_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
/** Address books and databases write an unknown year as 0000, 1604 or 1900. */
const LAST_STAND_IN_YEAR = 1900;
const LAST_YEAR = 2099;

function dateOf(yearText: string | undefined, monthText = '', dayText = ''): DateParts | undefined {
  const [month, day] = [Number(monthText), Number(dayText)];
  if (day < 1 || day > (DAYS_IN_MONTH[month - 1] ?? 0)) return undefined;
  if (yearText === undefined) return { month, day };
  const year = westernYearOf(Number(yearText));
  if (yearText.length <= 2) return { year, month, day };
  if (yearText.length !== 4 || year > LAST_YEAR) return undefined;
  if (year <= LAST_STAND_IN_YEAR) return { month, day };
  return month === 2 && day === 29 && year % 4 !== 0 ? undefined : { year, month, day };
}

const certain = (date?: DateParts): DateReadings => ({ dmy: date, mdy: date, ymd: date });

function readNumbers([first = '', second, third, ...more]: string[]): DateReadings {
  if (more.length > 0) return {};
  if (first.length === 4) return certain(dateOf(first, second, third));
  const mdy = dateOf(third, first, second);
  const ymd = third && third.length <= 2 ? dateOf(first, second, third) : mdy;
  return { dmy: dateOf(third, second, first), mdy, ymd };
}

/** Digits with nothing between them, of which a spreadsheet may have dropped a leading zero. */
function readPacked(digits: string): DateReadings {
  if (digits.length === 5) return readNumbers(dayOfSerial(Number(digits)).split('-'));
  if (digits.length < 3 || digits.length > 8 || /^(?:19|20)\d\d$/.test(digits)) return {};
  const yearFirst = /^(0000|1604|(?:19|20|24|25)\d\d)(0\d|1[0-2])(\d\d)$/.exec(digits);
  const even = digits.length % 2 === 0 ? digits : `0${digits}`;
  return readNumbers((yearFirst ?? /^(\d\d)(\d\d)(\d+)?$/.exec(even) ?? []).slice(1));
}

export function readingsOf(typed: string): DateReadings {
  if (typed.length > LONGEST_DATE) return {};
  const text = withWesternYear(normalizeDigits(typed).toLowerCase())
    .replace(REMARK, ' ')
    .replace(TIME_OF_DAY, '')
    .trim();
  const yearless = /^--(\d\d)-?(\d\d)$/.exec(text);
  if (yearless) return certain(dateOf(undefined, yearless[1], yearless[2]));
  const packed = /^(\d{5,})[.,]\d+$|^(\d+)$/.exec(text);
  if (packed) return readPacked(packed[1] ?? packed[2] ?? '');

  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  if (/\d ?[월月]/.test(text)) return certain(readNumbers(numbers).ymd);
  if (/(?:th[aá]ng|thg) ?\d/.test(text)) return certain(readNumbers(numbers).dmy);

  const month = /[a-zก-ฮ]/.test(text) ? monthNamedIn(text) : 0;
  if (month === 0) return readNumbers(numbers);
  if (third !== undefined) return {};
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return certain(dateOf(year, String(month), day));
}

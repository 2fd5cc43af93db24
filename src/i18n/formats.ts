import type { TFunction } from 'i18next';

import { CURRENCIES, type Currency } from '@/constants/currencies';
import type { Language } from '@/constants/languages';
import { A_LEAP_YEAR } from '@/types/client';
import type { Day, DayRange, LocalTime } from '@/types/primitives';
import { addDays, dayOf } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';
import { minorPerMajor, plainAmount } from '@/utils/money';

interface FormatOptions {
  language: Language;
  currency: Currency;
  device: { region?: string; uses24HourClock: boolean };
  t: TFunction;
}

const A_MONDAY = '2024-01-01';
const MS_PER_MINUTE = 60_000;
const MINUS = '−';
const YEAR_FIRST_LANGUAGES: Language[] = ['ko', 'ja'];

/**
 * On Android, Hermes's default matcher accepts only an exact match, so a locale such as `vi-US` or
 * `en-KR` would resolve to the system language. `lookup` falls back to the locale's own language.
 */
const localeMatcher = 'lookup';

/** On Hermes every Intl call crosses into the platform, so formatters and results are kept. */
function dateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  const results = new Map<Day | number, string>();
  return (moment: Day | number): string => {
    format ??= new Intl.DateTimeFormat(locale, { ...options, localeMatcher, timeZone: 'UTC' });
    const text = results.get(moment) ?? format.format(new Date(moment));
    results.set(moment, text);
    return text;
  };
}

export function moneyFormats(locale: string, currency: Currency) {
  const { decimals, mark } = CURRENCIES[currency];
  const format = new Intl.NumberFormat(locale, {
    localeMatcher,
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  const money = (minor: number) =>
    (minor < 0 ? MINUS : '') + format.format(Math.abs(minor) / minorPerMajor(currency));
  return {
    money,
    /** +$5.00 or −$5.00 */
    signedMoney: (minor: number) => (minor > 0 ? '+' : '') + money(minor),
    /** As it is put into a field for her to edit. */
    editableMoney: (minor: number) => plainAmount(minor, currency, mark),
    currencySign: format.format(0).replace(/[\d\s.,]/g, ''),
  };
}

/** Dates, times, numbers and money as her language and region write them. */
export function createFormats({ language, currency, device, t }: FormatOptions) {
  const locale = device.region ? `${language}-${device.region}` : language;
  const decimal = new Intl.NumberFormat(locale, { localeMatcher, maximumFractionDigits: 1 });
  const date = dateFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  const shortDate = dateFormat(locale, { month: 'short', day: 'numeric' });
  const weekday = dateFormat(locale, { weekday: 'long' });
  const shortWeekday = dateFormat(locale, { weekday: 'short' });
  const clock = dateFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    ...(device.uses24HourClock && { hour: '2-digit', hourCycle: 'h23' }),
  });
  const time = (minute: number) => clock(minute * MS_PER_MINUTE);

  return {
    locale,
    ...moneyFormats(locale, currency),
    number: (value: number) => decimal.format(value),
    /** 12.5 gives 12.5% */
    percent: (value: number) => `${decimal.format(value)}%`,
    /** Mar 28, 2027 */
    date,
    /** Mar 28 */
    shortDate,
    /** Sun, Mar 28 */
    weekdayDate: dateFormat(locale, { weekday: 'short', month: 'short', day: 'numeric' }),
    /** Sunday, March 28 */
    longDate: dateFormat(locale, { weekday: 'long', month: 'long', day: 'numeric' }),
    /** March 2027 */
    month: dateFormat(locale, { year: 'numeric', month: 'long' }),
    shortMonth: dateFormat(locale, { month: 'short' }),
    year: dateFormat(locale, { year: 'numeric' }),
    /** A shared year is written once, at the end where the language puts it. */
    dayRange({ from, to }: DayRange): string {
      if (from.slice(0, 4) !== to.slice(0, 4)) return `${date(from)} – ${date(to)}`;
      return YEAR_FIRST_LANGUAGES.includes(language)
        ? `${date(from)} – ${shortDate(to)}`
        : `${shortDate(from)} – ${date(to)}`;
    },
    birthday: (monthDay: string) => shortDate(`${A_LEAP_YEAR}-${monthDay}`),
    /** Monday is 0. */
    weekday: (index: number) => weekday(addDays(A_MONDAY, index)),
    shortWeekday: (index: number) => shortWeekday(addDays(A_MONDAY, index)),
    /** From a minute of the day. */
    time,
    timeRange: (start: number, end: number) => `${time(start)} – ${time(end)}`,
    dateTime: (moment: LocalTime) => `${date(dayOf(moment))} ${time(minuteOf(moment))}`,
    duration(totalMinutes: number): string {
      const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
      if (hours === 0) return t('common.duration.minutes', { minutes });
      return t(minutes === 0 ? 'common.duration.hours' : 'common.duration.both', {
        hours,
        minutes,
      });
    },
  };
}

export type Formats = ReturnType<typeof createFormats>;

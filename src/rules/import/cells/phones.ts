import {
  findPhoneNumbersInText,
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import { normalizeDigits } from '@/utils/digits';

import { cleanPhone, digitsOf, isValidPhone, looksLikePhone, MIN_PHONE_DIGITS } from '../../phone';

export const MOBILE_LABEL = /cel|mobil|iphone|móvel|whats|휴대|핸드폰|携帯|di động|มือถือ/i;
export const FAX_LABEL = /fax|pager|팩스|호출기|ファ[ッ]?クス|ポケベル|แฟกซ์|โทรสาร/i;

const SCIENTIFIC = /^(\d)[.,](\d+)e\+?(\d\d?)$/i;
const EXTENSION = /(?:;?ext|\bx|(?<=\d)x|ramal|내선|内線|ต่อ|#)[.=: ]*\d{1,6}\b/gi;
/** A slash after an area code, as in 011/96123-4567, is part of the number. */
const NUMBER = /\(?\+?[ (]*(?:\d{2,4}\/)?\d[\d ().‐-―−ー_-]*/g;
/** The `(0)` in `+44 (0)7400…` is dialled only without the country code. */
const TRUNK_PREFIX = /(\+\d{1,3}) ?\(0\) ?/g;
const LONGEST_PHONE_CELL = 200;
const CALLING_CODES = new Set<string>(
  getCountries().map((country) => getCountryCallingCode(country)),
);

/** The area code, exchange and line number of a phone that is split over three columns. */
const PHONE_PARTS = [/^\(?\d{1,5}\)?$/, /^\d{1,5}$/, /^\d{1,4}$/];
export const PHONE_PART_COUNT = PHONE_PARTS.length;

export const isPhonePart = (text: string, partIndex: number): boolean =>
  PHONE_PARTS[partIndex]?.test(normalizeDigits(text)) ?? false;

/** A spreadsheet that shows 8.21E+11 also saves it so, and the other digits are gone for good. */
export function isRounded(typed: string): boolean {
  const [, , fraction, exponent] = SCIENTIFIC.exec(typed) ?? [];
  return fraction !== undefined && fraction.length !== Number(exponent);
}

/** Undoes what a spreadsheet does to a phone that it takes for an amount. */
const withoutNumberFormat = (text: string) =>
  text
    .replace(SCIENTIFIC, '$1$2')
    .replace(/^(\d{7,}|\d{1,3}(?:,\d{3}){2,})[.,]00?$/, '$1')
    .replace(/^\d{1,3}(?:,\d{3}){2,}$/, digitsOf);

/** Phone numbers as someone in a region writes them. */
export function createPhoneReader(region = '') {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const parse = (phone: string) => parsePhoneNumberFromString(phone, defaultCountry);

  // Parsing is slow without a JIT, and numbers of one length that start alike get one answer.
  const zeroWasDropped = new Map<string, boolean>();
  function withLeadingZero(phone: string): string {
    if (!/^[1-9]/.test(phone)) return phone;
    const digits = digitsOf(phone);
    const kind = `${digits.slice(0, 4)}/${digits.length}`;
    if (!zeroWasDropped.has(kind)) {
      const number = parse(digits);
      const atHome = number?.isValid() && digitsOf(number.formatNational());
      zeroWasDropped.set(kind, atHome === `0${digits}`);
    }
    return zeroWasDropped.get(kind) ? `0${phone}` : phone;
  }

  function numbersInRun(run: string): string[] {
    const phone = cleanPhone(run).replace(/[ -]+$/, '');
    if (isValidPhone(phone)) return [phone];
    if (digitsOf(phone).length < MIN_PHONE_DIGITS) return [];
    const halves = phone.split(phone.includes(' - ') ? ' - ' : ' ');
    if (halves.every(isValidPhone)) return halves;
    return findPhoneNumbersInText(phone, defaultCountry)
      .map(({ startsAt, endsAt }) => phone.slice(startsAt, endsAt))
      .filter(isValidPhone);
  }

  const localCallingCode = defaultCountry && getCountryCallingCode(defaultCountry);

  /** Returns `typed` unchanged if it is local or already international. */
  function addCountryCode(typed: string, countryCode: string): string {
    const callingCode = digitsOf(normalizeDigits(countryCode)).replace(/^0+/, '');
    const isForeign = CALLING_CODES.has(callingCode) && callingCode !== localCallingCode;
    if (!isForeign || typed.includes('+') || !looksLikePhone(typed)) return typed;
    const number = parsePhoneNumberFromString(typed, { defaultCallingCode: callingCode });
    return number?.isPossible() ? number.formatInternational() : typed;
  }

  /** Restores the leading zeros that a spreadsheet drops from each part, as in 10, 2000, 1. */
  function joinParts(parts: readonly string[], countryCode: string): string {
    const [area, exchange = '', line = ''] = parts.map(cleanPhone);
    const candidates = [exchange, exchange.padStart(3, '0')].flatMap((paddedExchange) =>
      [4, 3].map((lineLength) => `${area}-${paddedExchange}-${line.padStart(lineLength, '0')}`),
    );
    const isValid = (phone: string) => parse(addCountryCode(phone, countryCode))?.isValid();
    return candidates.find(isValid) ?? `${area}-${exchange}-${line}`;
  }

  return {
    addCountryCode,
    joinParts,
    /** Every usable number in a cell, each spelt as it was typed. */
    numbersIn(typed: string): string[] {
      if (typed.length > LONGEST_PHONE_CELL || isRounded(typed)) return [];
      const text = withoutNumberFormat(normalizeDigits(typed))
        .replace(EXTENSION, ',')
        .replace(TRUNK_PREFIX, '$1 ');
      return (text.match(NUMBER) ?? []).flatMap(numbersInRun).map(withLeadingZero);
    },
    isMobile: (phone: string) => parse(phone)?.getType() === 'MOBILE',
    areSame(one: string, other: string): boolean {
      const [a, b] = [digitsOf(one), digitsOf(other)];
      if (a === b) return true;
      if (!a.endsWith(b.slice(-MIN_PHONE_DIGITS))) return false;
      const [abroad, local] = one.startsWith('+') ? [one, other] : [other, one];
      const number = parse(abroad);
      // A client from another country may be listed once with its code and once as she dials it.
      return (
        !!number && parsePhoneNumberFromString(local, number.country)?.number === number.number
      );
    },
  };
}

export type PhoneReader = ReturnType<typeof createPhoneReader>;

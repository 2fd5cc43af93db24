import { z } from 'zod';

import { normalizeDigits } from '@/utils/digits';

export const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 15;

// No country's code begins another's, so the short ones are enough to tell where each ends.
const COUNTRY_CODE = /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{1,3})/;

/** Keeps digits, spaces, + and -. Japanese keyboards type the hyphen as a long-vowel mark. */
export const cleanPhone = (typed: string): string =>
  normalizeDigits(typed)
    .replace(/[‐-―−ー]/g, '-')
    .replace(/[^\d\s+-]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

export const digitsOf = (phone: string): string => phone.replace(/\D/g, '');

export function isValidPhone(cleaned: string): boolean {
  const { length } = digitsOf(cleaned);
  return length >= MIN_PHONE_DIGITS && length <= MAX_PHONE_DIGITS;
}

/** Blank is no number, but text with no digits is an error. */
export const typedPhoneSchema = (error?: string) =>
  z.string().refine((typed) => typed.trim() === '' || isValidPhone(cleanPhone(typed)), error);

/** True of all or part of a number, and false once there is a letter in it. */
export const looksLikePhone = (typed: string): boolean =>
  /^[\s+(-]*\d[\d\s().‐-―−ー-]*$/.test(normalizeDigits(typed));

/** `+82 10 2000 0000` and `010-2000-0000` both give 1020000000. */
export const nationalDigitsOf = (cleaned: string): string =>
  digitsOf(cleaned)
    .replace(cleaned.startsWith('+') ? COUNTRY_CODE : '', '')
    .replace(/^0/, '');

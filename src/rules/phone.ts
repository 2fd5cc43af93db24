import { normalizeDigits } from '@/utils/digits';

const MIN_DIGITS = 7;
const MAX_DIGITS = 15;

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
  return length >= MIN_DIGITS && length <= MAX_DIGITS;
}

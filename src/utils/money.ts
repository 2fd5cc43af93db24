import { CURRENCIES, type Currency } from '../constants/currencies';
import { MAX_AMOUNT } from '../constants/limits';
import { normalizeDigits } from './digits';

const SIGNS = String.raw`(?:R|US|A|AU|C|CA|NZ|S|HK|NT|MX)?\$|(?:JP|CN)?¥|[€£₩₫฿₹₱₦\\]|vnđ|đồng|đ|원|円|元|บาท|reais|real|Rp|RM|R|kr|zł|Kč|Kz`;
const AMOUNT = /^(.*?)(?:([.,])(\d{0,2}))?$/;
// Groups of three, or the Indian 1,00,000.
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(,)(?:\d{2},)+\d{3}$/;

export const minorPerMajor = (currency: Currency): number => 10 ** CURRENCIES[currency].decimals;

function withoutSign(text: string, currency: Currency): string {
  const sign = `(?:${currency}|${SIGNS})`;
  return normalizeDigits(text)
    .trim()
    .replace(new RegExp(`^${sign}\\s*|\\s*${sign}$`, 'gi'), '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .replace(/’/g, "'");
}

/** Reads an amount as she types it, into minor units. Anything unclear or negative gives null. */
export function parseMoney(text: string, currency: Currency): number | null {
  const { decimals, mark: usualMark } = CURRENCIES[currency];
  const [, whole = '', mark, fraction = ''] = AMOUNT.exec(withoutSign(text, currency)) ?? [];
  if (whole === '' && fraction === '') return null;

  if (/\D/.test(whole)) {
    const groups = GROUPED.exec(whole);
    const separator = groups?.[1] ?? groups?.[2];
    if (separator === undefined || separator === mark) return null;
    // USD 12.345 is as likely a slip for 12.34 as it is twelve thousand.
    const isLoneSeparator = mark === undefined && whole.split(separator).length === 2;
    if (decimals > 0 && isLoneSeparator && separator === usualMark) return null;
  }

  const major = Number(whole.replace(/\D/g, ''));
  if (decimals === 0 && fraction !== '') {
    // A spreadsheet's 50000.00 is clear; VND 150.00 may be 150.000 with a zero missing.
    const mayBeShortGroup = major > 0 && major < 1000;
    if (Number(fraction) !== 0 || mayBeShortGroup) return null;
  }

  const minor = major * minorPerMajor(currency) + Number(fraction.padEnd(decimals, '0'));
  return minor <= MAX_AMOUNT ? minor : null;
}

/** 1499 becomes "14.99": no sign or grouping, for a text field or a spreadsheet cell. */
export function plainAmount(minor: number, currency: Currency, mark = '.'): string {
  return (minor / minorPerMajor(currency))
    .toFixed(CURRENCIES[currency].decimals)
    .replace('.', mark);
}

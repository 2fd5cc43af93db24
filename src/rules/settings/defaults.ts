import { CURRENCIES, type Currency, CURRENCY_CODES } from '@/constants/currencies';
import { type Language, LANGUAGES } from '@/constants/languages';
import { EARLIEST_OPENING, LATEST_CLOSING } from '@/constants/limits';
import type { Settings } from '@/types/settings';
import { clockTimeOf } from '@/utils/minutes';

import { stockPrice } from '../presets/stock';

/** From the region and never the language: a Vietnamese speaker in California earns dollars. */
const suggestCurrency = (region: string | undefined): Currency =>
  CURRENCY_CODES.find((code) => region && CURRENCIES[code].regions.split(' ').includes(region)) ??
  'USD';

const suggestLanguage = (preferred: readonly string[]): Language =>
  preferred.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';

export const defaultStampRule = (currency: Currency) => ({
  target: 10,
  couponValue: stockPrice(currency, 0.2),
});

export function defaultSettings(device: { languages: string[]; region?: string }): Settings {
  const currency = suggestCurrency(device.region);
  return {
    language: suggestLanguage(device.languages),
    theme: 'system',
    salonName: '',
    hours: Array.from({ length: 7 }, () => ({
      open: true,
      from: clockTimeOf(EARLIEST_OPENING),
      to: clockTimeOf(LATEST_CLOSING),
    })),
    slotStepMin: 30,
    reminderTime: '10:00',
    currency,
    stampRule: defaultStampRule(currency),
    analyticsOptIn: false,
  };
}

interface CurrencyFacts {
  decimals: 0 | 2;
  /** The decimal mark that people who earn in it write. */
  mark: '.' | ',';
  /** A believable price for a basic gel set, in major units; the other stock prices follow it. */
  gelPrice: number;
  /** Stock prices are multiples of this, in major units. */
  priceStep: number;
  regions: string;
}

const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK';

export const CURRENCIES = {
  USD: { decimals: 2, mark: '.', gelPrice: 45, priceStep: 5, regions: 'US PR GU EC SV TL KH' },
  KRW: { decimals: 0, mark: '.', gelPrice: 50_000, priceStep: 5000, regions: 'KR' },
  JPY: { decimals: 0, mark: '.', gelPrice: 6000, priceStep: 500, regions: 'JP' },
  VND: { decimals: 0, mark: ',', gelPrice: 150_000, priceStep: 10_000, regions: 'VN' },
  THB: { decimals: 2, mark: '.', gelPrice: 450, priceStep: 50, regions: 'TH' },
  BRL: { decimals: 2, mark: ',', gelPrice: 90, priceStep: 5, regions: 'BR' },
  EUR: { decimals: 2, mark: ',', gelPrice: 35, priceStep: 5, regions: EURO_REGIONS },
  GBP: { decimals: 2, mark: '.', gelPrice: 35, priceStep: 5, regions: 'GB' },
  AED: { decimals: 2, mark: '.', gelPrice: 150, priceStep: 10, regions: 'AE' },
  AOA: { decimals: 2, mark: ',', gelPrice: 10_000, priceStep: 500, regions: 'AO' },
  AUD: { decimals: 2, mark: '.', gelPrice: 60, priceStep: 5, regions: 'AU' },
  CAD: { decimals: 2, mark: '.', gelPrice: 55, priceStep: 5, regions: 'CA' },
  CHF: { decimals: 2, mark: '.', gelPrice: 80, priceStep: 5, regions: 'CH LI' },
  CNY: { decimals: 2, mark: '.', gelPrice: 150, priceStep: 10, regions: 'CN' },
  CZK: { decimals: 2, mark: ',', gelPrice: 600, priceStep: 50, regions: 'CZ' },
  DKK: { decimals: 2, mark: ',', gelPrice: 400, priceStep: 25, regions: 'DK' },
  HKD: { decimals: 2, mark: '.', gelPrice: 350, priceStep: 10, regions: 'HK' },
  IDR: { decimals: 0, mark: ',', gelPrice: 150_000, priceStep: 10_000, regions: 'ID' },
  INR: { decimals: 2, mark: '.', gelPrice: 1000, priceStep: 100, regions: 'IN' },
  KES: { decimals: 2, mark: '.', gelPrice: 1500, priceStep: 100, regions: 'KE' },
  MXN: { decimals: 2, mark: '.', gelPrice: 300, priceStep: 10, regions: 'MX' },
  MYR: { decimals: 2, mark: '.', gelPrice: 90, priceStep: 5, regions: 'MY' },
  MZN: { decimals: 2, mark: ',', gelPrice: 800, priceStep: 50, regions: 'MZ' },
  NGN: { decimals: 2, mark: '.', gelPrice: 10_000, priceStep: 500, regions: 'NG' },
  NOK: { decimals: 2, mark: ',', gelPrice: 650, priceStep: 50, regions: 'NO' },
  NZD: { decimals: 2, mark: '.', gelPrice: 60, priceStep: 5, regions: 'NZ' },
  PHP: { decimals: 2, mark: '.', gelPrice: 600, priceStep: 50, regions: 'PH' },
  PLN: { decimals: 2, mark: ',', gelPrice: 130, priceStep: 10, regions: 'PL' },
  SEK: { decimals: 2, mark: ',', gelPrice: 500, priceStep: 50, regions: 'SE' },
  SGD: { decimals: 2, mark: '.', gelPrice: 55, priceStep: 5, regions: 'SG' },
  TWD: { decimals: 2, mark: '.', gelPrice: 1000, priceStep: 100, regions: 'TW' },
  ZAR: { decimals: 2, mark: '.', gelPrice: 300, priceStep: 10, regions: 'ZA' },
} as const satisfies Record<string, CurrencyFacts>;

export type Currency = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as Currency[];

import fc from 'fast-check';

import { CURRENCIES, CURRENCY_CODES } from '@/constants/currencies';
import { MAX_AMOUNT } from '@/constants/limits';
import { parseMoney, plainAmount } from '@/utils/money';

test.each([
  ['BRL', '14,99', 1499],
  ['BRL', '14.99', 1499],
  ['BRL', '1.200', 120_000],
  ['BRL', 'R$ 1.200,50', 120_050],
  ['KRW', '4,444', 4444],
  ['KRW', '50,000원', 50_000],
  ['KRW', '₩ 50 000', 50_000],
  ['KRW', '50000.00', 50_000],
  ['VND', '150.000', 150_000],
  ['VND', '1.500.000đ', 1_500_000],
  ['JPY', '￥６，０００', 6000],
  ['THB', '๔๕๐ บาท', 45_000],
  ['USD', '$1,200.5', 120_050],
  ['USD', ' 65. ', 6500],
  ['USD', '.5', 50],
  ['USD', '0', 0],
  ['USD', '19.99', 1999],
  ['EUR', '1\u202f200,00 €', 120_000],
  ['INR', '1,00,000', 10_000_000],
])('%s %s is %i', (currency, typed, minor) => {
  expect(parseMoney(typed, currency)).toBe(minor);
});

test.each([
  ['USD', ''],
  ['USD', '$'],
  ['USD', '-5'],
  ['USD', '−5'],
  ['USD', '1e3'],
  ['USD', '12.345'],
  ['USD', '12 50'],
  ['USD', '1.2.3'],
  ['USD', '1,200,50'],
  ['BRL', '1,200'],
  ['KRW', '12.5'],
  ['KRW', '5만'],
  ['VND', '150k'],
  ['VND', '150.00'],
  ['KRW', '100000000000'],
])('%s "%s" is unclear', (currency, typed) => {
  expect(parseMoney(typed, currency)).toBeNull();
});

test('an amount put into a field reads back the same', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT }),
      fc.constantFrom(...CURRENCY_CODES),
      (minor, code) => {
        expect(parseMoney(plainAmount(minor, code, CURRENCIES[code].mark), code)).toBe(minor);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

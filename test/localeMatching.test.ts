import { createFormats } from '@/i18n/formats';

const SYSTEM_LOCALE = 'en-US';

/** Emulates Hermes on Android, whose default matcher resolves an inexact match to the system locale. */
function mockAndroidMatcher(constructorName) {
  const Formatter = Intl[constructorName];
  jest.spyOn(Intl, constructorName).mockImplementation((locale, options) => {
    const formatter = new Formatter(locale, options);
    const isMatch =
      options.localeMatcher === 'lookup' || formatter.resolvedOptions().locale === locale;
    return isMatch ? formatter : new Formatter(SYSTEM_LOCALE, options);
  });
}

const createVietnameseFormats = () =>
  createFormats({ language: 'vi', currency: 'USD', device: { region: 'US' } });

beforeEach(() => {
  mockAndroidMatcher('DateTimeFormat');
  mockAndroidMatcher('NumberFormat');
});
afterEach(() => jest.restoreAllMocks());

describe('Vietnamese on an English phone in the US', () => {
  test('formats dates in Vietnamese', () => {
    expect(createVietnameseFormats().weekday(0)).toBe('Thứ Hai');
  });

  test('formats numbers with a decimal comma', () => {
    expect(createVietnameseFormats().number(12.5)).toBe('12,5');
  });

  test('formats money with a decimal comma', () => {
    expect(createVietnameseFormats().money(4550)).toContain('45,50');
  });
});

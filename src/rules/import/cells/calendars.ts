const MONTH_NAMES = [
  'jan|มกรา|ม\\.?ค',
  'fe[bv]|กุมภา|ก\\.?พ',
  'mar|มีนา|มี\\.?ค',
  'a[pb]r|เมษา|เม\\.?ย',
  'ma[yi]|พฤษภา|พ\\.?ค',
  'jun|มิถุนา|มิ\\.?ย',
  'jul|กรก[ฎฏ]า|ก\\.?ค',
  'aug|ago|สิงหา|ส\\.?ค',
  'se[pt]|กันยา|ก\\.?ย',
  'o[cu]t|ตุลา|ต\\.?ค',
  'nov|พฤศจิกา|พ\\.?ย',
  'de[cz]|ธันวา|ธ\\.?ค',
].map((names) => new RegExp(`(?:^|[^a-z])(?:${names})`));

/** From 1 to 12, or 0 when the lower-case text names no month. "3 weeks ago" is not August. */
export const monthNamedIn = (text: string): number =>
  /[a-z]{3} ago$/.test(text) ? 0 : MONTH_NAMES.findIndex((name) => name.test(text)) + 1;

const JAPANESE_ERA = /^(昭和?|平成?|令和?|[shr])\.? ?(\d{1,2}|元)(?=[年./-])/;
/** The year before each era's first. */
const ERA_OFFSETS: Record<string, number> = {
  昭: 1925,
  s: 1925,
  平: 1988,
  h: 1988,
  令: 2018,
  r: 2018,
};

/** `平成2年2月14日` and `h2.2.14` both start with 1990. */
export const withWesternYear = (text: string): string =>
  text.replace(JAPANESE_ERA, (_, era: string, year: string) =>
    String((ERA_OFFSETS[era.charAt(0)] ?? 0) + (Number(year) || 1)),
  );

const BUDDHIST_OFFSET = 543;
const FIRST_BUDDHIST_YEAR = 2400;

export const westernYearOf = (year: number): number =>
  year >= FIRST_BUDDHIST_YEAR ? year - BUDDHIST_OFFSET : year;

/** In 2027 a recent `26` is 2026, and so is the Buddhist `69`. */
export function recentYearOf(twoDigits: number, thisYear: number): number {
  const years = [2000 + twoDigits, westernYearOf(2500 + twoDigits)];
  return years.find((year) => year <= thisYear + 1) ?? 1900 + twoDigits;
}

const MS_PER_DAY = 86_400_000;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

/** Excel stores a date as a count of days. */
export const dayOfSerial = (serial: number): string =>
  new Date(EXCEL_EPOCH + Math.floor(serial) * MS_PER_DAY).toISOString().slice(0, 10);

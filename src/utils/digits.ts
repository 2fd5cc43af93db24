const THAI_ZERO = 0x0e50;

/** Turns the full-width and Thai digits and signs that phone keyboards produce into ASCII ones. */
export const normalizeDigits = (text: string): string =>
  text.normalize('NFKC').replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO));

import Papa from 'papaparse';

import type { Currency } from '../constants/currencies';
import { plainAmount } from './money';

/** Text, a whole number, an amount in minor units, or nothing. */
export type CsvCell = string | number | { minor: number } | undefined;

export interface CsvOptions {
  currency: Currency;
  /** The device's, which is the one that her own spreadsheet expects. */
  decimalMark: string;
}

// Without it Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

const NOT_A_NUMBER = String.raw`^(?!-?\d+(?:[.,]\d+)?$)`;
const FORMULA = new RegExp(String.raw`${NOT_A_NUMBER}(?:[\t\r\n]|\s*[=+\-@＝＋－＠])`);
// Some spreadsheets split on all of these, whichever one the file uses.
const HOLDS_SEPARATOR = new RegExp(String.raw`${NOT_A_NUMBER}[^,;\t]*[,;\t]`);

/** Rows as a file that opens in columns in her spreadsheet, and runs nothing there. */
export function toCsv(rows: readonly (readonly CsvCell[])[], options: CsvOptions): string {
  const [mark, delimiter] = options.decimalMark === ',' ? [',', ';'] : ['.', ','];
  const textOf = (cell: CsvCell = '') =>
    typeof cell === 'object' ? plainAmount(cell.minor, options.currency, mark) : String(cell);
  const body = Papa.unparse(
    rows.map((row) => row.map(textOf)),
    { delimiter, escapeFormulae: FORMULA, quotes: (text: string) => HOLDS_SEPARATOR.test(text) },
  );
  return `${BYTE_ORDER_MARK}${body}\r\n`;
}

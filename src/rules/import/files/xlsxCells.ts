import { IMPORT_LIMITS } from '@/constants/import';
import type { Line } from '@/types/import';
import type { Work } from '@/utils/work';

import { dayOfSerial } from '../cells/calendars';
import { collectLines } from './lines';
import { type Part, walkXml, type XmlVisitor } from './xlsxParts';

export interface Lookups {
  strings: string[];
  isDateStyle: boolean[];
  /** Old Macs count days from 1904. */
  daysToAdd: number;
}

const LAST_SERIAL = 2_950_000;

/** Hands over the text of each `holder` element, without the furigana that Japanese Excel adds. */
function valuesOf(holder: string, onValue: (value: string) => void) {
  let [value, isInValue, isInFurigana] = ['', false, false];
  return {
    open(tag: string) {
      isInFurigana ||= tag === 'rPh';
      isInValue = !isInFurigana && (tag === 't' || tag === 'v');
    },
    text(text: string) {
      if (isInValue) value += text;
    },
    close(tag: string) {
      isInValue = false;
      if (tag === 'rPh') isInFurigana = false;
      if (tag !== holder) return;
      onValue(
        value.replace(/_x([\dA-F]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
      );
      value = '';
    },
  } satisfies XmlVisitor;
}

export function* readSharedStrings(part?: Part): Work<string[]> {
  const strings: string[] = [];
  yield* walkXml(
    part,
    valuesOf('si', (text) => strings.push(text)),
  );
  return strings;
}

function cellText(value: string, type: string, style: number, lookups: Lookups): string {
  if (value === '' || type === 'e') return '';
  if (type === 's') return lookups.strings[Number(value)] ?? '';
  if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
  const number = Number(value);
  if ((type !== '' && type !== 'n') || Number.isNaN(number)) return value;
  if (lookups.isDateStyle[style] && number >= 1 && number < LAST_SERIAL) {
    return dayOfSerial(number + lookups.daysToAdd);
  }
  // Sums leave 14.990000000000002, and a third decimal would read as a group of thousands.
  return String(Number(number.toFixed(2)));
}

/** `C7` is in column 2. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++) {
    column = column * 26 + (reference.charCodeAt(at) % 32);
  }
  return column - 1;
}

export function* readCells(part: Part, lookups: Lookups): Work<Line[]> {
  const { lines, add, isFull } = collectLines();
  let cells: string[] = [];
  let [number, column, style, type] = [0, 0, 0, ''];
  const values = valuesOf('c', (value) => {
    if (value === '' || column >= IMPORT_LIMITS.columns) return;
    while (cells.length < column) cells.push('');
    cells[column] = cellText(value, type, style, lookups);
  });

  yield* walkXml(part, {
    text: values.text,
    hasEnough: isFull,
    open(tag, attribute) {
      values.open(tag);
      if (tag === 'row') [number, column, cells] = [Number(attribute('r')) || number + 1, -1, []];
      if (tag !== 'c') return;
      column = Math.max(columnOf(attribute('r')), column + 1);
      style = Number(attribute('s'));
      type = attribute('t');
    },
    close(tag) {
      values.close(tag);
      if (tag === 'row') add(number, cells);
    },
  });
  return lines;
}

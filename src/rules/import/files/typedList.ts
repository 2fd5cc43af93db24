import type { Line } from '@/types/import';
import { normalizeDigits } from '@/utils/digits';
import { stage, visitEach, type Work } from '@/utils/work';

import { LETTER } from '../cells/text';
import { readingsOf } from '../cells/writtenDate';
import { headingScoreOf, roleOfHeading } from '../columns/headings';
import { collectLines, isCutShort } from './lines';

const SAMPLE_LINE_COUNT = 40;
const BULLET = /^\s*(?:[-*•·・]|\d{1,5}[.)](?!\s?\d))\s*/;
const FIELD_LABEL = /^([^:\d]{1,24}):/;
const NUMERIC_DATE =
  /(?<![\d.‐-―−ー-])(?:(?:\d{2,4} ?[년年] ?)?\d\d? ?[월月] ?\d\d? ?[일日]|\d{4}[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?(?:[./-](?:\d{4}|\d\d))?)(?![./‐-―−ー-]?\d)/;
/** `March 4th`, `14 de março` or `950314`. Only a whole remark is tested, since May is also a name. */
const DATE_REMARK =
  /^(?:(?:\d\d?\D{0,2} (?:de )?[^\d ]+|[^\d ]+ \d\d?\D{0,2})(?:,? \d{2,4})?|\d{4,8})$/;
/** Ten digits with no space are a complete number, so digits after them are not part of it. */
const PHONE = /\(?\+?\d(?:(?:[().‐-―−ー-]{0,2}\d){9,}|(?:[ ().‐-―−ー-]{0,2}\d){6,})/;
const EDGES = /^[\s,;:|/、–—-]+|(?<![\s,;:|/、–—-])[\s,;:|/、–—-]+$/g;

/** Only digits and signs: normalising a whole line would respell Thai names such as น้ำ. */
const normalizeLine = (line: string) =>
  line
    .replace(/[\u3000！-～๐-๙]+/g, normalizeDigits)
    .replace(BULLET, '')
    .trim();

const hasPhone = (text: string) => PHONE.test(text.replace(NUMERIC_DATE, ''));

const isDateRemark = (remark: string) =>
  DATE_REMARK.test(remark) && Object.values(readingsOf(remark)).some(Boolean);

/** Splits `Anna Lee - 201 555 0123 - 3/14 likes chrome` into a name, a phone, a date and a note. */
function parseRecord(text: string): string[] {
  const undated = text.replace(NUMERIC_DATE, '\n');
  const [name = '', ...remarks] = undated
    .replace(PHONE, '\n')
    .split('\n')
    .map((part) => part.replace(/^\)|\($/g, '').replace(EDGES, ''))
    .filter(Boolean);
  const date = NUMERIC_DATE.exec(text)?.[0] ?? remarks.find(isDateRemark) ?? '';
  const note = remarks.filter((remark) => remark !== date).join(', ');
  return [name, PHONE.exec(undated)?.[0] ?? '', date, note];
}

/** True when `lines` come from a notes app or a chat, where phones have no column of their own. */
export function isTypedList(lines: readonly Line[]): boolean {
  const rows = lines.slice(0, SAMPLE_LINE_COUNT).map(({ cells }) => cells.map(normalizeDigits));
  const phoneRows = rows.filter((cells) => cells.some((cell) => PHONE.test(cell)));
  const hasLinesForNames = phoneRows.length * 2 <= rows.length;
  const unsplitRows = phoneRows.filter(([first = '', ...rest]) => {
    if (!PHONE.test(first) || rest.some((cell) => PHONE.test(cell))) return false;
    return LETTER.test(first) || (rest.length === 0 && hasLinesForNames);
  });
  return unsplitRows.length * 2 > phoneRows.length;
}

/** True when blank lines separate the clients: paragraphs have one phone each, on its own line. */
function hasParagraphRecords(textLines: readonly string[]): boolean {
  const sample = textLines.slice(0, SAMPLE_LINE_COUNT).map(normalizeLine).join('\n');
  const isPhoneLine = (line: string) => !LETTER.test(line) && hasPhone(line);
  const phoneCounts = sample
    .split('\n\n')
    .map((paragraph) => paragraph.split('\n').filter(isPhoneLine).length)
    .filter((count) => count > 0);
  return phoneCounts.length > 1 && phoneCounts.every((count) => count === 1);
}

/** True when `line` is only a date, or only a phone and `recordText` has none yet. */
function isMissingValue(line: string, recordText = ''): boolean {
  if (LETTER.test(line.replace(NUMERIC_DATE, ''))) return false;
  return !hasPhone(line) || !hasPhone(recordText);
}

/** Joins the lines that describe one client, and removes labels such as `Phone:`. */
function* groupRecords(textLines: readonly string[]): Work<{ number: number; text: string }[]> {
  const isByParagraph = hasParagraphRecords(textLines);
  const records: { number: number; text: string }[] = [];
  let openRecord: { text: string } | undefined;
  let number = 0;
  yield* visitEach(textLines, (textLine) => {
    if (isCutShort(records)) return;
    number++;
    const line = normalizeLine(textLine);
    const isHeadingRow = records.length < 2 && headingScoreOf(line.split(/[\s/]+/, 20)) > 1;
    if (line === '' || isHeadingRow) {
      openRecord = undefined;
      return;
    }
    const role = roleOfHeading(FIELD_LABEL.exec(line)?.[1] ?? '');
    const text = role ? line.replace(FIELD_LABEL, '') : line;
    // In a list that starts with a number, a bare number may belong to the name below it.
    const areNamesFirst = LETTER.test(records[0]?.text ?? '');
    const isDetail = role
      ? role !== 'name'
      : areNamesFirst && isMissingValue(text, openRecord?.text);
    if (openRecord && (isByParagraph || isDetail)) openRecord.text += `\n${text}`;
    else {
      records.push({ number, text });
      openRecord = records.at(-1);
    }
  });
  return records;
}

export function* readTypedList(text: string): Work<Line[]> {
  const { lines, add } = collectLines();
  const records = yield* stage(groupRecords(text.split('\n')), 0, 0.5);
  const parsing = visitEach(records, (record) => add(record.number, parseRecord(record.text)));
  yield* stage(parsing, 0.5, 1);
  return lines;
}

import type { Line } from '@/types/import';
import { normalizeDigits } from '@/utils/digits';
import { visitEach, type Work } from '@/utils/work';

import { LETTER } from '../cells/text';
import { headingScoreOf } from '../columns/headings';
import { collectLines } from './lines';

const BULLET = /^\s*(?:[-*•·・]|\d{1,5}[.)](?!\s?\d))\s*/;
const DATE =
  /(?<![\d.‐-―−ー-])(?:(?:\d{2,4} ?[년年] ?)?\d\d? ?[월月] ?\d\d? ?[일日]|\d{4}[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?(?:[./-](?:\d{4}|\d\d))?)(?![./‐-―−ー-]?\d)/;
const PHONE = /\(?\+?\d(?:[ ().‐-―−ー-]{0,2}\d){6,}/;
const EDGES = /^[\s,;:|/、–—-]+|(?<![\s,;:|/、–—-])[\s,;:|/、–—-]+$/g;
const GAP = '\n';

/** `1. Anna Lee - 201 555 0123 - 3/14 likes chrome` has a name, a phone, a date and a note. */
function cellsOf(typed: string): string[] {
  // Only digits and signs: normalising a whole line would respell Thai names such as น้ำ.
  const text = typed.replace(/[\u3000！-～๐-๙]+/g, normalizeDigits).replace(BULLET, '');
  const undated = text.replace(DATE, GAP);
  const [name = '', ...remarks] = undated
    .replace(PHONE, GAP)
    .split(GAP)
    .map((part) => part.replace(/^\)|\($/g, '').replace(EDGES, ''))
    .filter(Boolean);
  return [name, PHONE.exec(undated)?.[0] ?? '', DATE.exec(text)?.[0] ?? '', remarks.join(', ')];
}

/** True of a list from a notes app or a chat, where a name and its phone share a cell. */
export function isTypedList(lines: readonly Line[]): boolean {
  const top = lines.slice(0, 40).map(({ cells }) => cells.map(normalizeDigits));
  const withPhone = top.filter((cells) => cells.some((cell) => PHONE.test(cell)));
  const unsplit = withPhone.filter(
    ([first = '', ...rest]) =>
      PHONE.test(first) && LETTER.test(first) && !rest.some((cell) => PHONE.test(cell)),
  );
  return unsplit.length * 2 > withPhone.length;
}

export function* readTypedList(text: string): Work<Line[]> {
  const { lines, add, isFull } = collectLines();
  let number = 0;
  yield* visitEach(text.split('\n'), (typed) => {
    number++;
    if (isFull() || typed === '') return;
    const isHeadings = lines.length < 2 && headingScoreOf(typed.split(/[\s/]+/, 20)) > 1;
    if (!isHeadings) add(number, cellsOf(typed));
  });
  return lines;
}

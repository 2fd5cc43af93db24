import { CLIENT_LIMITS } from '@/constants/clients';
import type { Currency } from '@/constants/currencies';
import { TEXT_LIMITS } from '@/constants/limits';
import type { ColumnRole, DateRole } from '@/types/import';
import type { Day } from '@/types/primitives';
import { normalizeDigits } from '@/utils/digits';
import { parseMoney } from '@/utils/money';

import { uniqueTags } from '../../client/tags';
import { monthNamedIn } from '../cells/calendars';
import { type DateColumn, monthDayOf, recentDayOf } from '../cells/dateColumn';
import { readTagList } from '../cells/tagList';
import { isCross, meansNothing, meansYes, oneLine, shortened } from '../cells/text';
import type { RowReader } from './rowReader';

const LUNAR = /음|旧暦|âm|lunar/i;
/** Outlook's `0/0/00`, a database's `0000-00-00`, and a client who has not been in yet. */
const NO_DATE = /^(?:[0\s/.:-]+|0001-01-01.*|never|nunca)$/i;
const COUNT = /^(\d+)(?:[.,]0+)?(?: ?(?:\/|of|de) ?\d+)?[^\d.,/-]*$/;

/** The cell's text, or undefined when it says that there is no value. */
function valueOf(row: RowReader, role: ColumnRole): string | undefined {
  const typed = row.text(role);
  return typed === '' || meansNothing(typed) || isCross(typed) ? undefined : typed;
}

/** A birthday kept in two columns becomes `3月14`, which can be read in only one way. */
export function dateTextOf(row: RowReader, role: DateRole): string {
  const typed = valueOf(row, role) ?? '';
  if (NO_DATE.test(typed)) return '';
  const month = role === 'birthday' ? row.text('birthMonth').toLowerCase() : '';
  if (month === '' || !/^\d\d?\D?$/.test(typed)) return typed;
  return `${monthNamedIn(month) || parseInt(month, 10)}月${typed}`;
}

export function readBirthday(row: RowReader, column: DateColumn): string | undefined {
  const typed = dateTextOf(row, 'birthday');
  if (typed === '') return undefined;
  if (LUNAR.test(typed)) return row.reject('birthday', 'lunar', typed);
  const date = column.read(typed);
  return date ? monthDayOf(date) : row.reject('birthday', 'invalidDate', row.text('birthday'));
}

export function readLastVisit(row: RowReader, column: DateColumn, today: Day): Day | undefined {
  const typed = dateTextOf(row, 'lastVisit');
  if (typed === '') return undefined;
  const date = column.read(typed);
  const day = date && recentDayOf(date, today);
  if (!day) return row.reject('lastVisit', 'invalidDate', typed);
  return day <= today ? day : row.reject('lastVisit', 'future', typed);
}

export function readBalance(row: RowReader, currency: Currency): number | undefined {
  const typed = valueOf(row, 'balance');
  // An accounting format writes zero as "R$ -".
  if (typed === undefined || /^\D{1,4}\s*-$/.test(typed)) return undefined;
  return parseMoney(oneLine(typed), currency) ?? row.reject('balance', 'invalidAmount', typed);
}

/** Also reads `7/10` and `7개`. */
export function readCount(row: RowReader, role: ColumnRole, most: number): number | undefined {
  const typed = valueOf(row, role);
  if (typed === undefined) return undefined;
  const count = Number(COUNT.exec(normalizeDigits(typed))?.[1]);
  return count <= most ? count || undefined : row.reject(role, 'unreadable', typed);
}

export function readTick(row: RowReader, role: ColumnRole, region?: string): true | undefined {
  const typed = row.text(role);
  if (
    typed === '' ||
    meansNothing(typed) ||
    /^(?:regular|normal|일반|一般|thường|ทั่วไป|no[nt].vip)$/i.test(typed)
  ) {
    return undefined;
  }
  if (isCross(typed)) return region === 'KR' || region === 'JP' ? undefined : true;
  return meansYes(typed) || /vip/i.test(typed) || row.reject(role, 'unreadable', typed);
}

/** A yes under "Acetone allergy" is that tag. One too long is cut, so that a caution still shows. */
export function readTags(row: RowReader, role: 'tags' | 'cautions'): string[] {
  const tags = row.cells(role).flatMap(({ text, column }) => {
    if (meansNothing(text)) return [];
    return meansYes(text) && column.heading ? column.heading : readTagList(text);
  });
  if (tags.length === 0) return tags;
  if (tags.length > CLIENT_LIMITS.tags || tags.some(({ length }) => length > TEXT_LIMITS.tag)) {
    row.reject(role, 'tooLong', tags.join(', '));
  }
  return uniqueTags(
    tags.slice(0, CLIENT_LIMITS.tags).map((tag) => shortened(tag, TEXT_LIMITS.tag)),
  );
}

/** Text from a column that she sent here, such as "Email", is put under its heading. */
export function readProse(
  row: RowReader,
  role: 'notes' | 'preferences',
  more: string[] = [],
): string {
  const paragraphs = row
    .cells(role)
    .map(({ text, column }) => (column.isPlain ? text : `${column.heading}: ${text}`));
  const prose = [...paragraphs, ...more].join('\n');
  if (prose.length > TEXT_LIMITS.note) row.flag(role, 'cut', shortened(prose, TEXT_LIMITS.line));
  return shortened(prose, TEXT_LIMITS.note);
}

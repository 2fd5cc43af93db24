import type { Column, ColumnRole } from '@/types/import';
import type { Day } from '@/types/primitives';
import { normalizeDigits } from '@/utils/digits';

import { digitsOf, MIN_PHONE_DIGITS } from '../../phone';
import { isPhonePart, PHONE_PART_COUNT } from '../cells/phones';
import { LETTER, meansNothing, meansYes } from '../cells/text';
import { readingsOf } from '../cells/writtenDate';
import {
  hasRole,
  isAboutSomethingElse,
  isExtraPhoneHeading,
  NAME_ROLES,
  PHONE_ROLES,
} from './headings';

type Kind = 'phone' | 'date' | 'words' | 'number' | 'other';

const IDENTIFIER =
  /\bid\b|id$|cpf|cnpj|\brg\b|cep|zip|postal|card|ref|(?:고객|회원|우편) ?번호|(?:顧客|会員|郵便)番号|mã|รหัส/i;
const AMOUNT = /^\D?\d{1,3}(?:,\d{3})+\D?$|^[1-9][\d.]{0,5}000$/;
const ONE_NAME = /^(?:[A-ZÀ-ÞĐ][^\s\d]+|[ก-๙]+|[\u3400-\u9fff々]{1,3})$/;
const KANA = /^[\u3040-\u30ff\uff66-\uff9f\s]+$/;
const RECENT_YEARS = 5;

const anyDateIn = (cell: string) => Object.values(readingsOf(cell)).find(Boolean);

/** A short or round number is more likely a count or an amount than a date. */
export function kindOf(cell: string): Kind {
  const text = normalizeDigits(cell);
  const digits = digitsOf(text).length;
  if (text.includes('@')) return 'other';
  if (/^(?:\d{1,4}|1\d{4}|\d{3,4}00)[.)]?$/.test(text) || AMOUNT.test(text)) return 'number';
  if (digits > 0 && anyDateIn(text)) return 'date';
  if (digits >= MIN_PHONE_DIGITS && digits * 2 > text.length) return 'phone';
  return LETTER.test(text) && digits * 3 < text.length && !meansYes(text) ? 'words' : 'other';
}

const mostly = (cells: readonly string[], test: (cell: string) => boolean) =>
  cells.length > 0 && cells.filter(test).length * 2 >= cells.length;

export const kindOfColumn = (cells: readonly string[]): Kind | undefined => {
  const kinds = cells.filter((cell) => !meansNothing(cell)).map(kindOf);
  const usual = (['phone', 'date', 'words', 'number'] as const).find((kind) =>
    mostly(kinds, (each) => each === kind),
  );
  return usual ?? (kinds.length > 0 ? 'other' : undefined);
};

export interface SampledColumn extends Column {
  /** The filled cells of its first rows. */
  cells: string[];
}

/** What the column to the right of the names is, when it is more of the name. */
function rolesOfNamePair(first: string[], second: string[]): [ColumnRole, ColumnRole?] {
  const all = (cells: string[], pattern: RegExp) => cells.every((cell) => pattern.test(cell));
  const isLikeNames = second.length * 5 >= first.length * 4 && !second.includes('VIP');
  if (!isLikeNames) return ['name'];
  if (all(second, KANA) && !all(first, KANA)) return ['name', 'reading'];
  const areSingleNames = [first, second].every(
    (cells) => cells.filter((cell) => ONE_NAME.test(cell)).length * 5 >= cells.length * 4,
  );
  if (!areSingleNames) return ['name'];
  return all(first, /[\u3400-\u9fff]/) ? ['familyName', 'givenName'] : ['givenName', 'familyName'];
}

const hasPhoneRole = (column: Column) => hasRole([column], 'areaCode', ...PHONE_ROLES);

function isSplitPhone(parts: readonly SampledColumn[]): boolean {
  const [area, exchange, line] = parts;
  const holdsPart = (column: SampledColumn, partIndex: number) =>
    (!column.role || hasPhoneRole(column)) &&
    mostly(column.cells, (cell) => isPhonePart(cell, partIndex));
  if (!area || !exchange || !line || !parts.every(holdsPart)) return false;
  if (hasPhoneRole(area)) return true;
  // Without headings, only the lengths distinguish a phone from a split date or from counts.
  return (
    parts.every(({ heading }) => heading === '') &&
    mostly(exchange.cells, ({ length }) => length === 3 || length === 4) &&
    mostly(line.cells, ({ length }) => length === 4)
  );
}

/** Gives a phone role to each run of adjacent columns that holds the parts of one number. */
function assignSplitPhoneRoles(columns: readonly SampledColumn[]): void {
  for (let index = 0; index < columns.length; index++) {
    const parts = columns.slice(index, index + PHONE_PART_COUNT);
    if (!isSplitPhone(parts)) continue;
    const role = hasRole(parts, 'mobile') ? 'mobile' : 'phone';
    for (const column of parts) column.role = role;
    index += PHONE_PART_COUNT - 1;
  }
}

/** Gives a role, from what they hold, to the columns whose headings did not give one. */
export function fillInRoles(sampled: readonly SampledColumn[], today: Day): Column[] {
  const columns = sampled.map((column) => ({
    ...column,
    kind: column.role ? undefined : kindOfColumn(column.cells),
  }));
  const hasKnownHeadings = columns.some(({ role }) => role);
  assignSplitPhoneRoles(columns);
  const free = (kind: Kind) =>
    columns.filter(
      ({ role, heading, kind: own }) =>
        !role && own === kind && !IDENTIFIER.test(heading) && !isAboutSomethingElse(heading),
    );

  const hasPhoneColumn = hasRole(columns, ...PHONE_ROLES);
  for (const column of free('phone')) {
    if (!hasPhoneColumn || isExtraPhoneHeading(column.heading)) column.role = 'phone';
  }

  const varied = free('words').find(({ cells }) => new Set(cells).size * 2 > cells.length);
  const names = hasRole(columns, ...NAME_ROLES) ? undefined : (varied ?? free('words')[0]);
  if (names) {
    const next = columns[columns.indexOf(names) + 1];
    names.role = 'name';
    if (next?.kind === 'words') [names.role, next.role] = rolesOfNamePair(names.cells, next.cells);
  }

  // Among known headings, an unknown one such as "Joined" heads something that is not wanted.
  const isUnlabelled = ({ role, heading }: Column) =>
    !role && (!hasKnownHeadings || heading === '');
  const recently = Number(today.slice(0, 4)) - RECENT_YEARS;
  for (const column of free('date').filter(isUnlabelled)) {
    const isRecent = column.cells.every((cell) => (anyDateIn(cell)?.year ?? 0) >= recently);
    const role = isRecent ? 'lastVisit' : 'birthday';
    if (!hasRole(columns, role)) column.role = role;
  }
  for (const column of columns.filter(isUnlabelled)) {
    if (column.kind && column.kind !== 'number') column.role = 'notes';
  }
  return columns.map(({ heading, role }) => ({ heading, role }));
}

import { COLUMN_ROLES } from '@/constants/import';
import type { Column, ColumnRole } from '@/types/import';
import { foldText } from '@/utils/foldText';

import * as words from './headingWords';

const LONGEST_HEADING = 80;

const keyOf = (heading: string) =>
  heading.length > LONGEST_HEADING ? '' : foldText(heading).replace(/[ -@[-`{-~※【】「」º°]/g, '');

const keysOf = (list: string) => list.split(',').map(keyOf);

const anyOf = (list: string) =>
  keysOf(list)
    .sort((a, b) => b.length - a.length)
    .join('|');

const ROLES_BY_KEY = new Map(
  COLUMN_ROLES.flatMap((role) => keysOf(words.HEADINGS[role]).map((key) => [key, role] as const)),
);
const FILLER = new RegExp(`${anyOf(words.FILLER)}|no$`, 'g');
const CLIENT = new RegExp(`^(?:${anyOf(words.CLIENT)})s?$`);
const OTHER_SUBJECT = new RegExp(anyOf(words.OTHER_SUBJECTS));
const PLAIN_NAMES = keysOf(words.PLAIN_NAME);
const VIETNAMESE_FAMILY_NAMES = keysOf(words.VIETNAMESE_FAMILY_NAME);
const PHONE_LOCATIONS = keysOf(words.PHONE_LOCATIONS);
const PHONE_WORD = new RegExp(anyOf(`${words.HEADING_PARTS.phone}, ${words.HEADING_PARTS.mobile}`));
const HINTS: [ColumnRole, RegExp][] = [
  ['name', CLIENT],
  ...Object.entries(words.HEADING_PARTS).map(([role, parts]): [ColumnRole, RegExp] => [
    role as ColumnRole,
    new RegExp(anyOf(parts)),
  ]),
];

const roleOfKey = (key: string) =>
  ROLES_BY_KEY.get(key) ?? ROLES_BY_KEY.get(key.replace(FILLER, ''));

export const isAboutSomethingElse = (heading: string): boolean =>
  OTHER_SUBJECT.test(keyOf(heading));

/** True of headings such as "Telefone residencial", or Vagaro's "Day" and "Night". */
export function isExtraPhoneHeading(heading: string): boolean {
  const key = keyOf(heading);
  if (PHONE_LOCATIONS.includes(key.replace(FILLER, ''))) return true;
  return PHONE_WORD.test(key) && !OTHER_SUBJECT.test(key);
}

/** Also knows a heading in two languages or with a remark: "이름 / Name", "DOB (dd/mm)". */
export function roleOfHeading(heading: string): ColumnRole | undefined {
  const key = keyOf(heading);
  const role = roleOfKey(key);
  if (role || key === '' || OTHER_SUBJECT.test(key)) return role;
  return heading
    .split(/[/|\n([（／]/)
    .map((part) => roleOfKey(keyOf(part)))
    .find(Boolean);
}

export const NAME_ROLES: readonly ColumnRole[] = ['name', 'givenName', 'familyName', 'nickname'];
export const PHONE_ROLES: readonly ColumnRole[] = ['mobile', 'phone'];

export const hasRole = (columns: readonly Column[], ...roles: readonly ColumnRole[]): boolean =>
  columns.some(({ role }) => role && roles.includes(role));

export function recogniseColumns(headings: readonly string[]): Column[] {
  const columns = headings.map((heading): Column => ({ heading, role: roleOfHeading(heading) }));
  const keys = headings.map(keyOf);

  for (const [role, hint] of HINTS) {
    if (hasRole(columns, role) || (role === 'name' && hasRole(columns, 'givenName'))) continue;
    const isHinted = (key = '') => hint.test(key) && !OTHER_SUBJECT.test(key);
    const hinted = columns.find((column, at) => !column.role && isHinted(keys[at]));
    if (hinted) hinted.role = role;
  }

  if (hasRole(columns, 'familyName') && !hasRole(columns, 'givenName')) {
    const plain = columns[keys.findIndex((key) => PLAIN_NAMES.includes(key.replace(FILLER, '')))];
    if (plain) plain.role = 'givenName';
  }
  if (hasRole(columns, 'familyReading') && !hasRole(columns, 'givenReading')) {
    const reading = columns.find(({ role }) => role === 'reading');
    if (reading) reading.role = 'givenReading';
  }
  return columns;
}

export const hasVietnameseNames = (columns: readonly Column[]): boolean =>
  columns.some(({ heading }) => VIETNAMESE_FAMILY_NAMES.includes(keyOf(heading)));

/** How many kinds of column a row names. It is 0 unless it names who the clients are or their phones. */
export function headingScoreOf(cells: readonly string[]): number {
  if (cells.some((cell) => /\d{4}|\d[-/. ]\d/.test(cell) && cell.length < 20)) return 0;
  const named = cells.map((cell) => roleOfHeading(cell) ?? (CLIENT.test(keyOf(cell)) && 'name'));
  const roles = new Set(named.filter(Boolean));
  if (roles.size === 0) return 0;
  return hasRole(recogniseColumns(cells), ...NAME_ROLES, ...PHONE_ROLES) ? roles.size : 0;
}

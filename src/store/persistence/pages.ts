import { TABLE_NAMES } from '@/rules/salon/layout';
import type { Salon, Table } from '@/types/salon';

export const INDEX_KEY = 'index';

/** Android writes a value of over about 2 MB and then cannot read it, so stay far below that. */
const MAX_PART_BYTES = 256 * 1024;

const MAX_UTF8_BYTES_PER_UNIT = 3;

/** Written in the same transaction as the pages that it names. */
export interface StoredIndex {
  schemaVersion: number;
  /** For each page, such as `bookings/2027-03`, the length of the text of each of its parts. */
  pages: Record<string, number[]>;
}

export const partKey = (pageName: string, part: number) => `${pageName}/${part}`;

const partKeysOf = (pageName: string, lengths: readonly number[] = []) =>
  lengths.map((_, part) => partKey(pageName, part));

export const allPartKeys = ({ pages }: StoredIndex) =>
  Object.entries(pages).flatMap(([name, lengths]) => partKeysOf(name, lengths));

const fitsOnePart = (text: string) =>
  text.length * MAX_UTF8_BYTES_PER_UNIT <= MAX_PART_BYTES ||
  new TextEncoder().encode(text).length <= MAX_PART_BYTES;

/** A page as JSON arrays, split between records until each is small enough. */
export function serializePage(rows: readonly unknown[]): string[] {
  const text = JSON.stringify(rows);
  if (rows.length < 2 || fitsOnePart(text)) return [text];
  const half = rows.length >> 1;
  return [...serializePage(rows.slice(0, half)), ...serializePage(rows.slice(half))];
}

/** The settings are stored as a page of one row. */
export const SETTINGS_PAGE = 'settings/all';

export const splitPageName = (pageName: string) =>
  pageName.split('/') as [table: keyof Salon, key: string];

export function pageNamed(salon: Salon, pageName: string): readonly unknown[] | undefined {
  const [table, key] = splitPageName(pageName);
  return table === 'settings' ? [salon.settings] : salon[table][key];
}

/** Pages that were added, changed or emptied. With nothing to compare to, that is all of them. */
export function changedPageNames(before: Salon | undefined, after: Salon): string[] {
  const names = before?.settings === after.settings ? [] : [SETTINGS_PAGE];
  for (const table of TABLE_NAMES) {
    const earlier: Table<unknown> = before?.[table] ?? {};
    const later = after[table];
    if (earlier === later) continue;
    for (const key in later) if (earlier[key] !== later[key]) names.push(`${table}/${key}`);
    for (const key in earlier) if (!(key in later)) names.push(`${table}/${key}`);
  }
  return names;
}

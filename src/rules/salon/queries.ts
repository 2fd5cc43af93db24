import type { DayRange } from '@/types/primitives';
import type { Row, Table, TableName, Tables } from '@/types/salon';
import { dayOf, monthOf } from '@/utils/days';
import { memoizeByReference } from '@/utils/memoize';

import { bucketOf, type DatedTableName, idOf, layoutOf } from './layout';

/** For a dated table, its months from the oldest. */
export const pageKeysOf = memoizeByReference((table: Table<unknown>): readonly string[] =>
  Object.keys(table).sort(),
);

const flatten = memoizeByReference((table: Table<unknown>) =>
  pageKeysOf(table).flatMap((key) => table[key] ?? []),
);

/** Costs the whole table: on a dated one prefer `rowsBetween` or a grouping. */
export const allRows = <Item>(table: Table<Item>) => flatten(table) as readonly Item[];

export const countRows = (table: Table<unknown>): number =>
  Object.values(table).reduce((count, page) => count + page.length, 0);

export function findRow<Name extends TableName>(
  salon: NoInfer<Tables<Name>>,
  name: Name,
  id: string | undefined,
): Row<Name> | undefined {
  if (id === undefined) return undefined;
  const table: Table<Row<Name>> = salon[name];
  const keys = layoutOf(name).by === 'bucket' ? [bucketOf(id)] : pageKeysOf(table);
  // Newest month first: what she opens is nearly always recent.
  for (let at = keys.length - 1; at >= 0; at--) {
    const found = table[keys[at] as string]?.find((row) => idOf(row) === id);
    if (found) return found;
  }
  return undefined;
}

/** The rows dated within a range: month by month, and within a month in the order entered. */
export function rowsBetween<Name extends DatedTableName>(
  salon: NoInfer<Tables<Name>>,
  name: Name,
  { from, to }: DayRange,
): Row<Name>[] {
  const table: Table<Row<Name>> = salon[name];
  const { dateOf } = layoutOf(name) as { dateOf: (row: Row<Name>) => string };
  const [first, last] = [monthOf(from), monthOf(to)];
  const months =
    first === last ? [first] : pageKeysOf(table).filter((key) => key >= first && key <= last);

  const rows: Row<Name>[] = [];
  for (const month of months) {
    for (const row of table[month] ?? []) {
      const day = dayOf(dateOf(row));
      if (day >= from && day <= to) rows.push(row);
    }
  }
  return rows;
}

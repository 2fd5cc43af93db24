import type { Row, Salon, Table, TableName } from '@/types/salon';
import type { Settings } from '@/types/settings';

import { idOf, pageKeyOf } from './layout';

type AnyRow = Row<TableName>;

type RowChange = { table: TableName; row: AnyRow } & (
  { kind: 'add' | 'remove' } | { kind: 'update'; patch: Partial<AnyRow> }
);

export type Change = RowChange | { kind: 'settings'; patch: Partial<Settings> };

export const addRow = <Name extends TableName>(table: Name, row: Row<Name>): Change => ({
  kind: 'add',
  table,
  row,
});

/** Patches add up, so several rules can each change their own fields of one row in one event. */
export const updateRow = <Name extends TableName>(
  table: Name,
  row: Row<Name>,
  patch: Partial<Row<Name>>,
): Change => ({ kind: 'update', table, row, patch });

export const removeRow = <Name extends TableName>(table: Name, row: Row<Name>): Change => ({
  kind: 'remove',
  table,
  row,
});

export const updateSettings = (patch: Partial<Settings>): Change => ({ kind: 'settings', patch });

function applyToTable(table: Table<AnyRow>, changes: readonly RowChange[]): Table<AnyRow> {
  const copies = new Map<string, AnyRow[]>();
  const patched = new Map<string, AnyRow>();
  const pageFor = (name: TableName, row: AnyRow) => {
    const key = pageKeyOf(name, row);
    let page = copies.get(key);
    if (!page) copies.set(key, (page = table[key]?.slice() ?? []));
    return page;
  };

  for (const change of changes) {
    if (change.kind === 'add') {
      pageFor(change.table, change.row).push(change.row);
      continue;
    }
    const id = idOf(change.row);
    // An earlier patch in this event may have moved the row to another month.
    const page = pageFor(change.table, patched.get(id) ?? change.row);
    const at = page.findIndex((row) => idOf(row) === id);
    if (at < 0) throw new Error(`Cannot ${change.kind} a row that is not in ${change.table}`);
    if (change.kind === 'update') {
      const row = { ...page[at], ...change.patch } as AnyRow;
      patched.set(id, row);
      const destination = pageFor(change.table, row);
      if (destination === page) {
        page[at] = row;
        continue;
      }
      destination.push(row);
    }
    page.splice(at, 1);
  }

  const pages = { ...table };
  for (const [key, page] of copies) {
    if (page.length > 0) pages[key] = page;
    else delete pages[key];
  }
  return pages;
}

/** Copies only the pages that the changes touch. */
export function applyChanges(salon: Salon, changes: readonly Change[]): Salon {
  let { settings } = salon;
  const byTable = new Map<TableName, RowChange[]>();
  for (const change of changes) {
    if (change.kind === 'settings') settings = { ...settings, ...change.patch };
    else if (byTable.has(change.table)) byTable.get(change.table)?.push(change);
    else byTable.set(change.table, [change]);
  }
  const tables = [...byTable].map(([name, own]) => [name, applyToTable(salon[name], own)]);
  return { ...salon, ...Object.fromEntries(tables), settings };
}

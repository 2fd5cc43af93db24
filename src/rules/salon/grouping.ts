import type { Table } from '@/types/salon';

const NO_ROWS: readonly never[] = [];

/**
 * An index over a table, such as bookings by client; a row whose key is undefined is left out.
 * The first call reads the whole table and later ones only the pages that changed. A group keeps
 * its reference until one of its rows changes, and its rows are in no particular order.
 */
export function groupRowsBy<Item>(keyOf: (row: Item) => string | undefined) {
  const groups = new Map<string, Item[]>();
  let indexed: Table<Item> = {};

  function catchUpWith(table: Table<Item>) {
    if (table === indexed) return;
    const rewritten = new Map<string, Item[]>();
    const groupOf = (row: Item) => {
      const key = keyOf(row);
      if (key === undefined) return undefined;
      let group = rewritten.get(key);
      if (!group) rewritten.set(key, (group = groups.get(key)?.slice() ?? []));
      return group;
    };
    const reindex = (before: readonly Item[], after: readonly Item[]) => {
      if (before === after) return;
      const departed = new Set(before);
      for (const row of after) if (!departed.delete(row)) groupOf(row)?.push(row);
      for (const row of departed) {
        const group = groupOf(row);
        group?.splice(group.indexOf(row), 1);
      }
    };

    for (const key in indexed) reindex(indexed[key] ?? NO_ROWS, table[key] ?? NO_ROWS);
    for (const key in table) if (!(key in indexed)) reindex(NO_ROWS, table[key] ?? NO_ROWS);
    for (const [key, group] of rewritten) {
      if (group.length > 0) groups.set(key, group);
      else groups.delete(key);
    }
    indexed = table;
  }

  return {
    get(table: Table<Item>, key: string): readonly Item[] {
      catchUpWith(table);
      return groups.get(key) ?? NO_ROWS;
    },
    keys(table: Table<Item>): string[] {
      catchUpWith(table);
      return [...groups.keys()];
    },
  };
}

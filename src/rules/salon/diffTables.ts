import type { Table } from '@/types/salon';

/**
 * Compares two versions of a table by reference and skips the pages that they share. An updated row
 * appears in both results: its old version in `removed` and its new version in `added`.
 */
export function diffTables<Item>(previous: Table<Item>, current: Table<Item>) {
  const changedKeys = Object.keys({ ...previous, ...current }).filter(
    (key) => previous[key] !== current[key],
  );
  const previousRows = new Set(changedKeys.flatMap((key) => previous[key] ?? []));
  const currentRows = new Set(changedKeys.flatMap((key) => current[key] ?? []));
  return {
    added: [...currentRows].filter((row) => !previousRows.has(row)),
    removed: [...previousRows].filter((row) => !currentRows.has(row)),
  };
}

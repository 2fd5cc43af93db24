import type { Day } from '../types/primitives';

/** Rows of one day keep their order. */
export const oldestFirst = <Item extends { date: Day }>(rows: readonly Item[]): Item[] =>
  [...rows].sort((a, b) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0));

export const newestFirst = <Item extends { date: Day }>(rows: readonly Item[]): Item[] =>
  oldestFirst(rows).reverse();

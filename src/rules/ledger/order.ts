import type { Day } from '@/types/primitives';
import type { Table } from '@/types/salon';
import { monthOf } from '@/utils/days';

/** By day, and within a day as entered, which only a row's place in its page remembers. */
export function inOrderEntered<Entry extends { date: Day }>(
  table: Table<Entry>,
  entries: readonly Entry[],
): Entry[] {
  const placeOf = (entry: Entry) => table[monthOf(entry.date)]?.indexOf(entry) ?? 0;
  return [...entries].sort((a, b) =>
    a.date === b.date ? placeOf(a) - placeOf(b) : a.date < b.date ? -1 : 1,
  );
}

/** The first of the largest. */
export const largestOf = <Item>(items: readonly Item[], sizeOf: (item: Item) => number) =>
  items.reduce<Item | undefined>(
    (largest, item) => (largest && sizeOf(largest) >= sizeOf(item) ? largest : item),
    undefined,
  );

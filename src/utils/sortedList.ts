/** Above this count, one sort is cheaper than a binary insertion per item. */
const MAX_INSERTION_COUNT = 200;

/** Binary search. `predicate` must be false for a prefix of `items` and true for the rest. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns a copy of `sortedItems` that includes `newItems`, ordered by `compare`. */
export function insertSorted<Item>(
  sortedItems: readonly Item[],
  newItems: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  if (newItems.length > MAX_INSERTION_COUNT) return sortedItems.concat(newItems).sort(compare);

  const items = sortedItems.slice();
  for (const newItem of newItems) {
    const index = findPartitionIndex(items, (item) => compare(item, newItem) >= 0);
    items.splice(index, 0, newItem);
  }
  return items;
}

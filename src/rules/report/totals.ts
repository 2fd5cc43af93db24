export const zeroFor = <Key extends string>(keys: readonly Key[]) =>
  Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;

/** Every key is present, at zero when no row has it. */
export function amountsBy<Item extends { amount: number }, Key extends string>(
  keys: readonly Key[],
  rows: readonly Item[],
  keyOf: (row: Item) => Key,
): Record<Key, number> {
  const totals = zeroFor(keys);
  for (const row of rows) totals[keyOf(row)] += row.amount;
  return totals;
}

export const totalOf = (amounts: Record<string, number>): number =>
  Object.values(amounts).reduce((total, amount) => total + amount, 0);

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

export const grandTotal = (amounts: Record<string, number>): number =>
  Object.values(amounts).reduce((total, amount) => total + amount, 0);

export interface ClientAmount {
  /** Absent for walk-ins, who count as one. */
  clientId?: string;
  amount: number;
}

/** Largest first, leaving out those who come to nothing. */
export function amountsByClient(rows: readonly ClientAmount[]): ClientAmount[] {
  const totals = new Map<string | undefined, number>();
  for (const { clientId, amount } of rows)
    totals.set(clientId, (totals.get(clientId) ?? 0) + amount);
  return Array.from(totals, ([clientId, amount]) => ({ clientId, amount }))
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => b.amount - a.amount);
}

import type { BalanceTx, Payment, Receipt } from '@/types/ledger';
import type { Tables } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { addRow, type Change, removeRow, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';

/** The rows that one event writes for one client. */
export interface Entries {
  payments?: readonly Payment[];
  receipts?: readonly Receipt[];
  balanceTxs?: readonly BalanceTx[];
}

export const totalOf = (rows: readonly { amount: number }[]): number =>
  sumBy(rows, ({ amount }) => amount);

export function moveBalance(salon: Tables<'clients'>, clientId: string | undefined, by: number) {
  const client = findRow(salon, 'clients', clientId);
  return client && by !== 0 ? [updateRow('clients', client, { balance: client.balance + by })] : [];
}

/** Keeps the balance equal to its transactions, so an event posts all its entries in one call. */
export function post(salon: Tables<'clients'>, ...entries: Entries[]): Change[] {
  const balanceTxs = entries.flatMap((each) => each.balanceTxs ?? []);
  return [
    ...entries.flatMap((each) => each.payments ?? []).map((row) => addRow('payments', row)),
    ...entries
      .flatMap((each) => each.receipts ?? [])
      .filter(({ amount }) => amount !== 0)
      .map((row) => addRow('receipts', row)),
    ...balanceTxs.map((row) => addRow('balanceTxs', row)),
    ...moveBalance(salon, balanceTxs[0]?.clientId, totalOf(balanceTxs)),
  ];
}

export const unpost = (
  salon: Tables<'clients'>,
  { receipts = [], balanceTxs = [] }: Omit<Entries, 'payments'>,
): Change[] => [
  ...receipts.map((row) => removeRow('receipts', row)),
  ...balanceTxs.map((row) => removeRow('balanceTxs', row)),
  ...moveBalance(salon, balanceTxs[0]?.clientId, -totalOf(balanceTxs)),
];

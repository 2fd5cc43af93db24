import type { Booking } from '@/types/booking';
import type { BalanceTx, Receipt } from '@/types/ledger';
import type { Tables } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { rowsOfClient } from '../salon/clientRows';
import { findRow } from '../salon/queries';
import { inOrderEntered } from './order';

type Books = Tables<'clients' | 'bookings' | 'balanceTxs'>;

export interface CreditLeft {
  credit: number;
  /** The part of `credit` that was a gift. It is spent last, and lapses on a return. */
  bonus: number;
}

export const bookingsHoldingDeposits = (salon: Tables<'bookings'>, clientId: string): Booking[] =>
  rowsOfClient(salon, 'bookings', clientId).filter(({ deposit }) => deposit);

/** Her balance less the deposits held for her bookings: what any checkout may spend. */
export function freeCreditOf(salon: Tables<'clients' | 'bookings'>, clientId?: string): number {
  const client = findRow(salon, 'clients', clientId);
  if (!client?.balance) return 0;
  const held = sumBy(bookingsHoldingDeposits(salon, client.id), ({ deposit = 0 }) => deposit);
  return client.balance - held;
}

/** Newest first. */
export const balanceHistoryOf = (salon: Tables<'balanceTxs'>, clientId: string): BalanceTx[] =>
  inOrderEntered(salon.balanceTxs, rowsOfClient(salon, 'balanceTxs', clientId)).reverse();

export const receiptOfEntry = (salon: Tables<'receipts'>, entry: BalanceTx): Receipt | undefined =>
  rowsOfClient(salon, 'receipts', entry.clientId).find((row) => row.balanceTxId === entry.id);

/** Credit comes from a top-up, an opening balance or a booking's deposits. */
const sourceOf = (entry: Pick<BalanceTx, 'id' | 'bookingId' | 'returnOf'>) =>
  entry.bookingId ?? entry.returnOf ?? entry.id;

const freesCredit = ({ kind, bookingId }: BalanceTx) =>
  kind === 'topUp' || kind === 'opening' || (!!bookingId && kind !== 'return');

/** The oldest credit is spent first, so what she has left belongs to the newest sources. */
function creditBySource(salon: Books, clientId: string): Map<string, CreditLeft> {
  const history = balanceHistoryOf(salon, clientId);
  const given = new Map<string, CreditLeft>();
  const count = (source: string, credit: number, bonus = 0) => {
    const before = given.get(source) ?? { credit: 0, bonus: 0 };
    given.set(source, { credit: before.credit + credit, bonus: before.bonus + bonus });
  };
  // An opening balance was paid for before these records began, so none of it is a bonus.
  for (const tx of history) count(sourceOf(tx), tx.amount, tx.kind === 'opening' ? 0 : tx.unfunded);
  for (const { id, deposit = 0 } of bookingsHoldingDeposits(salon, clientId)) count(id, -deposit);

  const left = new Map<string, CreditLeft>();
  let unplaced = freeCreditOf(salon, clientId);
  for (const source of new Set(history.filter(freesCredit).map(sourceOf))) {
    const { credit: most = 0, bonus = 0 } = given.get(source) ?? {};
    const credit = Math.max(0, Math.min(most, unplaced));
    left.set(source, { credit, bonus: Math.min(bonus, credit) });
    unplaced -= credit;
  }
  return left;
}

/** What is neither spent, returned nor held of a top-up, an opening balance or a deposit. */
export const creditLeftOf = (
  salon: Books,
  entry: Pick<BalanceTx, 'id' | 'clientId' | 'bookingId'>,
): CreditLeft =>
  creditBySource(salon, entry.clientId).get(sourceOf(entry)) ?? { credit: 0, bonus: 0 };

export const bonusLeftOf = (salon: Books, clientId: string): number =>
  sumBy([...creditBySource(salon, clientId).values()], ({ bonus }) => bonus);

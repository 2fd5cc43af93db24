import type { Booking } from '@/types/booking';
import type { BalanceTx, PaymentMethod } from '@/types/ledger';
import type { Tables } from '@/types/salon';
import { memoizeByReference } from '@/utils/memoize';

import { type Change, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse } from '../salon/rule';
import { byStart } from '../visits';
import { balanceHistoryOf, receiptOfEntry } from './balance';
import { creditEntries, feePayment, paymentEntries } from './creditEntries';
import { type Entries, post } from './entries';
import { lastMethodOf } from './payments';
import type { LedgerRule } from './refusal';
import { addCredit, type Credit } from './topUp';

/** The booking behind a payment or an entry, unless it has since been given to another client. */
export function bookingOf(
  salon: Tables<'bookings'>,
  row: { bookingId?: string; clientId?: string },
) {
  const booking = findRow(salon, 'bookings', row.bookingId);
  return booking?.clientId === row.clientId ? booking : undefined;
}

/** A booking's deposits and what became of them, other than being paid with. Oldest first. */
export const depositHistoryOf = (salon: Tables<'balanceTxs'>, { id, clientId }: Booking) =>
  balanceHistoryOf(salon, clientId)
    .filter(({ bookingId, paymentId }) => bookingId === id && !paymentId)
    .reverse();

export function depositMethodOf(
  salon: Tables<'balanceTxs' | 'receipts' | 'payments'>,
  booking: Booking,
): PaymentMethod {
  const latest = depositHistoryOf(salon, booking).findLast(({ kind }) => kind === 'deposit');
  return (latest && receiptOfEntry(salon, latest)?.method) ?? lastMethodOf(salon, booking.clientId);
}

/** Holds more, or less, for a booking. A completed one holds nothing: the money is plain credit. */
export const hold = (booking: Booking | undefined, amount: number): Change[] =>
  booking && booking.status !== 'completed'
    ? [updateRow('bookings', booking, { deposit: (booking.deposit ?? 0) + amount || undefined })]
    : [];

export const takeDeposit: LedgerRule<{ bookingId: string } & Omit<Credit, 'bonus'>, BalanceTx> = (
  salon,
  { bookingId, ...credit },
  context,
) => {
  const booking = findRow(salon, 'bookings', bookingId);
  if (!booking) return refuse({ code: 'missing' });
  if (booking.status !== 'booked') return refuse({ code: 'notBooked' });
  const source = { kind: 'deposit', clientId: booking.clientId, bookingId } as const;
  const added = addCredit(salon, source, credit, context);
  if (!added.ok) return added;
  return accept('depositTaken', [...added.changes, ...hold(booking, credit.amount)], added.value);
};

const filterUndecided = memoizeByReference((page: readonly Booking[]) =>
  page.filter(({ deposit, status }) => deposit && status !== 'booked'),
);

/** Cancelled and no-show bookings that still hold a deposit, oldest first. */
export const getBookingsWithUndecidedDeposit = (salon: Tables<'bookings'>): Booking[] =>
  Object.values(salon.bookings)
    .flatMap((page) => filterUndecided(page))
    .sort(byStart);

export type DepositFate = 'return' | 'credit' | 'fee';

/** A fee is for a visit that will not happen. */
export const fatesOpenTo = ({ status }: Booking): DepositFate[] =>
  status === 'booked' ? ['return', 'credit'] : ['return', 'credit', 'fee'];

interface Release {
  bookingId: string;
  fate: DepositFate;
  /** How a returned deposit is handed back: as it was paid, unless she says otherwise. */
  method?: PaymentMethod;
}

/** Gives the entry in the balance's history that records the decision. */
export const releaseDeposit: LedgerRule<Release, BalanceTx> = (
  salon,
  { bookingId, fate, method },
  context,
) => {
  const booking = findRow(salon, 'bookings', bookingId);
  if (!booking) return refuse({ code: 'missing' });
  const { clientId, deposit: amount } = booking;
  if (!amount) return refuse({ code: 'alreadyDone' });
  if (!fatesOpenTo(booking).includes(fate)) return refuse({ code: 'stillBooked' });

  const source = { id: context.newId(), clientId, bookingId, date: context.today };
  const fates: Record<DepositFate, () => Entries> = {
    return: () =>
      creditEntries(
        { ...source, kind: 'return', amount: -amount },
        method ?? depositMethodOf(salon, booking),
        context,
      ),
    credit: () => ({ balanceTxs: [{ ...source, kind: 'release', amount: 0 }] }),
    fee: () =>
      paymentEntries(
        feePayment(salon, { ...source, amount, depositHeld: amount }, context),
        context,
      ),
  };
  const entries = fates[fate]();
  const changes = [...post(salon, entries), ...hold(booking, -amount)];
  return accept('depositReleased', changes, entries.balanceTxs?.[0] as BalanceTx);
};

import type { Booking } from '@/types/booking';
import type { BalanceTx, PaymentMethod } from '@/types/ledger';

import { type Change, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse } from '../salon/rule';
import { creditEntries, feePayment, paymentEntries } from './creditEntries';
import { type Entries, post } from './entries';
import type { LedgerRule } from './refusal';
import { addCredit, type Credit } from './topUp';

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

export type DepositFate = 'return' | 'credit' | 'fee';

interface Release {
  bookingId: string;
  fate: DepositFate;
  /** How a returned deposit is handed back. */
  method?: PaymentMethod;
}

/** Gives the entry in the balance's history that records the decision. */
export const releaseDeposit: LedgerRule<Release, BalanceTx | undefined> = (
  salon,
  { bookingId, fate, method = 'cash' },
  context,
) => {
  const booking = findRow(salon, 'bookings', bookingId);
  if (!booking) return refuse({ code: 'missing' });
  const { clientId, deposit: amount } = booking;
  if (!amount) return refuse({ code: 'alreadyDone' });
  if (fate === 'fee' && booking.status === 'booked') return refuse({ code: 'stillBooked' });

  const source = { id: context.newId(), clientId, bookingId, date: context.today };
  const fates: Record<DepositFate, () => Entries> = {
    return: () => creditEntries({ ...source, kind: 'return', amount: -amount }, method, context),
    credit: () => ({ balanceTxs: [{ ...source, kind: 'release', amount: 0 }] }),
    fee: () =>
      paymentEntries(
        feePayment(salon, { ...source, amount, depositHeld: amount }, context),
        context,
      ),
  };
  const entries = fates[fate]();
  const changes = [...post(salon, entries), ...hold(booking, -amount)];
  return accept('depositReleased', changes, entries.balanceTxs?.[0]);
};

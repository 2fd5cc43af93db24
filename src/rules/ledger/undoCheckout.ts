import type { Payment } from '@/types/ledger';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';

import { findStampRefusal, withdrawStamp } from '../loyalty/stamps';
import { type Change, updateRow } from '../salon/changes';
import { rowsOfClient } from '../salon/clientRows';
import { findRow } from '../salon/queries';
import { accept, refuse } from '../salon/rule';
import { creditLeftOf, freeCreditOf } from './balance';
import { bookingOf, hold } from './deposit';
import { unpost } from './entries';
import { receiptsOf, refundsOf } from './payments';
import type { LedgerRefusal, LedgerRule } from './refusal';
import { bookedAs } from './sale';

/** Returns the reason why `payment` cannot be undone, or undefined if it can. */
function findUndoRefusal(salon: Salon, payment: Payment): LedgerRefusal | undefined {
  const { clientId, balanceUsed, deferred } = payment;
  if (payment.voidedAt) return { code: 'alreadyDone' };

  const needsClient = balanceUsed !== 0 || !!deferred;
  if (needsClient && !findRow(salon, 'clients', clientId)) return { code: 'clientDeleted' };
  if (balanceUsed < 0 && freeCreditOf(salon, clientId) < -balanceUsed)
    return { code: 'creditSpent' };

  const refund = refundsOf(salon, payment).at(-1);
  if (refund) return { code: 'refunded', undoFirst: refund };
  const settlement = receiptsOf(salon, payment).find((row) => row.kind === 'settlement');
  if (settlement) return { code: 'settled', date: settlement.date };
  return findStampRefusal(salon, payment);
}

function voidPayment(salon: Salon, payment: Payment, now: LocalTime): Change[] {
  const history = payment.clientId ? rowsOfClient(salon, 'balanceTxs', payment.clientId) : [];
  const balanceTxs = history.filter(({ paymentId }) => paymentId === payment.id);
  const coupon = findRow(salon, 'coupons', payment.couponId);
  return [
    updateRow('payments', payment, { voidedAt: now }),
    ...unpost(salon, { receipts: receiptsOf(salon, payment), balanceTxs }),
    ...(coupon ? [updateRow('coupons', coupon, { usedAt: undefined })] : []),
  ];
}

function restoreBooking(salon: Salon, payment: Payment): Change[] {
  const { kind, asBooked, balanceUsed, depositHeld = 0 } = payment;
  const booking = bookingOf(salon, payment);
  if (!booking || kind === 'refund') return [];
  if (kind === 'fee') return hold(booking, depositHeld);

  // The part of a deposit that became credit may have been spent since.
  const { credit } = creditLeftOf(salon, { ...booking, bookingId: booking.id });
  const deposit = Math.min(depositHeld, balanceUsed + credit) || undefined;
  const patch = { status: 'booked', deposit, ...(asBooked && bookedAs(asBooked)) } as const;
  return [updateRow('bookings', booking, patch)];
}

/** Reverses a checkout, a quick sale, a fee or a refund, and leaves it visible as voided. */
export const undoCheckout: LedgerRule<{ paymentId: string }> = (salon, { paymentId }, { now }) => {
  const payment = findRow(salon, 'payments', paymentId);
  if (!payment) return refuse({ code: 'missing' });
  const refusal = findUndoRefusal(salon, payment);
  if (refusal) return refuse(refusal);

  return accept('paymentVoided', [
    ...voidPayment(salon, payment, now),
    ...restoreBooking(salon, payment),
    ...withdrawStamp(salon, payment),
  ]);
};

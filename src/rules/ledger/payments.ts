import type { Booking } from '@/types/booking';
import type { Payment, PaymentMethod, Receipt } from '@/types/ledger';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { memoizeByReference } from '@/utils/memoize';
import { sumBy } from '@/utils/sum';

import { rowsOfClient } from '../salon/clientRows';
import { groupRowsBy } from '../salon/grouping';
import { rowsBetween } from '../salon/queries';
import { inOrderEntered } from './order';

const walkInReceipts = groupRowsBy((row: Receipt) => (row.clientId ? undefined : row.paymentId));
const walkInRefunds = groupRowsBy((row: Payment) => (row.clientId ? undefined : row.refundOf));

/** Negative for a refund, and nothing once voided. */
export const incomeOf = (payment: Payment): number =>
  payment.voidedAt ? 0 : payment.paid + payment.balanceUsed;

const totalIncome = memoizeByReference((payments: readonly Payment[]) => sumBy(payments, incomeOf));

export const totalSpendOf = (salon: Tables<'payments'>, clientId: string): number =>
  totalIncome(rowsOfClient(salon, 'payments', clientId));

/** What was handed over for a payment, its tips and its settlements, oldest first. */
export function receiptsOf(salon: Tables<'receipts'>, { id, clientId }: Payment): Receipt[] {
  const receipts = clientId
    ? rowsOfClient(salon, 'receipts', clientId).filter(({ paymentId }) => paymentId === id)
    : walkInReceipts.get(salon.receipts, id);
  return inOrderEntered(salon.receipts, receipts);
}

/** Those that still stand, oldest first. */
export function refundsOf(salon: Tables<'payments'>, { id, clientId }: Payment): Payment[] {
  const candidates = clientId
    ? rowsOfClient(salon, 'payments', clientId)
    : walkInRefunds.get(salon.payments, id);
  const refunds = candidates.filter(({ refundOf, voidedAt }) => refundOf === id && !voidedAt);
  return inOrderEntered(salon.payments, refunds);
}

/** Its checkouts, fees and refunds, voided ones included, oldest first. */
export const paymentsOfBooking = (salon: Tables<'payments'>, { id, clientId }: Booking) =>
  inOrderEntered(
    salon.payments,
    rowsOfClient(salon, 'payments', clientId).filter(({ bookingId }) => bookingId === id),
  );

/** Newest first, voided ones included. */
export const paymentHistoryOf = (salon: Tables<'payments'>, clientId: string): Payment[] =>
  inOrderEntered(salon.payments, rowsOfClient(salon, 'payments', clientId)).reverse();

/** Newest first, voided ones included. */
export const quickSalesOn = (salon: Tables<'payments'>, day: Day): Payment[] =>
  rowsBetween(salon, 'payments', { from: day, to: day })
    .filter(({ kind, bookingId }) => kind === 'sale' && !bookingId)
    .reverse();

export const isStandingSale = ({ kind, voidedAt }: Payment): boolean =>
  kind === 'sale' && !voidedAt;

export const lastMethodOf = (salon: Tables<'payments'>, clientId?: string): PaymentMethod =>
  (clientId && paymentHistoryOf(salon, clientId).find(isStandingSale)?.method) || 'cash';

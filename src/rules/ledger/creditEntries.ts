import type { BalanceTx, Payment, PaymentMethod } from '@/types/ledger';
import type { Tables } from '@/types/salon';

import type { RuleContext } from '../salon/rule';
import type { Entries } from './entries';
import { otherLine, shareIncome } from './lines';
import { lastMethodOf } from './payments';

/** The money behind a change of balance. */
export const fundedPartOf = ({ amount, unfunded = 0 }: BalanceTx): number => amount - unfunded;

/** A change of balance together with the money that changed hands for it. */
export function creditEntries(tx: BalanceTx, method: PaymentMethod, { newId }: RuleContext) {
  const { id: balanceTxId, clientId, date } = tx;
  const amount = fundedPartOf(tx);
  return {
    balanceTxs: [tx],
    receipts: [{ id: newId(), kind: 'credit', date, method, amount, clientId, balanceTxId }],
  } satisfies Entries;
}

/** Credit that a client already had elsewhere. The caller adds `amount` to her `balance`. */
export const openingBalanceTx = (
  clientId: string,
  amount: number,
  { today, newId }: RuleContext,
): BalanceTx => ({ id: newId(), kind: 'opening', clientId, amount, unfunded: amount, date: today });

/** A payment with what it takes from the balance or, as a refund, puts back. */
export function paymentEntries(payment: Payment, { today, newId }: RuleContext): Entries {
  const { id: paymentId, clientId, bookingId, date, balanceUsed, depositHeld = 0 } = payment;
  const balanceTxs: BalanceTx[] = [];
  if (clientId) {
    const shared = { clientId, date, paymentId, bookingId };
    const kind = balanceUsed > 0 ? 'use' : 'refund';
    if (balanceUsed !== 0) balanceTxs.push({ id: newId(), kind, amount: -balanceUsed, ...shared });
    // Dated today, not `payment.date`: the excess deposit must sort as the newest credit source.
    if (depositHeld > Math.max(balanceUsed, 0))
      balanceTxs.push({ id: newId(), kind: 'release', amount: 0, ...shared, date: today });
  }
  return { payments: [payment], balanceTxs };
}

/** Balance that she keeps: income, but no visit and no stamp. */
export const feePayment = (
  salon: Tables<'payments'>,
  { amount, ...source }: { amount: number; clientId: string } & Partial<Payment>,
  { today, now, newId }: RuleContext,
): Payment => ({
  id: newId(),
  kind: 'fee',
  date: today,
  gross: amount,
  discount: 0,
  balanceUsed: amount,
  paid: 0,
  method: lastMethodOf(salon, source.clientId),
  ...shareIncome(amount, [otherLine(amount)]),
  createdAt: now,
  ...source,
});

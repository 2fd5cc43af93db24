import type { Payment, PaymentMethod } from '@/types/ledger';
import type { Tables } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { findRow } from '../salon/queries';
import { accept, refuse, type RuleContext } from '../salon/rule';
import { paymentEntries } from './creditEntries';
import { type Debt, debtsOf, owedOn } from './debts';
import { type Entries, post } from './entries';
import { negated, shareIncome } from './lines';
import { incomeOf, refundsOf } from './payments';
import { isPositiveAmount, type LedgerRule, type Once } from './refusal';

type Books = Tables<'payments' | 'receipts' | 'clients'>;

interface RefundTerms extends Once {
  amount: number;
  /** How money is handed back: as the payment was made, unless she says otherwise. */
  method?: PaymentMethod;
}

export const refundableOf = (salon: Tables<'payments'>, payment: Payment): number =>
  payment.kind === 'refund' ? 0 : sumBy([payment, ...refundsOf(salon, payment)], incomeOf);

/** It first cancels what is owed, then returns what was paid, then balance. */
export function planRefund(salon: Books, payment: Payment, amount: number) {
  const debtCancelled = Math.min(amount, owedOn(salon, payment));
  const paidLeft = sumBy([payment, ...refundsOf(salon, payment)], ({ paid }) => paid);
  // A deleted client has no balance to return to, so she gets all of it as money.
  const hasBalance = !!findRow(salon, 'clients', payment.clientId);
  const toBalance = hasBalance ? Math.max(0, amount - paidLeft) : 0;
  return { debtCancelled, paidBack: amount - debtCancelled - toBalance, toBalance };
}

function refundEntries(salon: Books, sale: Payment, terms: RefundTerms, context: RuleContext) {
  const { id = context.newId(), amount, method = sale.method } = terms;
  const { clientId, bookingId } = sale;
  const { today: date } = context;
  const { debtCancelled, paidBack, toBalance } = planRefund(salon, sale, amount);
  // Sharing by what is left of each line brings every category to exactly zero in the end.
  const standing = [sale, ...refundsOf(salon, sale)];
  const incomeLeft = sale.lines.map((_, at) =>
    sumBy(standing, (row) => row.lines[at]?.income ?? 0),
  );
  const payment: Payment = {
    id,
    kind: 'refund',
    refundOf: sale.id,
    bookingId,
    clientId,
    date,
    gross: -amount,
    discount: 0,
    balanceUsed: negated(toBalance),
    paid: toBalance - amount,
    method,
    ...shareIncome(-amount, sale.lines, incomeLeft),
    deferred: -debtCancelled || undefined,
    createdAt: context.now,
  };
  const handedBack = { date, method, amount: -paidBack, clientId, paymentId: id };
  const receipts = [{ id: context.newId(), kind: 'refund', ...handedBack } as const];
  return { payment, entries: { ...paymentEntries(payment, context), receipts } };
}

export const refund: LedgerRule<{ paymentId: string } & RefundTerms, Payment> = (
  salon,
  terms,
  context,
) => {
  const sale = findRow(salon, 'payments', terms.paymentId);
  if (!sale) return refuse({ code: 'missing' });
  if (refundsOf(salon, sale).some(({ id }) => id === terms.id))
    return refuse({ code: 'alreadyDone' });
  if (!isPositiveAmount(terms.amount)) return refuse({ code: 'badAmount' });
  const limit = refundableOf(salon, sale);
  if (terms.amount > limit) return refuse({ code: 'tooMuch', limit });

  const { payment, entries } = refundEntries(salon, sale, terms, context);
  return accept('refunded', post(salon, entries), payment);
};

export const writeOffEntries = (salon: Books, debt: Debt, context: RuleContext): Entries[] =>
  debtsOf(salon, debt).map(
    ({ payment, amount }) => refundEntries(salon, payment, { amount }, context).entries,
  );

/** A refund of exactly what is owed, so no money changes hands. */
export const writeOff: LedgerRule<Debt> = (salon, debt, context) => {
  const entries = writeOffEntries(salon, debt, context);
  if (entries.length === 0) return refuse({ code: 'alreadyDone' });
  return accept('debtWrittenOff', post(salon, ...entries));
};

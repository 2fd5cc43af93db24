import type { Payment, Receipt } from '@/types/ledger';
import type { Tables } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { rowsOfClient } from '../salon/clientRows';
import { groupRowsBy } from '../salon/grouping';
import { accept, refuse } from '../salon/rule';
import type { Part } from './bill';
import { post, totalOf } from './entries';
import { inOrderEntered } from './order';
import { receiptsOf, refundsOf } from './payments';
import { hasCome, isPositiveAmount, type LedgerRule, type Once } from './refusal';

type Books = Tables<'payments' | 'receipts'>;

const isSettlement = ({ kind }: Receipt) => kind === 'settlement';
const totalDeferred = (payments: readonly Payment[]) => sumBy(payments, (row) => row.deferred ?? 0);

const deferrals = groupRowsBy(({ deferred, voidedAt, clientId }: Payment) =>
  deferred && !voidedAt ? clientId : undefined,
);
const settlements = groupRowsBy((row: Receipt) => (isSettlement(row) ? row.clientId : undefined));

export const owedBy = (salon: Books, clientId: string): number =>
  totalDeferred(deferrals.get(salon.payments, clientId)) -
  totalOf(settlements.get(salon.receipts, clientId));

export function owedOn(salon: Books, payment: Payment): number {
  if (payment.kind !== 'sale' || payment.voidedAt || !payment.deferred) return 0;
  const settled = totalOf(receiptsOf(salon, payment).filter(isSettlement));
  return totalDeferred([payment, ...refundsOf(salon, payment)]) - settled;
}

/** Her payments with something still owed, oldest first. */
export const debtsOf = (salon: Books, clientId: string) =>
  inOrderEntered(salon.payments, deferrals.get(salon.payments, clientId))
    .map((payment) => ({ payment, amount: owedOn(salon, payment) }))
    .filter(({ amount }) => amount > 0);

/** Everyone who owes her, the oldest debt first. */
export const debtorsIn = (salon: Books) =>
  deferrals
    .keys(salon.payments)
    .flatMap((clientId) => {
      const amount = owedBy(salon, clientId);
      const since = amount > 0 && debtsOf(salon, clientId)[0]?.payment.date;
      return since ? [{ clientId, amount, since }] : [];
    })
    .sort((a, b) => (a.since === b.since ? b.amount - a.amount : a.since < b.since ? -1 : 1));

interface Settlement extends Once, Part {
  clientId: string;
  /** Without one, the money goes to her oldest debts first. */
  paymentId?: string;
}

export const settleDebt: LedgerRule<Settlement, Receipt[]> = (salon, input, context) => {
  const { id = context.newId(), clientId, paymentId, method, date = context.today } = input;
  if (rowsOfClient(salon, 'receipts', clientId).some((receipt) => receipt.id === id))
    return refuse({ code: 'alreadyDone' });
  if (!isPositiveAmount(input.amount)) return refuse({ code: 'badAmount' });
  if (!hasCome(date, context.today)) return refuse({ code: 'badDay' });
  const debts = debtsOf(salon, clientId).filter(
    ({ payment }) => !paymentId || payment.id === paymentId,
  );
  if (input.amount > totalOf(debts)) return refuse({ code: 'tooMuch', limit: totalOf(debts) });

  const receipts: Receipt[] = [];
  for (const debt of debts) {
    const amount = Math.min(debt.amount, input.amount - totalOf(receipts));
    if (amount === 0) break;
    const own = { id: receipts.length === 0 ? id : context.newId(), paymentId: debt.payment.id };
    receipts.push({ ...own, kind: 'settlement', date, method, amount, clientId });
  }
  return accept('debtSettled', post(salon, { receipts }), receipts);
};

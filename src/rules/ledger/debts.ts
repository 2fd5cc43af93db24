import type { Payment, Receipt } from '@/types/ledger';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { rowsOfClient } from '../salon/clientRows';
import { groupRowsBy } from '../salon/grouping';
import { accept, refuse } from '../salon/rule';
import type { Part } from './bill';
import { post, totalOf } from './entries';
import { inOrderEntered } from './order';
import { isStandingSale, receiptsOf, refundsOf } from './payments';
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
  if (!isStandingSale(payment) || !payment.deferred) return 0;
  const settled = totalOf(receiptsOf(salon, payment).filter(isSettlement));
  return totalDeferred([payment, ...refundsOf(salon, payment)]) - settled;
}

/** What a client owes on one payment or, without one, in all. */
export interface Debt {
  clientId: string;
  paymentId?: string;
}

export interface DebtSummary {
  clientId: string;
  amount: number;
  since: Day;
}

/** The payments with something still owed, oldest first. */
export const debtsOf = (salon: Books, { clientId, paymentId }: Debt) =>
  inOrderEntered(salon.payments, deferrals.get(salon.payments, clientId))
    .filter(({ id }) => !paymentId || id === paymentId)
    .map((payment) => ({ payment, amount: owedOn(salon, payment) }))
    .filter(({ amount }) => amount > 0);

export function summaryOfDebt(salon: Books, debt: Debt): DebtSummary | undefined {
  const debts = debtsOf(salon, debt);
  const [oldest] = debts;
  return oldest && { clientId: debt.clientId, amount: totalOf(debts), since: oldest.payment.date };
}

/** Everyone who owes her, the oldest debt first. */
export const debtorsIn = (salon: Books): DebtSummary[] =>
  deferrals
    .keys(salon.payments)
    .filter((clientId) => owedBy(salon, clientId) > 0)
    .flatMap((clientId) => summaryOfDebt(salon, { clientId }) ?? [])
    .sort((a, b) => (a.since === b.since ? b.amount - a.amount : a.since < b.since ? -1 : 1));

/** The money goes to the oldest debts first. */
export const settleDebt: LedgerRule<Debt & Once & Part, Receipt[]> = (salon, input, context) => {
  const { id = context.newId(), clientId, method, date = context.today } = input;
  if (rowsOfClient(salon, 'receipts', clientId).some((receipt) => receipt.id === id))
    return refuse({ code: 'alreadyDone' });
  if (!isPositiveAmount(input.amount)) return refuse({ code: 'badAmount' });
  if (!hasCome(date, context.today)) return refuse({ code: 'badDay' });
  const debts = debtsOf(salon, input);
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

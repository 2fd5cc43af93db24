import { PAYMENT_METHODS } from '@/constants/money';
import type { BalanceTx, Payment, PaymentMethod, Receipt } from '@/types/ledger';
import type { Day, DayRange } from '@/types/primitives';
import type { Table, Tables } from '@/types/salon';
import { monthOf } from '@/utils/days';
import { memoizeByReference } from '@/utils/memoize';
import { sumBy } from '@/utils/sum';

import { incomeOf } from '../ledger/payments';
import { pageKeysOf, rowsBetween } from '../salon/queries';
import { amountsBy, grandTotal } from './totals';

/** `received = income + tips + creditChange − unfundedCredit − owedChange`, over any range. */
export interface Till {
  income: number;
  received: number;
  byMethod: Record<PaymentMethod, number>;
  tips: number;
  creditChange: number;
  /** Credit that brought no money: bonuses and opening balances, net. */
  unfundedCredit: number;
  owedChange: number;
  /** What clients owe her at the end of the range. */
  owed: number;
  /** The prepaid credit and deposits that she owes at the end of the range. */
  credit: number;
}

// What is owed is what was charged less what was handed over for it. Counted this way, it also
// covers the days between a checkout and money that she dated later.
export const chargedBy = ({ paid, voidedAt }: Payment) => (voidedAt ? 0 : paid);
export const clearedBy = ({ kind, amount }: Receipt) =>
  kind === 'tip' || kind === 'credit' ? 0 : amount;
const creditedBy = ({ amount }: BalanceTx) => amount;

/** A sum over all history up to a day, which reads the rows of that day's month alone. */
function runningTotal<Item extends { date: Day }>(amountOf: (row: Item) => number) {
  const sumOfPage = memoizeByReference((page: readonly Item[]) => sumBy(page, amountOf));
  return (table: Table<Item>, through: Day): number => {
    const month = monthOf(through);
    return (
      sumBy(pageKeysOf(table), (key) => (key < month ? sumOfPage(table[key] ?? []) : 0)) +
      sumBy(table[month] ?? [], (row) => (row.date <= through ? amountOf(row) : 0))
    );
  };
}

const chargedThrough = runningTotal(chargedBy);
const clearedThrough = runningTotal(clearedBy);
const creditedThrough = runningTotal(creditedBy);

export const receivedByMethod = (salon: Tables<'receipts'>, range: DayRange) =>
  amountsBy(PAYMENT_METHODS, rowsBetween(salon, 'receipts', range), ({ method }) => method);

export function tillFor(
  salon: Tables<'payments' | 'receipts' | 'balanceTxs'>,
  range: DayRange,
): Till {
  const payments = rowsBetween(salon, 'payments', range);
  const receipts = rowsBetween(salon, 'receipts', range);
  const balanceTxs = rowsBetween(salon, 'balanceTxs', range);
  const byMethod = receivedByMethod(salon, range);
  return {
    income: sumBy(payments, incomeOf),
    received: grandTotal(byMethod),
    byMethod,
    tips: sumBy(receipts, ({ kind, amount }) => (kind === 'tip' ? amount : 0)),
    creditChange: sumBy(balanceTxs, creditedBy),
    unfundedCredit: sumBy(balanceTxs, ({ unfunded = 0 }) => unfunded),
    owedChange: sumBy(payments, chargedBy) - sumBy(receipts, clearedBy),
    owed: chargedThrough(salon.payments, range.to) - clearedThrough(salon.receipts, range.to),
    credit: creditedThrough(salon.balanceTxs, range.to),
  };
}

import { PAYMENT_METHODS } from '@/constants/money';
import type { BalanceTx, Payment, PaymentMethod, Receipt } from '@/types/ledger';
import type { Day, DayRange } from '@/types/primitives';
import type { Table, Tables } from '@/types/salon';
import { monthOf } from '@/utils/days';
import { memoizeByReference } from '@/utils/memoize';
import { sumBy } from '@/utils/sum';
import { visitEach, type Work } from '@/utils/work';

import { incomeOf } from '../ledger/payments';
import { pageKeysOf, rowsBetween } from '../salon/queries';
import { amountsBy, grandTotal } from './totals';

type TillTables = Tables<'payments' | 'receipts' | 'balanceTxs'>;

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

/** A cumulative sum over a dated table. Each month's sum is cached until its page changes. */
function createRunningTotal<Item extends { date: Day }>(getAmount: (row: Item) => number) {
  const sumPage = memoizeByReference((page: readonly Item[]) => sumBy(page, getAmount));
  return {
    sumThrough(table: Table<Item>, lastDay: Day): number {
      const month = monthOf(lastDay);
      return (
        sumBy(pageKeysOf(table), (key) => (key < month ? sumPage(table[key] ?? []) : 0)) +
        sumBy(table[month] ?? [], (row) => (row.date <= lastDay ? getAmount(row) : 0))
      );
    },
    warmCache: (table: Table<Item>) => visitEach(Object.values(table), sumPage),
  };
}

const charged = createRunningTotal(chargedBy);
const cleared = createRunningTotal(clearedBy);
const credited = createRunningTotal(creditedBy);

/** Caches every month's sums, so that the first `tillFor` call does not scan the whole history. */
export function* warmBalanceTotals(salon: TillTables): Work<void> {
  yield* charged.warmCache(salon.payments);
  yield* cleared.warmCache(salon.receipts);
  yield* credited.warmCache(salon.balanceTxs);
}

export const receivedByMethod = (salon: Tables<'receipts'>, range: DayRange) =>
  amountsBy(PAYMENT_METHODS, rowsBetween(salon, 'receipts', range), ({ method }) => method);

export function tillFor(salon: TillTables, range: DayRange): Till {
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
    owed:
      charged.sumThrough(salon.payments, range.to) - cleared.sumThrough(salon.receipts, range.to),
    credit: credited.sumThrough(salon.balanceTxs, range.to),
  };
}

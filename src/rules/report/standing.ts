import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { addDays } from '@/utils/days';

import { debtorsIn } from '../ledger/debts';
import { allRows, rowsBetween } from '../salon/queries';
import { chargedBy, clearedBy } from './till';
import { amountsByClient } from './totals';

// Both lists start from how things stand now and take back what happened after the day, which for
// a recent day is far less to read than everything before it.
const after = (day: Day) => ({ from: addDays(day, 1), to: '9999-12-31' });

const withAmounts = <Item extends { clientId?: string }>(
  rows: readonly Item[],
  amountOf: (row: Item) => number,
) => rows.map((row) => ({ clientId: row.clientId, amount: amountOf(row) }));

/** What each client owed her at the end of a day. */
export const debtsOn = (salon: Tables<'payments' | 'receipts'>, day: Day) =>
  amountsByClient([
    ...debtorsIn(salon),
    ...withAmounts(rowsBetween(salon, 'payments', after(day)), (payment) => -chargedBy(payment)),
    ...withAmounts(rowsBetween(salon, 'receipts', after(day)), clearedBy),
  ]);

/** Each client's prepaid credit, deposits included, at the end of a day. */
export const creditsOn = (salon: Tables<'clients' | 'balanceTxs'>, day: Day) =>
  amountsByClient([
    ...allRows(salon.clients)
      .filter(({ balance }) => balance > 0)
      .map(({ id, balance }) => ({ clientId: id, amount: balance })),
    ...withAmounts(rowsBetween(salon, 'balanceTxs', after(day)), ({ amount }) => -amount),
  ]);

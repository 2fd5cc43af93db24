import type { BalanceTx, PaymentMethod } from '@/types/ledger';
import type { Tables } from '@/types/salon';

import { updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, type Rule } from '../salon/rule';
import { bonusLeftOf, bookingsHoldingDeposits } from './balance';
import { creditEntries, feePayment, paymentEntries } from './creditEntries';
import { owedBy } from './debts';
import { post } from './entries';
import { lastMethodOf } from './payments';
import { writeOffEntries } from './refund';

type Books = Tables<'clients' | 'bookings' | 'payments' | 'receipts' | 'balanceTxs'>;

/** `returnable` is her balance, deposits included, less the unspent bonus, which would lapse. */
export function accountOf(salon: Books, clientId: string) {
  const balance = findRow(salon, 'clients', clientId)?.balance ?? 0;
  const bonus = bonusLeftOf(salon, clientId);
  return { balance, bonus, returnable: balance - bonus, owed: owedBy(salon, clientId) };
}

interface Closing {
  clientId: string;
  balance: 'return' | 'fee';
  method?: PaymentMethod;
}

/** Leaves a client with no balance, deposit or debt, by entries dated today. */
export const closeAccount = ((salon, { clientId, balance: fate, method }, context) => {
  const { bonus, returnable } = accountOf(salon, clientId);
  const entries = writeOffEntries(salon, { clientId }, context);

  const kept = fate === 'fee' ? returnable : 0;
  if (kept > 0)
    entries.push(paymentEntries(feePayment(salon, { clientId, amount: kept }, context), context));

  const rest: BalanceTx = {
    id: context.newId(),
    kind: 'return',
    clientId,
    amount: kept - returnable - bonus,
    unfunded: -bonus || undefined,
    date: context.today,
  };
  if (rest.amount < 0)
    entries.push(creditEntries(rest, method ?? lastMethodOf(salon, clientId), context));

  return accept('accountClosed', [
    ...post(salon, ...entries),
    ...bookingsHoldingDeposits(salon, clientId).map((booking) =>
      updateRow('bookings', booking, { deposit: undefined }),
    ),
  ]);
}) satisfies Rule<Closing>;

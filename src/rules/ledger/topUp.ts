import type { BalanceTx, PaymentMethod } from '@/types/ledger';
import type { Salon } from '@/types/salon';

import { updateRow } from '../salon/changes';
import { rowsOfClient } from '../salon/clientRows';
import { findRow } from '../salon/queries';
import { accept, refuse, type RuleContext } from '../salon/rule';
import { type CreditLeft, creditLeftOf, receiptOfEntry } from './balance';
import { creditEntries } from './creditEntries';
import { moveBalance, post } from './entries';
import { isAmount, isPositiveAmount, type LedgerRule, type Once } from './refusal';

export interface Credit extends Once {
  /** What the client pays. */
  amount: number;
  /** Extra credit on top of it. */
  bonus?: number;
  method: PaymentMethod;
}

const isEntered = (salon: Salon, clientId: string, id: string | undefined) =>
  !!id && rowsOfClient(salon, 'balanceTxs', clientId).some((entry) => entry.id === id);

export const hasReturns = (salon: Salon, { id, clientId }: BalanceTx): boolean =>
  rowsOfClient(salon, 'balanceTxs', clientId).some(({ returnOf }) => returnOf === id);

const creditAmounts = ({ amount, bonus = 0 }: Credit) =>
  isPositiveAmount(amount) && isAmount(bonus)
    ? { amount: amount + bonus, unfunded: bonus || undefined }
    : undefined;

export function addCredit(
  salon: Salon,
  source: Pick<BalanceTx, 'kind' | 'clientId' | 'bookingId'>,
  credit: Credit,
  context: RuleContext,
) {
  if (!findRow(salon, 'clients', source.clientId)) return refuse({ code: 'clientDeleted' });
  if (isEntered(salon, source.clientId, credit.id)) return refuse({ code: 'alreadyDone' });
  const amounts = creditAmounts(credit);
  if (!amounts) return refuse({ code: 'badAmount' });

  const { id = context.newId(), method } = credit;
  const entry: BalanceTx = { id, ...source, ...amounts, date: context.today };
  return accept('toppedUp', post(salon, creditEntries(entry, method, context)), entry);
}

export const topUp: LedgerRule<{ clientId: string } & Credit, BalanceTx> = (
  salon,
  input,
  context,
) => addCredit(salon, { kind: 'topUp', clientId: input.clientId }, input, context);

/** Puts right a top-up that was entered wrongly, on its own day. */
export const correctTopUp: LedgerRule<{ entryId: string } & Credit> = (salon, input) => {
  const entry = findRow(salon, 'balanceTxs', input.entryId);
  const receipt = entry && receiptOfEntry(salon, entry);
  if (entry?.kind !== 'topUp' || !receipt) return refuse({ code: 'missing' });
  if (!findRow(salon, 'clients', entry.clientId)) return refuse({ code: 'clientDeleted' });
  if (hasReturns(salon, entry)) return refuse({ code: 'creditReturned' });
  const amounts = creditAmounts(input);
  if (!amounts) return refuse({ code: 'badAmount' });
  const spent = entry.amount - creditLeftOf(salon, entry).credit;
  if (amounts.amount < spent) return refuse({ code: 'belowSpent', limit: spent });

  return accept('topUpCorrected', [
    updateRow('balanceTxs', entry, amounts),
    updateRow('receipts', receipt, { amount: input.amount, method: input.method }),
    ...moveBalance(salon, entry.clientId, amounts.amount - entry.amount),
  ]);
};

export const suggestedReturn = ({ credit, bonus }: CreditLeft): number => credit - bonus;

/** The bonus lapses, except for any of it that she pays out. What she holds back stays as credit. */
export function planReturn({ credit, bonus }: CreditLeft, amount: number) {
  const lapsed = Math.max(0, Math.min(bonus, credit - amount));
  return { lapsed, staysAsCredit: Math.max(0, credit - amount - lapsed) };
}

/** Hands back what is left of a top-up, an opening balance or a deposit that became credit. */
export const returnCredit: LedgerRule<{ entryId: string } & Omit<Credit, 'bonus'>, BalanceTx> = (
  salon,
  { id, entryId, amount, method },
  context,
) => {
  const source = findRow(salon, 'balanceTxs', entryId);
  if (!source || !canBeReturned(source)) return refuse({ code: 'missing' });
  if (isEntered(salon, source.clientId, id)) return refuse({ code: 'alreadyDone' });
  const left = creditLeftOf(salon, source);
  if (left.credit === 0) return refuse({ code: 'creditSpent' });
  if (amount > left.credit) return refuse({ code: 'tooMuch', limit: left.credit });
  const { lapsed } = planReturn(left, amount);
  if (!isAmount(amount) || amount + lapsed === 0) return refuse({ code: 'badAmount' });

  const entry: BalanceTx = {
    id: id ?? context.newId(),
    kind: 'return',
    clientId: source.clientId,
    bookingId: source.bookingId,
    returnOf: source.id,
    amount: -(amount + lapsed),
    unfunded: -lapsed || undefined,
    date: context.today,
  };
  return accept('creditReturned', post(salon, creditEntries(entry, method, context)), entry);
};

export const canBeReturned = ({ kind }: BalanceTx): boolean =>
  kind === 'topUp' || kind === 'opening' || kind === 'deposit';
